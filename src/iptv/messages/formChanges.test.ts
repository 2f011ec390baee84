import { findPastedMessage, getFormChanges } from './formChanges';

const LOGIN = { serverUrl: 'http://tv.example', username: 'deniz', password: 'Zx9' };
const LINK = 'http://tv.example/get.php?username=deniz&password=Zx9';

it.each([
  ['name', 'Home', `Home${LINK}`],
  ['serverUrl', 'http://', `http://${LINK}`],
  ['serverUrl', 'http://', LINK],
  ['serverUrl', 'http://tv.example', LINK],
  ['username', 'ada', `Server: tv.example User: deniz Pass: Zx9ada`],
  ['password', 'old', LINK],
  ['epgUrl', '', LINK],
])('reads the login when the field %s changes from %j to %j', (fieldName, previousText, text) => {
  expect(findPastedMessage(fieldName, previousText, text)).toMatchObject(LOGIN);
});

it.each([
  ['name', 'Server 2'],
  ['name', 'tv.example'],
  ['serverUrl', 'http://tv.example/panel'],
  ['username', 'ali.veli'],
  ['password', 'pass:word1'],
  ['m3uUrl', 'https://lists.example/Ev42'],
  ['m3uUrl', 'https://lists.example/my list.m3u'],
  ['userAgent', 'Box/1.0 (+http://box.example/about)'],
  ['epgUrl', 'http://tv.example/xmltv.php?username=deniz&password=Zx9'],
])('does not change the field %s for its own value %j', (fieldName, text) => {
  expect(findPastedMessage(fieldName, '', text)).toBeNull();
});

it('selects M3U for a link without a login', () => {
  expect(getFormChanges({ m3uUrl: 'http://s.example/a' }, { keepsLinkType: false }).type).toBe(
    'm3u'
  );
});

it('builds the link of a login for a viewer who chose M3U', () => {
  expect(getFormChanges(LOGIN, { keepsLinkType: true })).toMatchObject({
    type: 'm3u',
    m3uUrl: `${LINK}&type=m3u_plus&output=ts`,
  });
});
