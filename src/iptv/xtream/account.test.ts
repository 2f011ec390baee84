import { parseAccount } from './account';

const parseUser = (user) => parseAccount({ user_info: user });

it.each([
  [{ auth: 1, status: 'Active' }, 'active'],
  [{ auth: '1', status: 'Trial' }, 'active'],
  [{ auth: true }, 'active'],
  [{ status: 'Active' }, 'active'],
  [{ auth: 1, status: 'Active', exp_date: '1000000000' }, 'active'],
  [{ auth: 0 }, 'rejected'],
  [{ auth: '0' }, 'rejected'],
  [{ auth: false }, 'rejected'],
  [[], 'rejected'],
  [{ auth: 1, status: 'EXPIRED' }, 'expired'],
  [{ auth: 0, status: 'Expired' }, 'expired'],
  [{ auth: 1, status: 'Banned' }, 'banned'],
  [{ auth: 1, status: 'disabled' }, 'banned'],
])('reads user_info %j as %s', (user, expected) => {
  expect(parseUser(user).status).toBe(expected);
});

it.each([
  ['1830297600', '2028-01-01T00:00:00.000Z'],
  [1830297600, '2028-01-01T00:00:00.000Z'],
  [null, null],
  ['0', null],
  [-1, null],
  ['Unlimited', null],
  [99_999_999_999_999, null],
])('reads exp_date %j as %j', (value, expected) => {
  expect(parseUser({ exp_date: value }).expiresAt).toBe(expected);
});

it.each([
  [['ts', 'm3u8'], 'm3u8'],
  [['ts', 'rtmp'], 'ts'],
  [[], 'm3u8'],
  [undefined, 'm3u8'],
])('selects for allowed_output_formats %j the extension %s', (formats, expected) => {
  expect(parseUser({ allowed_output_formats: formats }).liveExtension).toBe(expected);
});

it.each([
  ['2027-01-01 03:00:01', 180],
  ['2026-12-31 20:30:00', -210],
  ['unknown', null],
])('derives from time_now %j the UTC offset %j', (wallTime, expected) => {
  const account = parseAccount({ server_info: { timestamp_now: 1798761600, time_now: wallTime } });

  expect(account.serverUtcOffsetMinutes).toBe(expected);
});

it('omits the echoed password', () => {
  expect(JSON.stringify(parseUser({ auth: 1, password: 'secret' }))).not.toContain('secret');
});
