import { readSubtitleAccount } from '~/db/user/subtitleAccount';
import { SubtitleError } from '~/services/subtitles';

import { requestWithSession, signInToSubtitles, signOutOfSubtitles } from './session';
import { SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';
import { createFakeSubtitleClient } from '../../test/fakes/createFakeSubtitleClient';
import { createTestStorage } from '../../test/testStorage';

const getToken = async (session) => session?.token;

let context;

function advanceClock(hours) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + hours * 3_600_000);
}

beforeEach(async () => {
  context = { storage: await createTestStorage(), client: createFakeSubtitleClient() };
  await signInToSubtitles(context, SUBTITLE_ACCOUNT);
});

afterEach(() => jest.restoreAllMocks());

it('reuses a token that is 19 hours old', async () => {
  advanceClock(19);

  expect(await requestWithSession(context, getToken)).toBe('token-1');
});

it('renews a day-old token once for two concurrent requests', async () => {
  advanceClock(24);

  const tokens = await Promise.all([1, 2].map(() => requestWithSession(context, getToken)));

  expect(tokens).toEqual(['token-2', 'token-2']);
});

it('repeats a request with a new token when the service rejects the old one', async () => {
  const sendRequest = jest.fn(getToken).mockRejectedValueOnce(new SubtitleError('invalid-session'));

  expect(await requestWithSession(context, sendRequest)).toBe('token-2');
});

it('deletes a login that the service rejects during renewal', async () => {
  advanceClock(24);
  context.client.signIn.mockRejectedValue(new SubtitleError('invalid-login'));

  await expect(requestWithSession(context, getToken)).rejects.toMatchObject({
    code: 'invalid-session',
  });
  expect(await readSubtitleAccount(context.storage.secrets)).toBeNull();
});

it('keeps the login when a renewal cannot reach the service', async () => {
  advanceClock(24);
  context.client.signIn.mockRejectedValueOnce(new SubtitleError('unreachable'));
  await requestWithSession(context, getToken).catch(() => {});

  expect(await requestWithSession(context, getToken)).toBe('token-2');
});

it('revokes the token on sign-out', async () => {
  await signOutOfSubtitles(context);

  expect(context.client.signOut.mock.calls).toMatchObject([[{ token: 'token-1' }]]);
});

it('deletes the login and the token on an offline sign-out', async () => {
  context.client.signOut.mockRejectedValue(new SubtitleError('unreachable'));

  await signOutOfSubtitles(context);

  expect(await readSubtitleAccount(context.storage.secrets)).toBeNull();
});

it('stays signed out when a renewal was running', async () => {
  advanceClock(24);

  await Promise.all([requestWithSession(context, getToken), signOutOfSubtitles(context)]);

  expect(await readSubtitleAccount(context.storage.secrets)).toBeNull();
});
