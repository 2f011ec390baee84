import { ImportError, type ImportLimitName } from '~/utils/errors';

export type ImportLimits = Record<ImportLimitName, number>;

export const DEFAULT_IMPORT_LIMITS: ImportLimits = {
  maxEntryCount: 3_000_000,
  maxBodyBytes: 2 * 1024 ** 3,
  /** Applies to one M3U line, one JSON element or one XML element. */
  maxLineLength: 1024 ** 2,
};

export function createLimitError(
  limits: ImportLimits,
  name: ImportLimitName,
  value: number
): ImportError {
  return new ImportError('size-limit-exceeded', `value=${value} exceeds ${name}=${limits[name]}`, {
    limit: { name, value: limits[name] },
  });
}

export function assertWithinLimit(
  limits: ImportLimits,
  name: ImportLimitName,
  value: number
): void {
  if (value > limits[name]) throw createLimitError(limits, name, value);
}
