import { HttpStatusError } from '~/utils/errors';
import { PROVIDER_TIMEOUT_MS } from '~/utils/providerTimeouts';
import { runWithTimeout } from '~/utils/runWithTimeout';
import { encodeUrl } from '~/utils/urls';

export type RemoteRequest = { url: string; headers: Record<string, string>; signal: AbortSignal };

type RemoteRange = {
  /** Empty when the server cannot start at the requested offset. */
  bytes: Uint8Array;
  /** The size of the whole file. Null when the server does not declare it. */
  totalBytes: number | null;
  validator: string | null;
};

/** The native download reports no headers, so they come from this separate request. */
export function readRemoteRange(
  { url, headers, signal }: RemoteRequest,
  offset: number,
  byteCount: number
): Promise<RemoteRange> {
  // The abort at the end stops a server that sends the whole file.
  return runWithTimeout({ timeoutMs: PROVIDER_TIMEOUT_MS, signal }, async (requestSignal) => {
    const response = await fetch(encodeUrl(url), {
      headers: { ...headers, Range: `bytes=${offset}-${offset + byteCount - 1}` },
      signal: requestSignal,
    });
    if (!response.ok) throw new HttpStatusError(response.status);
    const isPartial = response.status === 206;
    const declaredSize = isPartial
      ? response.headers.get('Content-Range')?.split('/')[1]
      : response.headers.get('Content-Length');
    return {
      bytes: await readBodyStart(response, isPartial || offset === 0 ? byteCount : 0),
      totalBytes: Number(declaredSize) || null,
      validator: getValidator(response.headers),
    };
  });
}

/** `If-Range` accepts no weak `ETag`. */
function getValidator(headers: Headers): string | null {
  const entityTag = headers.get('ETag');
  return entityTag && !entityTag.startsWith('W/') ? entityTag : headers.get('Last-Modified');
}

async function readBodyStart(response: Response, byteCount: number): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const bytes = new Uint8Array(byteCount);
  let length = 0;
  while (reader && length < byteCount) {
    const { value } = await reader.read();
    if (!value) break;
    const chunk = value.subarray(0, byteCount - length);
    bytes.set(chunk, length);
    length += chunk.length;
  }
  return bytes.subarray(0, length);
}
