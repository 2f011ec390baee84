import { useValue } from '@legendapp/state/react';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { discardStagedFile, openFile, type OpenedFile } from '~/importer/openedFiles';
import type { FileLocation } from '~/services/files';
import { incomingFile$ } from '~/store/store-incomingFile';
import { FileError } from '~/utils/fileError';

import { useServices } from './useServices';

/** For a query that consumes its file, and so cannot run twice. */
export const SINGLE_READ_OPTIONS = {
  gcTime: 0,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
};

/** Opens the file picker. Resolves to null when the viewer cancels. */
export function usePickFile(): UseMutationResult<OpenedFile | null, Error, void> {
  const { documents, files } = useServices();
  return useMutation({
    async mutationFn() {
      const source = await documents.pickFile();
      return source && openFile(files, source);
    },
  });
}

/** Opens the file that another app has passed. */
export function useIncomingFile(): UseQueryResult<OpenedFile> {
  const { documents, files } = useServices();
  const request = useValue(incomingFile$);
  return useQuery({
    ...SINGLE_READ_OPTIONS,
    queryKey: ['incomingFile', request?.requestId],
    async queryFn() {
      if (!request) throw new FileError('unreadable', 'incomingFile$ is null');
      return openFile(files, await documents.getIncomingFile(request.uri));
    },
  });
}

export function useFileSize(location: FileLocation | undefined): number | undefined {
  const { files } = useServices();
  return useQuery({
    queryKey: ['fileSize', location],
    gcTime: 0,
    queryFn: () => (location ? files.getFileSize(location) : 0),
  }).data;
}

/**
 * Deletes an opened file, which can hold a password, when it is replaced or its screen closes. With
 * `isSubmitted`, the next screen has taken it over.
 */
export function useStagedFileCleanup(
  location: FileLocation | undefined,
  { isSubmitted = false } = {}
): void {
  const { files } = useServices();
  const { directory, name } = location ?? {};
  const discardFile = useEffectEvent((unusedLocation: FileLocation) => {
    if (!isSubmitted) void discardStagedFile(files, unusedLocation);
  });
  useEffect(() => {
    if (directory && name) return () => discardFile({ directory, name });
  }, [directory, name]);
}
