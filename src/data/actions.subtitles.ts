import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { setAppliedSubtitleFile, type SubtitledItem } from '~/db/user/subtitleFiles';
import type { SubtitleLanguage } from '~/i18n/subtitleLanguages';
import { SubtitleError, type SubtitleLogin } from '~/services/subtitles';
import { requestSubtitleLink } from '~/subtitles/requests';
import {
  downloadSubtitle,
  listSavedSubtitles,
  shiftAppliedSubtitle,
  type SubtitleChoice,
} from '~/subtitles/savedFiles';
import { signInToSubtitles, signOutOfSubtitles } from '~/subtitles/session';

import { useActivePlaylistId } from './query.playlists';
import {
  getSavedSubtitlesKey,
  SUBTITLE_QUOTA_KEY,
  useSubtitleContext,
  type SubtitleTarget,
} from './query.subtitles';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

// The service keeps a link valid for three hours.
const LINK_REUSE_MS = 2 * 60 * 60 * 1000;
const EXPIRED_LINK_STATUSES = [401, 403, 404, 410];

function isExpiredLinkError(error: unknown): boolean {
  return (
    error instanceof SubtitleError && EXPIRED_LINK_STATUSES.includes(error.details.httpStatus ?? 0)
  );
}

/** Mutations with the same `scopeId` run one at a time, so each reads what the previous wrote. */
function useSavedSubtitleMutation<Variables>(
  { itemType, itemId }: SubtitleTarget,
  scopeId: string,
  changeFiles: (item: SubtitledItem, variables: Variables) => Promise<void>
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  const item = { playlistId: useActivePlaylistId(), itemType, itemId };
  const queryKey = getSavedSubtitlesKey(item);
  return useMutation({
    // A new key detaches a queued mutation, which would otherwise run for the next episode.
    mutationKey: queryKey,
    scope: { id: scopeId },
    mutationFn: (variables) =>
      changeFiles(item, variables).finally(() => reloadQueries(queryClient, queryKey)),
  });
}

/** Downloads the chosen file unless it is saved, and applies it. */
export function useApplyOnlineSubtitle(
  target: SubtitleTarget,
  language: SubtitleLanguage
): UseMutationResult<void, Error, SubtitleChoice> {
  const queryClient = useQueryClient();
  const context = useSubtitleContext();
  const { storage } = context;

  async function downloadChoice(
    item: SubtitledItem,
    { fileId, releaseName }: SubtitleChoice
  ): Promise<void> {
    // The link is cached, so that a retry after a failed transfer spends no second download.
    const queryKey = queryKeys.getSubtitleServiceKey('link', fileId);
    const link = await queryClient.fetchQuery({
      queryKey,
      staleTime: LINK_REUSE_MS,
      gcTime: LINK_REUSE_MS,
      queryFn: () =>
        requestSubtitleLink(context, fileId).finally(() =>
          reloadQueries(queryClient, SUBTITLE_QUOTA_KEY)
        ),
    });
    try {
      await downloadSubtitle(storage, { ...item, fileId, releaseName, language }, link);
    } catch (error) {
      if (isExpiredLinkError(error)) queryClient.removeQueries({ queryKey });
      throw error;
    }
  }

  return useSavedSubtitleMutation(target, 'applySubtitle', async (item, choice: SubtitleChoice) => {
    const savedFiles = await listSavedSubtitles(storage, item);
    if (!savedFiles.some(({ fileId }) => fileId === choice.fileId))
      await downloadChoice(item, choice);
    await setAppliedSubtitleFile(storage.userDatabase, item, choice.fileId);
  });
}

/** The variable is the `fileId` to apply. Null applies none, and keeps the files. */
export function useSelectSavedSubtitle(
  target: SubtitleTarget
): UseMutationResult<void, Error, number | null> {
  const { userDatabase } = useStorage();
  return useSavedSubtitleMutation(target, 'selectSubtitle', (item, fileId: number | null) =>
    setAppliedSubtitleFile(userDatabase, item, fileId)
  );
}

/** The variable is the step in milliseconds. Positive steps display the subtitles later. */
export function useShiftOnlineSubtitle(
  target: SubtitleTarget
): UseMutationResult<void, Error, number> {
  const storage = useStorage();
  return useSavedSubtitleMutation(target, 'shiftSubtitle', (item, stepMs: number) =>
    shiftAppliedSubtitle(storage, item, stepMs)
  );
}

export function useSubtitleSignIn(): UseMutationResult<void, Error, SubtitleLogin> {
  const queryClient = useQueryClient();
  const context = useSubtitleContext();
  return useMutation({
    mutationFn: (login) => signInToSubtitles(context, login),
    onSuccess: () => reloadQueries(queryClient, SUBTITLE_QUOTA_KEY),
  });
}

export function useSubtitleSignOut(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const context = useSubtitleContext();
  return useMutation({
    mutationFn: () => signOutOfSubtitles(context),
    onSuccess: () => reloadQueries(queryClient, SUBTITLE_QUOTA_KEY),
  });
}
