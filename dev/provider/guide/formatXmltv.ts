import escape from 'lodash/escape';
import type { TimeRange } from '~/iptv/xmltv/programmes';

import type { GuideChannel } from '../library';
import { listSchedule } from './schedule';

export function formatXmltvTime(timeSec: number): string {
  return `${new Date(timeSec * 1000).toISOString().replace(/\D/g, '').slice(0, 14)} +0000`;
}

/** Yields an XMLTV guide for `range`, one element at a time. */
export function* formatXmltv(channels: GuideChannel[], range: TimeRange): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE tv SYSTEM "xmltv.dtd">\n<tv>\n';
  for (const { epgChannelId, name } of channels)
    yield `<channel id="${epgChannelId}"><display-name>${escape(name)}</display-name></channel>\n`;
  for (const channel of channels) {
    for (const { startSec, endSec, title, description } of listSchedule(channel, range)) {
      yield (
        `<programme start="${formatXmltvTime(startSec)}" stop="${formatXmltvTime(endSec)}" channel="${channel.epgChannelId}">` +
        `<title lang="en">${escape(title)}</title><desc lang="en">${escape(description)}</desc></programme>\n`
      );
    }
  }
  yield '</tv>\n';
}
