import { router } from 'expo-router';
import { View } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { includesTime, type Programme } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';

import { InlineNote } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { getPlayerHref, type PlayerStart } from '../navigation/hrefs';

type Props = { channel: LiveChannel; programme: Programme; nowSec: number };

export function ProgrammeActions({ channel, programme, nowSec }: Props) {
  const { t } = useTranslator();
  const { startSec, endSec } = programme;
  const isCurrent = includesTime(programme, nowSec);
  const canReplay = isInArchive(channel, programme, nowSec);
  // iOS presents a screen that is pushed over a sheet as another modal.
  const openPlayer = (start?: PlayerStart) =>
    router.replace(getPlayerHref('live', channel.id, start));

  return (
    <View className="gap-3">
      {endSec <= nowSec && !canReplay && (
        <InlineNote icon="time-outline" message={t('epg.notInArchive')} />
      )}
      {canReplay && (
        <PillButton
          variant={isCurrent ? 'soft' : 'primary'}
          icon={isCurrent ? 'play-skip-back' : 'play'}
          label={t(isCurrent ? 'epg.startOver' : 'epg.replay')}
          onPress={() =>
            openPlayer({ catchupStartSec: startSec, catchupDurationSec: endSec - startSec })
          }
        />
      )}
      <PillButton
        variant={isCurrent ? 'primary' : 'soft'}
        icon="tv-outline"
        label={t('epg.watchLive')}
        onPress={openPlayer}
      />
    </View>
  );
}
