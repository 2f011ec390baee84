import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { parseMessage } from './parseMessage';
import { createRandom } from '../../../dev/provider/random';

const CASE_COUNT = 2000;

const LANGUAGES = [
  {
    labels: [
      ['Sunucu URL', 'SUNUCU', 'Sunucu Adresi', 'DNS'],
      ['Kullanıcı Adı', 'KULLANICI ADI', 'kullanici adi', 'Kullanıcı adınız'],
      ['Şifre', 'ŞİFRE', 'sifre', 'Parola', 'Şifreniz'],
    ],
    sentences: [
      'Aboneliğiniz aktif!',
      'Şifrenizi kimseyle paylaşmayın.',
      'Bitiş: 01.02.2028',
      'Uygulamaya kullanıcı adı ve şifre ile giriş yapın.',
      'Destek: https://shop.example',
    ],
  },
  {
    labels: [
      ['Server URL', 'Host', 'Portal URL'],
      ['Username', 'User name', 'USER'],
      ['Password', 'Pass word', 'pass'],
    ],
    sentences: [
      'Welcome aboard.',
      'Never share your password with anyone.',
      'Expires: 1 May 2028',
      'Type the username and password into your app.',
      'Renew at https://shop.example/renew',
    ],
  },
  {
    labels: [
      ['Server', 'Server-URL', 'Serveradresse'],
      ['Benutzername', 'Benutzer'],
      ['Passwort', 'Kennwort'],
    ],
    sentences: [
      'Vielen Dank!',
      'Geben Sie Ihr Passwort nicht weiter.',
      'Gültig bis: 01.05.2028',
      'Hilfe: https://t.me/shop',
    ],
  },
];
const BULLETS = ['', '🔑 ', '• ', '- ', '➡️'];
const SEPARATORS = [': ', ':', ' : ', ':\n', '\n', '\n\n', '\t', ' = ', ' ➤ ', ' - '];
const LINE_BREAKS = ['\n', '\r\n', '\n\n', '\n━━━━━━\n'];
const LETTERS = [...'abcxyzKMN0123456789'];

function generateMessage({ pickItem, getInteger }) {
  const generateValue = (symbols) =>
    ['q', ...range(getInteger(3, 10)).map(() => pickItem([...LETTERS, ...symbols])), '7'].join('');
  const login = {
    serverUrl: pickItem([
      'http://tv.example:8080',
      'https://line.tv.example',
      'http://192.0.2.7:25461',
    ]),
    username: generateValue('._-'),
    password: generateValue('._-!$%&+#@='),
  };
  const { labels, sentences } = pickItem(LANGUAGES);
  const [bullet, separator] = [pickItem(BULLETS), pickItem(SEPARATORS)];
  const rows = Object.values(login).map(
    (value, index) => bullet + pickItem(labels[index]) + separator + value
  );
  if (getInteger(0, 2) === 0) {
    const query = new URLSearchParams({ username: login.username, password: login.password });
    rows[0] = `${bullet}M3U URL${separator}${login.serverUrl}/get.php?${query}`;
  }
  const lines = [
    pickItem(sentences),
    ...sortBy(rows, () => getInteger(0, 99)),
    pickItem(sentences),
  ];
  const text = lines.join(pickItem(LINE_BREAKS));
  return { login, text: getInteger(0, 1) === 0 ? text : text.replace(/[\r\n]/g, ' ') };
}

it('reads the login from any combination of language, layout and surrounding text', () => {
  const random = createRandom(22);
  for (const { text, login } of range(CASE_COUNT).map(() => generateMessage(random)))
    expect({ text, ...parseMessage(text) }).toMatchObject({ text, ...login });
});

it('accepts a message that is cut at any point', () => {
  const random = createRandom(23);
  for (const { text } of range(CASE_COUNT).map(() => generateMessage(random)))
    expect(() => parseMessage(text.slice(0, random.getInteger(0, text.length)))).not.toThrow();
});
