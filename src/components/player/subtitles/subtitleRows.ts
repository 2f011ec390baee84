import type { SubtitleFile } from '~/db/user/subtitleFiles';
import type { SubtitleResult } from '~/services/subtitles';
import type { SubtitleChoice } from '~/subtitles/savedFiles';

export type SubtitleRow = SubtitleChoice &
  Partial<SubtitleResult & Pick<SubtitleFile, 'language'>> & {
    id: string;
    status: 'available' | 'saved' | 'applied';
  };

/** Saved files that `results` lack come first, so they stay usable offline and at the limit. */
export function createSubtitleRows(
  results: SubtitleChoice[],
  savedFiles: SubtitleFile[] = []
): SubtitleRow[] {
  function getStatus(fileId: number): SubtitleRow['status'] {
    const savedFile = savedFiles.find((file) => file.fileId === fileId);
    if (!savedFile) return 'available';
    return savedFile.isApplied ? 'applied' : 'saved';
  }

  const unlistedFiles = savedFiles.filter(
    (file) => !results.some(({ fileId }) => fileId === file.fileId)
  );
  return [...unlistedFiles, ...results].map((choice) => ({
    ...choice,
    id: String(choice.fileId),
    status: getStatus(choice.fileId),
  }));
}
