import type { Translator } from '~/i18n/translator';
import { SubtitleError } from '~/services/subtitles';

export function describeSubtitleError(t: Translator['t'], error: Error): string {
  return error instanceof SubtitleError
    ? t(`subtitles.${error.code}`, { httpStatus: error.details.httpStatus ?? '' })
    : t('subtitles.storageFailed');
}
