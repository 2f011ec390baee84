const padNumber = (value: number) => String(value).padStart(2, '0');

/** Formats a playback position as `5:00` or `1:10:00`. */
export function formatTimecode(positionSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
