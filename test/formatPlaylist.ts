const URL_FORMATS = {
  live: (index) => `http://tv.example/live/${index}.m3u8`,
  movie: (index) => `http://tv.example/movie/${index}.mp4`,
  series: (index) => `http://tv.example/series/${index}.mp4`,
};

/** Formats `{ name, group?, kind?, url?, attributes?, durationSec? }` entries as M3U text. */
export function formatPlaylist(entries) {
  const lines = entries.map(
    ({ name, group = 'General', kind = 'live', url, attributes = '', durationSec = -1 }, index) =>
      `#EXTINF:${durationSec} ${attributes} group-title="${group}",${name}\n${url ?? URL_FORMATS[kind](index)}\n`
  );
  return `#EXTM3U\n${lines.join('')}`;
}
