import { ScrollView } from 'react-native';

import { useHasGuideChannels } from '~/data/query.epg';
import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel } from '~/playback/playbackState';

import { PanelButton } from './PanelButton';
import { PlayerPanel } from './PlayerPanel';
import { AppText } from '../../common/AppText';
import { GuideChannelPicker } from '../../epg/GuideChannelPicker';
import { usePlayerHost } from '../usePlayerHost';

export function GuideChannelPanel() {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const channel = usePlayback(getLiveChannel);
  return (
    <PlayerPanel name="guideChannel" title={t('epg.chooseChannel')}>
      {channel && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
          <AppText variant="secondary" color="textMuted">
            {t('epg.chooseChannelHint', { name: channel.name })}
          </AppText>
          <GuideChannelPicker
            key={channel.id}
            channel={channel}
            onSaved={() => setPanelName(null)}
          />
        </ScrollView>
      )}
    </PlayerPanel>
  );
}

/** Renders nothing without an XMLTV guide. */
export function GuideChannelButton({ className }: { className?: string }) {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  if (!useHasGuideChannels()) return null;
  return (
    <PanelButton
      label={t('epg.chooseChannel')}
      icon="calendar-outline"
      className={className}
      onPress={() => setPanelName('guideChannel')}
    />
  );
}
