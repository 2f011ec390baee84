import { ScrollView, View } from 'react-native';

import { useOnlineSubtitle } from '~/data/query.subtitles';
import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';

import { ContinuationPill } from './ContinuationPill';
import { ControlPill } from './ControlPill';
import { usePlayerLayout, type PanelName } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

type Props = {
  panelName: PanelName | null;
  onPanelChange: (panelName: PanelName | null) => void;
  onSubtitleSearch: () => void;
};

/** The pills below the seek bar. They wrap in portrait and scroll in landscape. */
export function ActionRow({ panelName, onPanelChange, onSubtitleSearch }: Props) {
  const { t } = useTranslator();
  const { isLandscape, fitsPillLabels } = usePlayerLayout();
  const { itemType, itemId } = usePlayerHost().request;
  const kind = usePlayback((state) => state.item?.kind);
  const rateLabel = t('player.rate', { count: usePlayback((state) => state.rate) });
  const onlineSubtitle = useOnlineSubtitle({ itemType, itemId });
  const isChannelListOpen = panelName === 'channels';
  const openPlaybackPanel = () => onPanelChange('playback');

  const optionPills = (
    <>
      {kind !== 'live' && (
        <ControlPill
          icon="speedometer-outline"
          label={rateLabel}
          accessibilityLabel={`${t('player.speed')} ${rateLabel}`}
          onPress={openPlaybackPanel}
        />
      )}
      <ControlPill
        icon="volume-medium-outline"
        label={t('player.audio')}
        onPress={openPlaybackPanel}
      />
      <ControlPill
        icon="chatbox-ellipses-outline"
        label={t('player.subtitles')}
        onPress={openPlaybackPanel}
      />
      {onlineSubtitle.isAvailable && (
        <ControlPill
          icon="search"
          label={t('player.searchSubtitles')}
          isIconOnly={!fitsPillLabels && (isLandscape || kind === 'episode')}
          onPress={onSubtitleSearch}
        />
      )}
      {kind === 'live' && (
        <ControlPill
          icon="list"
          label={t('player.channels')}
          isPrimary={isChannelListOpen}
          onPress={() => onPanelChange(isChannelListOpen ? null : 'channels')}
        />
      )}
    </>
  );

  if (!isLandscape)
    return (
      <View className="flex-row flex-wrap gap-2">
        {optionPills}
        <ContinuationPill />
      </View>
    );
  return (
    <View className="flex-row gap-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2">
        {optionPills}
      </ScrollView>
      <View>
        <ContinuationPill />
      </View>
    </View>
  );
}
