import isEqual from 'lodash/isEqual';
import uuid from 'react-native-uuid';

import type { Storage } from '~/db/storage';
import { findPlaylist, insertPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import {
  getProviderOrigin,
  PASSWORD_REF_PREFIX,
  readPlaylistSecrets,
  writePlaylistSecrets,
  type PlaylistSecrets,
  type StoredPlaylistSecrets,
} from '~/db/user/playlistSecrets';
import { findUrlCredentials } from '~/iptv/credentials';
import type { PlaylistForm, PlaylistFormValues } from '~/iptv/playlistForm';
import { DEFAULT_TEXT_ENCODING } from '~/iptv/textEncodings';
import type { Credentials } from '~/iptv/types';
import { findLinkLogin } from '~/iptv/xtream/urls';

import { getPlaylistFileLocation } from './openedFiles';

type Account = Pick<Playlist, 'serverUrl' | 'm3uUrl' | 'username'>;
type FormColumns = Partial<Playlist> & Account & Pick<Playlist, 'name' | 'type'>;

const UNKNOWN_ACCOUNT_DETAILS = {
  accountExpiresAt: null,
  maxConnectionCount: null,
  serverTimeZone: null,
  serverUtcOffsetMinutes: null,
};

/** With `editedForm`, nothing was saved: the import must get the form, and saves it on success. */
export type Submission = { playlistId: string; needsImport: boolean; editedForm?: PlaylistForm };

/** Saves `form`, unless that would replace the login or link of a library with an untested one. */
export async function submitPlaylistForm(
  storage: Storage,
  form: PlaylistForm,
  editedPlaylistId?: string
): Promise<Submission> {
  const playlist = await findPlaylist(storage.userDatabase, editedPlaylistId ?? '');
  const secrets = playlist && (await readPlaylistSecrets(storage.secrets, playlist));
  const libraryForm = playlist?.catalogGeneration && secrets && getFormValues(playlist, secrets);
  if (libraryForm && !isEqual(listImportInputs(form), listImportInputs(libraryForm)))
    return { playlistId: playlist.id, needsImport: true, editedForm: form };

  const playlistId = await savePlaylist(storage, form, editedPlaylistId);
  return { playlistId, needsImport: !libraryForm };
}

function listImportInputs(form: PlaylistForm): string[] {
  const { userAgent = '', textEncoding = DEFAULT_TEXT_ENCODING } = form;
  return [userAgent, textEncoding, ...listSourceValues(form)];
}

function listSourceValues(form: PlaylistForm): string[] {
  if (form.type === 'api') return [form.serverUrl, form.username, form.password];
  return [form.type === 'm3u' ? form.m3uUrl : (form.file?.location.name ?? '')];
}

/** Creates a playlist from a validated `form`, or edits `editedPlaylistId`. Returns the id. */
export async function savePlaylist(
  { userDatabase, secrets, files }: Storage,
  form: PlaylistForm,
  editedPlaylistId?: string
): Promise<string> {
  const id = editedPlaylistId ?? uuid.v4();
  const playlist = await findPlaylist(userDatabase, id);
  const previousSecrets = playlist ? await readPlaylistSecrets(secrets, playlist) : null;
  const newSecrets = getFormSecrets(form);
  const columns = {
    ...getFormColumns(form, playlist),
    passwordRef: PASSWORD_REF_PREFIX + id,
    // Another guide is due at once.
    ...(newSecrets.epgUrl !== previousSecrets?.epgUrl && { epgRefreshedAt: null }),
  };

  await writePlaylistSecrets(secrets, columns, {
    ...newSecrets,
    providerOrigin: getProviderOrigin(columns),
    replacedAccount:
      playlist && !hasSameServerAndUsername(playlist, columns)
        ? getCatalogAccount(playlist, previousSecrets)
        : previousSecrets?.replacedAccount,
  });
  try {
    if (playlist) await updatePlaylist(userDatabase, id, columns);
    else
      await insertPlaylist(userDatabase, { ...columns, id, createdAt: new Date().toISOString() });
  } catch (error) {
    // The secure store is not part of the SQL transaction.
    if (previousSecrets) await writePlaylistSecrets(secrets, columns, previousSecrets);
    else await secrets.deleteSecret(columns.passwordRef);
    throw error;
  }

  const fileLocation = getPlaylistFileLocation(id);
  if (form.type !== 'file' && playlist?.type === 'file') await files.deleteFile(fileLocation);
  if (form.type === 'file' && form.file && !isEqual(form.file.location, fileLocation))
    await files.moveFile(form.file.location, fileLocation);
  return id;
}

/** Returns the columns that `form` sets in a new row, or changes in `playlist`. */
export function getFormColumns(form: PlaylistForm, playlist: Playlist | undefined): FormColumns {
  const account = {
    serverUrl: form.type === 'api' ? form.serverUrl : null,
    m3uUrl: form.type === 'm3u' ? new URL(form.m3uUrl).origin : null,
    username: findFormCredentials(form)?.username ?? null,
  };
  const customUserAgent = form.userAgent || null;
  return {
    ...account,
    name: form.name,
    type: form.type,
    customUserAgent,
    // The working user-agent takes precedence, so a new custom one has to reset it.
    workingUserAgent:
      playlist?.customUserAgent === customUserAgent ? playlist.workingUserAgent : null,
    textEncoding: form.textEncoding ?? DEFAULT_TEXT_ENCODING,
    epgOffsetMinutes: form.epgOffsetMinutes ?? 0,
    catchupOffsetMinutes: form.catchupOffsetMinutes ?? 0,
    ...(playlist && !hasSameServerAndUsername(playlist, account) && UNKNOWN_ACCOUNT_DETAILS),
  };
}

export function getFormSecrets(form: PlaylistForm): StoredPlaylistSecrets {
  return {
    loginPassword: findFormCredentials(form)?.password ?? null,
    m3uUrl: (form.type !== 'file' && form.m3uUrl) || null,
    epgUrl: form.epgUrl || null,
  };
}

function findFormCredentials(form: PlaylistForm): Credentials | null {
  if (form.type === 'file') return form.file?.credentials ?? null;
  return form.type === 'api' ? form : findUrlCredentials(form.m3uUrl);
}

function hasSameServerAndUsername(first: Account, second: Account): boolean {
  const getServer = ({ serverUrl, m3uUrl }: Account) => serverUrl ?? m3uUrl;
  return first.username === second.username && getServer(first) === getServer(second);
}

function getCatalogAccount(
  { catalogGeneration }: Playlist,
  secrets: PlaylistSecrets | null
): PlaylistSecrets['replacedAccount'] {
  const { password = null, catalogLogin = null } = secrets ?? {};
  return catalogGeneration ? { catalogGeneration, password, catalogLogin } : undefined;
}

/** The inverse of `savePlaylist`. A `get.php` link also fills the API fields. */
export function getFormValues(
  playlist: Playlist,
  secrets: PlaylistSecrets | null
): PlaylistFormValues {
  const m3uUrl = secrets?.m3uUrl ?? '';
  const credentials = { username: playlist.username ?? '', password: secrets?.loginPassword ?? '' };
  const file = {
    location: getPlaylistFileLocation(playlist.id),
    credentials: credentials.password ? credentials : null,
  };
  return {
    name: playlist.name,
    type: playlist.type,
    serverUrl: playlist.serverUrl ?? findLinkLogin(m3uUrl)?.serverUrl ?? '',
    ...credentials,
    m3uUrl,
    // A phone that lacks the secrets lacks the file too.
    file: playlist.type === 'file' && secrets ? file : null,
    userAgent: playlist.customUserAgent ?? '',
    epgUrl: secrets?.epgUrl ?? '',
    epgOffsetMinutes: playlist.epgOffsetMinutes,
    catchupOffsetMinutes: playlist.catchupOffsetMinutes,
    textEncoding: playlist.textEncoding,
  };
}
