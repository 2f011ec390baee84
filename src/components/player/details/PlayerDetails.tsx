import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTitleDetails } from '~/data/query.details';
import { useNowNext } from '~/data/query.epg';
import { usePlayback } from '~/data/usePlayback';
import type { LiveChannel, Movie } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaybackItem } from '~/playback/playbackItem';
import { joinCaption } from '~/utils/text';

import { ChannelSchedule } from './ChannelSchedule';
import { DetailsHeading } from './DetailsHeading';
import { EpisodeDetails } from './EpisodeDetails';
import { AppText } from '../../common/AppText';
import { Artwork } from '../../common/Artwork';
import { ChannelLogo } from '../../common/ChannelLogo';
import { Icon } from '../../common/Icon';
import { useScrollBottomPadding } from '../../common/useScrollBottomPadding';
import { CastSection } from '../../details/DetailSections';
import { formatTimeRange } from '../../epg/formatGuideTime';
import { ProgrammeProgress } from '../../epg/ProgrammeProgress';
import { PlayerActions } from '../controls/PlayerActions';
import { describeItem } from '../describeItem';
import { usePlayerLayout } from '../layout';
import { ChannelBrowser } from '../lists/ChannelBrowser';
import { GuideChannelButton } from '../panels/GuideChannelPanel';

/** What the portrait Player displays under the video. */
export function PlayerDetails() {
  const item = usePlayback((state) => state.item);
  // The engine opens a new item's stream in an effect, which must not wait for the list to render.
  const deferredItem = useDeferredValue(item);
  return item && deferredItem && <ItemDetails item={deferredItem} />;
}

const ItemDetails = memo(function ItemDetails({ item }: { item: PlaybackItem }) {
  const translator = useTranslator();
  const { pane } = usePlayerLayout();
  const { title, subtitle } = describeItem(translator, item);
  if ('storedTarget' in item) {
    const { posterUrl } = item.kind === 'movie' ? item.movie : item.series;
    return <TitleSummary title={title} caption={subtitle} posterUrl={posterUrl} />;
  }
  if (item.kind === 'movie') return <MovieDetails movie={item.movie} caption={subtitle} />;
  if (item.kind === 'episode')
    return <EpisodeDetails key={item.series.id} series={item.series} episode={item.episode} />;
  const summary = (
    <View className="gap-3 py-3">
      {item.kind === 'live' ? (
        <CurrentProgramme channel={item.channel} />
      ) : (
        <DetailsHeading
          title={title}
          caption={subtitle}
          artwork={<Logo channel={item.channel} />}
        />
      )}
      <PlayerActions />
    </View>
  );
  // Live's own list is beside the pane.
  if (pane) return <ChannelSchedule channel={item.channel}>{summary}</ChannelSchedule>;
  return <ChannelBrowser>{summary}</ChannelBrowser>;
});

function Logo({ channel: { name, logoUrl } }: { channel: LiveChannel }) {
  return <ChannelLogo name={name} logoUrl={logoUrl} />;
}

function CurrentProgramme({ channel }: { channel: LiveChannel }) {
  const translator = useTranslator();
  const { t, formatDuration } = translator;
  const { current, next, nowSec, hasNoGuide } = useNowNext(channel);
  return (
    <>
      <DetailsHeading
        title={current?.title ?? channel.name}
        caption={current ? joinCaption([channel.name, formatTimeRange(translator, current)]) : null}
        artwork={<Logo channel={channel} />}
      />
      {hasNoGuide && <GuideChannelButton className="mx-4" />}
      {current && (
        <View className="gap-1.5 px-4">
          <ProgrammeProgress programme={current} nowSec={nowSec} />
          <View className="flex-row items-center gap-3">
            <AppText variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
              {next && t('epg.next', { title: next.title })}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('common.timeLeft', { duration: formatDuration(current.endSec - nowSec) })}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}

function MovieDetails({ movie, caption }: { movie: Movie; caption: string | null }) {
  const { details } = useTitleDetails(movie);
  return (
    <TitleSummary title={movie.title} caption={caption} posterUrl={movie.posterUrl}>
      {details?.synopsis ? <AppText className="px-4">{details.synopsis}</AppText> : null}
      {details && <CastSection cast={details.cast} />}
    </TitleSummary>
  );
}

type TitleSummaryProps = {
  title: string;
  caption: string | null;
  posterUrl: string | null;
  children?: ReactNode;
};

/** It needs no catalog. */
function TitleSummary({ title, caption, posterUrl, children }: TitleSummaryProps) {
  const paddingBottom = useScrollBottomPadding(true);
  const poster = (
    <Artwork url={posterUrl} className="h-[72px] w-12 rounded-thumbnail">
      <Icon name="film-outline" color="textMuted" />
    </Artwork>
  );
  return (
    <ScrollView contentContainerStyle={{ gap: 16, paddingTop: 12, paddingBottom }}>
      <DetailsHeading title={title} caption={caption} artwork={poster} />
      <PlayerActions />
      {children}
    </ScrollView>
  );
}
