import type { Episode } from '~/db/catalog/episodes';
import type { Translator } from '~/i18n/translator';
import type { PlaybackContent } from '~/playback/playbackItem';
import { joinCaption } from '~/utils/text';

import { formatEpisodeCode } from '../catalog/formatEpisodeCode';

export function describeEpisode(translator: Translator, episode: Episode): string {
  return joinCaption([formatEpisodeCode(translator, episode), episode.title]);
}

export function describeItem(
  translator: Translator,
  content: PlaybackContent
): { title: string; subtitle: string | null } {
  switch (content.kind) {
    case 'live':
      return { title: content.channel.name, subtitle: content.channel.categoryName };
    case 'catchup': {
      const { channel, programmeTitle } = content;
      return {
        title: programmeTitle ?? channel.name,
        subtitle: joinCaption([programmeTitle && channel.name, translator.t('player.catchup')]),
      };
    }
    case 'movie': {
      const { title, year, label } = content.movie;
      return { title, subtitle: joinCaption([year, label]) || null };
    }
    case 'episode':
      return {
        title: content.series.title,
        subtitle: describeEpisode(translator, content.episode),
      };
  }
}
