import range from 'lodash/range';

import type { ContainerInfo, MediaFile } from './mediaFile';

const PACKET_BYTES = 188;
const SYNC_BYTE = 0x47;
const SAMPLE_BYTES = 256 * 1024;
const CLOCK_HZ = 90_000;
const ADAPTATION_FIELD_FLAG = 0x20;
const CLOCK_REFERENCE_FLAG = 0x10;

/** Returns undefined when `bytes` holds no four consecutive packets of `packetBytes`. */
export function findPacketOffset(
  bytes: Uint8Array,
  packetBytes = PACKET_BYTES
): number | undefined {
  return range(packetBytes).find((offset) =>
    range(4).every((index) => bytes[offset + index * packetBytes] === SYNC_BYTE)
  );
}

function listClockReferencesSec(bytes: Uint8Array): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return (
    range(findPacketOffset(bytes) ?? bytes.length, bytes.length - PACKET_BYTES + 1, PACKET_BYTES)
      .filter(
        (offset) =>
          view.getUint8(offset + 3) & ADAPTATION_FIELD_FLAG &&
          view.getUint8(offset + 4) > 0 &&
          view.getUint8(offset + 5) & CLOCK_REFERENCE_FLAG
      )
      // These are the upper 32 of 33 bits.
      .map((offset) => (view.getUint32(offset + 6) * 2) / CLOCK_HZ)
  );
}

/** A transport stream declares no size, so only a cut inside a packet is detected. */
export async function inspectTransportStream(file: MediaFile): Promise<ContainerInfo> {
  const head = await file.readRange(0, SAMPLE_BYTES);
  const tail = await file.readRange(Math.max(0, file.size - SAMPLE_BYTES), SAMPLE_BYTES);
  const startSec = listClockReferencesSec(head).at(0) ?? Infinity;
  const endSec = listClockReferencesSec(tail).at(-1) ?? -Infinity;
  return {
    durationSec: endSec >= startSec ? endSec - startSec : null,
    isTruncated: (tail.length - (findPacketOffset(tail) ?? 0)) % PACKET_BYTES !== 0,
    declaresSize: false,
  };
}
