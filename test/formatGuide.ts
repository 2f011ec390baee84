import { formatXmltvTime } from '../dev/provider/guide/formatXmltv';

export function formatGuide(elements) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<tv>\n${elements.join('\n')}\n</tv>\n`;
}

export function formatChannel(id, ...displayNames) {
  const children = displayNames.map((name) => `<display-name>${name}</display-name>`);
  return `<channel id="${id}">${children.join('')}</channel>`;
}

/** Formats `{ title, startSec, endSec?, channelId?, description?, attributes? }` as an element. */
export function formatProgramme({
  title,
  startSec,
  endSec,
  channelId = 'kuzey.tr',
  description = '',
  attributes = '',
}) {
  const stop = endSec === undefined ? '' : `stop="${formatXmltvTime(endSec)}"`;
  return `<programme channel="${channelId}" start="${formatXmltvTime(startSec)}" ${stop} ${attributes}><title>${title}</title><desc>${description}</desc></programme>`;
}
