import { ScrollView } from 'react-native';

import { useHasGuideChannels } from '~/data/query.epg';
import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';

import { PlayerPanel } from './PlayerPanel';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { GuideChannelPicker } from '../../epg/GuideChannelPicker';
import { usePlayerHost } from '../usePlayerHost';

export function GuideChannelPanel() {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const channel = usePlayback(({ item }) => (item?.kind === 'live' ? item.channel : null));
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
export function GuideChannelButton({ className = '' }: { className?: string }) {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  if (!useHasGuideChannels()) return null;
  return (
    <AppPressable
      aria-label={t('epg.chooseChannel')}
      onPress={() => setPanelName('guideChannel')}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-card bg-surface px-4 py-2 ${className}`}>
      <AppText className="flex-1">{t('epg.chooseChannel')}</AppText>
      <Icon name="calendar-outline" color="textMuted" />
    </AppPressable>
  );
}
