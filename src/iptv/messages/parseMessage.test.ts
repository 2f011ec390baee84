import { parseMessage } from './parseMessage';

const SERVER = 'http://tv.example:8080';
const LINK = `${SERVER}/get.php?username=deniz&password=Zx9k2&type=m3u_plus&output=ts`;
const LOGIN = { serverUrl: SERVER, username: 'deniz', password: 'Zx9k2' };

const MESSAGES = [
  LINK,
  `${SERVER}\ndeniz\nZx9k2`,
  `Sunucu: ${SERVER}\nKullanıcı adı / Şifre: deniz / Zx9k2`,
  `Adult password: 0000\nServer: ${SERVER}\nUser: deniz\nPass: Zx9k2 (case-sensitive)`,
  LINK.replace('http://', ''),
  LINK.replaceAll('&', '&amp;'),
  `Listeniz hazır (${LINK}).`,
  `Here you go: <${SERVER}/get.php?username=deniz&password=Zx9k2>`,
  `🎉 Hoş geldiniz!\n━━━━━━\n🌐 Sunucu URL: ${SERVER}\n👤 Kullanıcı Adı: deniz\n🔑 Şifre: Zx9k2\n📅 Bitiş: 01.02.2028\nŞifrenizi kimseyle paylaşmayın.`,
  `KULLANICI ADI : deniz\nŞİFRE : Zx9k2\nSUNUCU : tv.example:8080`,
  `kullanici adiniz: deniz, sifreniz: Zx9k2, adres: tv.example:8080`,
  `Kullanıcı Adı (Username): deniz\nŞifre (Password): Zx9k2\nDNS: ${SERVER}/`,
  `Kullanıcı adı ve şifreniz:\nKullanıcı Adı: deniz\nParola: Zx9k2\n${SERVER}`,
  `Thanks for ordering at https://shop.example/orders/7!\nEnter your username and password below.\n\nServer URL\n\n${SERVER}\n\nUsername\n\ndeniz\n\nPassword\n\nZx9k2\n\nKeep your password safe.`,
  `Your password is case-sensitive.\r\nServer URL\t${SERVER}\r\nUsername\tdeniz\r\nPassword\tZx9k2\r\n`,
  `Login details\n*Host:* tv.example\n*Port:* 8080\n*User:* \`deniz\`\n*Pass: Zx9k2*`,
  `Portal URL: ${SERVER}/c/\nMAC: 00:1A:79:00:11:22\nUsername: deniz\nPassword: Zx9k2`,
  `Website: https://shop.example\nURL ➤ ${SERVER}\n𝐔𝐬𝐞𝐫 ➤ deniz\n𝐏𝐚𝐬𝐬 ➤ Zx9k2✅\nSupport: https://t.me/shop`,
  `Your username is deniz and your password is Zx9k2. The server is ${SERVER}.`,
  `Ihre Zugangsdaten\nBenutzername: „deniz“\nPasswort:\nZx9k2\nServeradresse: ${SERVER}\nPasswort vergessen? Schreiben Sie uns.`,
  `Benutzername: deniz\nPasswort: Zx9k2\nEPG URL: ${SERVER}/xmltv.php?username=deniz&password=Zx9k2`,
  `\u200eUsername:\u00a0deniz\u200b\nPassword：Zx9k2\nM3U Linki:\n${LINK}`,
  `Kul. Adı: deniz\nKullanıcı Şifresi: Zx9k2\nUrl: ${SERVER}`,
  `+18 şifresi: 0000\nKullanıcı Kodu; deniz\nŞifre; Zx9k2\nAdres: ${SERVER}`,
  `Hesap: deniz\nŞifre: Zx9k2\nUrl: ${SERVER}`,
  `Account: Premium12\nUsername: deniz\nPassword: Zx9k2\nUrl: ${SERVER}`,
  `U: deniz\nP: Zx9k2\n${SERVER}`,
  `╭─● ʜᴏsᴛ ➤ ${SERVER}\n├● ᴜsᴇʀ ➤ deniz\n├● ᴘᴀss ➤ Zx9k2`,
  `Username:- [deniz]\nPassword:- ||Zx9k2||\nURL:- ${SERVER}`,
  `Username (case sensitive): deniz\nPassword (case sensitive): Zx9k2\nURL: ${SERVER}`,
  `Client area: https://shop.example/login\nPassword: shop1\n\nYour IPTV details\nUsername: deniz\nPassword: Zx9k2\nServer: ${SERVER}`,
  `Your playlist:\n${LINK.replace('Zx9', 'Zx9\n')}\nThanks`,
  JSON.stringify(LOGIN),
  `Your login:\n${JSON.stringify(LOGIN, null, 2).replaceAll('/', '\\/')}`,
  '{"user_info":{"username":"deniz","password":"Zx9k2"},"server_info":{"url":"tv.example","https_port":443,"port":8080}}',
  `${SERVER}\nusername=deniz&password=Zx9k2&type=m3u_plus`,
  `Server: ${SERVER}\n?password=Zx9k%32&username=deniz`,
  'http://tv.example :8080\nUser: deniz\nPass: Zx9k2',
  'Host: tv.example : 8080\nUser: deniz\nPass: Zx9k2',
  LINK.replace(':8080', ': 8080'),
];

