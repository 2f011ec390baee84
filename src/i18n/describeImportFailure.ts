import type { ImportFailure } from '~/utils/errors';
import { PROVIDER_TIMEOUT_MS } from '~/utils/providerTimeouts';

import type { Translator } from './translator';

export function describeImportFailure(
  translator: Translator,
  failure: ImportFailure
): { title: string; hint: string } {
  return { title: getTitle(translator, failure), hint: getHint(translator, failure) };
}

function getTitle(
  { t, formatNumber, formatByteCount }: Translator,
  { code, httpStatus, limit, maxMalformedRowCount, isBanned }: ImportFailure
): string {
  if (isBanned) return t('importError.banned');
  if (maxMalformedRowCount)
    return t('importError.malformed-rows', { limit: formatNumber(maxMalformedRowCount) });
  if (!limit) return t(`importError.${code}`, { httpStatus: httpStatus ?? '' });

  const formatLimit = limit.name === 'maxEntryCount' ? formatNumber : formatByteCount;
  return t(`importError.${limit.name}`, { limit: formatLimit(limit.value) });
}

function getHint(
  { t }: Translator,
  { code, limit, maxMalformedRowCount, isBanned, firstByteTimeoutMs }: ImportFailure
): string {
  if (isBanned) return t('importError.banned-hint');
  if (maxMalformedRowCount) return t('importError.malformed-rows-hint');
  if (limit?.name === 'maxResponseBytes') return t('importError.maxResponseBytes-hint');

  const timeoutSec = (firstByteTimeoutMs ?? PROVIDER_TIMEOUT_MS) / 1000;
  const waitsLongerOnRetry = firstByteTimeoutMs === PROVIDER_TIMEOUT_MS;
  return t(`importError.${waitsLongerOnRetry ? 'slow-start' : code}-hint`, { timeoutSec });
}
