import { createHash } from 'node:crypto';

import { json, Router, type Request, type Response } from 'express';

/** Changes how movies and episodes are served. Without any field, they are served as static files. */
export type MediaFaults = {
  /** Replaces every file. */
  body?: Buffer;
  ignoresRanges?: boolean;
  omitsValidator?: boolean;
  omitsLength?: boolean;
  /**
   * Each response stops at this offset of the file. `cut` closes the connection, `stall` leaves it
   * open, and `end` finishes the response, which needs `omitsLength`.
   */
  interruption?: { type: 'cut' | 'stall' | 'end'; offset: number };
  /** Each response is cut after this many bytes. */
  maxResponseBytes?: number;
};

/** `PUT /media-faults` replaces `faults` with its JSON body. */
export function createMediaFaultRouter(faults: MediaFaults): Router {
  return Router().put('/media-faults', json({ type: '*/*' }), ({ body }, response) => {
    for (const name of Object.keys(faults)) Reflect.deleteProperty(faults, name);
    Object.assign(faults, body);
    response.sendStatus(204);
  });
}

export function sendFaultyMedia(
  request: Request,
  response: Response,
  file: Buffer,
  faults: MediaFaults
): void {
  const { interruption, maxResponseBytes = Infinity } = faults;
  const entityTag = `"${createHash('sha1').update(file).digest('hex')}"`;
  const allowsRange = !faults.ignoresRanges && (request.get('If-Range') ?? entityTag) === entityTag;
  const ranges = allowsRange ? request.range(file.length) : undefined;
  if (typeof ranges === 'number') return void response.sendStatus(416);

  const { start, end } = ranges?.[0] ?? { start: 0, end: file.length - 1 };
  if (ranges) response.status(206).set('Content-Range', `bytes ${start}-${end}/${file.length}`);
  if (!faults.omitsValidator) response.set('ETag', entityTag);
  if (!faults.omitsLength) response.set('Content-Length', String(end + 1 - start));

  const stopOffset = Math.min(end + 1, start + maxResponseBytes, interruption?.offset ?? Infinity);
  response.type('video/mp4').write(file.subarray(start, stopOffset), () => {
    if (stopOffset > end || interruption?.type === 'end') response.end();
    else if (interruption?.type !== 'stall') response.socket?.end();
  });
}
