import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';

import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SegmentPicker } from '../common/SegmentPicker';
import { SubtitleAccountRow } from '../subtitles/SubtitleAccountRow';

export function PlaybackSection() {
  const { t } = useTranslator();
  const { subtitles } = useServices();
  const engine = useValue(settingsStore$.engine);

  return (
    <ListSection title={t('settings.playback')}>
      <ListRow icon="play-circle-outline" title={t('settings.engine')}>
        <SegmentPicker
          isCompact
          label={t('settings.engine')}
          options={[
            { value: 'native', label: t('settings.nativeEngine') },
            { value: 'alt', label: 'VLC' },
          ]}
          value={engine}
          onChange={(value) => settingsStore$.engine.set(value)}
        />
      </ListRow>
      {subtitles && <SubtitleAccountRow />}
      <ListRow
        icon="time-outline"
        title={t('common.history')}
        onPress={() => router.navigate('/history')}
      />
    </ListSection>
  );
}
