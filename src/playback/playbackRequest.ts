import { z } from 'zod';

import type { PlaybackRequest } from './playbackItem';

const optionalSeconds = z.coerce.number().nonnegative().optional().catch(undefined);

const parametersSchema = z.object({
  itemType: z.enum(['live', 'movie', 'episode']).catch('live'),
  itemId: z.string().catch(''),
  startSec: optionalSeconds,
  catchupStartSec: optionalSeconds,
  catchupDurationSec: optionalSeconds,
});

/** Ignores malformed values: `routeParameters` can come from a deep link. */
export function parsePlaybackRequest(routeParameters: object): PlaybackRequest {
  const { catchupStartSec, catchupDurationSec, ...request } =
    parametersSchema.parse(routeParameters);
  if (!catchupStartSec || !catchupDurationSec) return request;
  return { ...request, catchup: { startSec: catchupStartSec, durationSec: catchupDurationSec } };
}