it.each([
  `Server\tUsername\tPassword\n${SERVER}\tdeniz\tZx9k2`,
  `| Kullanıcı Adı | Şifre | Sunucu |\n|---|---|---|\n| deniz | Zx9k2 | ${SERVER} |`,
  `URL: ${SERVER}\nUsername   Password   Expiry date\ndeniz      Zx9k2      1 May 2028`,
  `Host Port User Pass\ntv.example 8080 deniz Zx9k2`,
])('reads the table %j', (text) => {
  expect(parseMessage(text)).toEqual(LOGIN);
});

it.each(['Username\tPassword\tExpiry\ndeniz\t2028', '{"username":"deniz","password":""}'])(
  'reads no password from the incomplete login %j',
  (text) => {
    expect(parseMessage(text)).toBeNull();
  }
);

it('does not take a numeric username for a port', () => {
  expect(parseMessage('K.adi : 12345\nSifre : Zx9k2').username).toBe('12345');
});

it.each([
  `Merhaba, bilgileriniz\n${SERVER}\ndeniz\nZx9k2\nİyi seyirler`,
  `👤 deniz\n🔑 Zx9k2\n🌐 ${SERVER}`,
])('reads the unlabelled lines of %j', (text) => {
  expect(parseMessage(text)).toMatchObject(LOGIN);
});

it('takes no greeting for a login', () => {
  expect(parseMessage(`Hello\nDeniz\n${SERVER}`)).toEqual({ serverUrl: SERVER });
});

it.each(MESSAGES)('reads the login of %j', (text) => {
  expect(parseMessage(text)).toMatchObject(LOGIN);
});

it.each(MESSAGES)('reads the login after a text field has joined the lines of %j', (text) => {
  expect(parseMessage(text.replace(/[\r\n]/g, ' '))).toMatchObject(LOGIN);
});

it('joins a link that a mail app has wrapped', () => {
  expect(parseMessage(LINK.replace('Zx9', 'Zx9\n')).m3uUrl).toBe(LINK);
});

it.each(['a&b', 'abc.'])(
  'takes the password %s from its label where the link cuts it',
  (password) => {
    const text = `Password: ${password}\n${SERVER}/get.php?username=deniz&password=${password}`;

    expect(parseMessage(text).password).toBe(password);
  }
);

it('reads a login whose values look like labels', () => {
  expect(parseMessage('Username: user\nPassword: password')).toEqual({
    username: 'user',
    password: 'password',
  });
});

it('does not take a username with a dot for the server', () => {
  expect(
    parseMessage('Server details Username: ali.veli Password: Zx9k2').serverUrl
  ).toBeUndefined();
});

it('reads a link without a login, and its guide', () => {
  const text =
    'Mağaza: https://shop.example/a\nListe: https://s.example/Ev42\nEPG: https://s.example/g';

  expect(parseMessage(text)).toEqual({
    m3uUrl: 'https://s.example/Ev42',
    epgUrl: 'https://s.example/g',
  });
});

it('returns the address of a portal that comes without a login', () => {
  expect(parseMessage(`Portal: ${SERVER}/c/\nMAC: 00:1A:79:00:11:22`)).toEqual({
    serverUrl: `${SERVER}/c/`,
  });
});

it.each(['', 'See you at 8', 'ftp://x', 'I forgot my password again', 'ada@mail.example'])(
  'finds nothing in %j',
  (text) => {
    expect(parseMessage(text)).toBeNull();
  }
);

it('keeps the final period of a link that is pasted alone', () => {
  expect(parseMessage(`${SERVER}/get.php?username=deniz&password=abc.`).password).toBe('abc.');
});
