import type { ImportFailure } from '~/utils/errors';

import type { Translator } from './translator';

export function describeImportFailure(
  { t, formatNumber, formatByteCount }: Translator,
  { code, httpStatus, limit, maxMalformedRowCount, isBanned }: ImportFailure
): { title: string; hint: string } {
  if (isBanned) return { title: t('importError.banned'), hint: t('importError.banned-hint') };
  if (maxMalformedRowCount) {
    return {
      title: t('importError.malformed-rows', { limit: formatNumber(maxMalformedRowCount) }),
      hint: t('importError.malformed-rows-hint'),
    };
  }

  const hint = t(`importError.${code}-hint`);
  if (!limit) return { title: t(`importError.${code}`, { httpStatus: httpStatus ?? '' }), hint };

  const limitText =
    limit.name === 'maxEntryCount' ? formatNumber(limit.value) : formatByteCount(limit.value);
  return { title: t(`importError.${limit.name}`, { limit: limitText }), hint };
}
