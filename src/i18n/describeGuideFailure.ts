import type { ImportFailure } from '~/utils/errors';

import type { Translator } from './translator';

/** `title` names the cause, because a banner omits `hint` with large text. */
export function describeGuideFailure(
  { t }: Translator,
  { code, httpStatus, fileFormat }: ImportFailure
): { title: string; hint: string } {
  const checkLink = t('epg.checkLinkHint');
  const tryLater = t('epg.tryLaterHint');
  if (fileFormat)
    return {
      title: t('epg.unsupportedFormat', { fileFormat }),
      hint: t('epg.unsupportedFormatHint'),
    };
  if (httpStatus === 404) return { title: t('epg.notFound'), hint: checkLink };

  switch (code) {
    case 'refused':
    case 'unauthorized':
      return { title: t('epg.refused', { httpStatus: httpStatus ?? '' }), hint: checkLink };
    case 'provider-unavailable':
    case 'timeout':
    case 'unreachable':
      return { title: t('epg.unreachable'), hint: tryLater };
    case 'invalid-format':
      return { title: t('epg.notAGuide'), hint: checkLink };
    case 'incomplete':
      return { title: t('epg.incomplete'), hint: tryLater };
    case 'size-limit-exceeded':
      return { title: t('epg.tooLarge'), hint: t('epg.tooLargeHint') };
    case 'storage-full':
      return { title: t('epg.storageFull'), hint: t('importError.storage-full-hint') };
    default:
      return { title: t('epg.unreadable'), hint: checkLink };
  }
}
