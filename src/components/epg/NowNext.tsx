import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { isInArchive, type CatchupRange } from '~/playback/catchup';
import { joinCaption } from '~/utils/text';

import { CompactButton } from './CompactButton';
import { formatTimeRange } from './formatGuideTime';
import { AppText } from '../common/AppText';

type Props = {
  channel: LiveChannel;
  /** Displayed before the title, also without a guide. */
  badge?: ReactNode;
  onStartOver: (range: CatchupRange) => void;
};

/** The current and the next programme, in the Player. */
export function NowNext({ channel, badge, onStartOver }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { current, next, nowSec } = useNowNext(channel);
  const caption = joinCaption([
    current && formatTimeRange(translator, current),
    next && t('epg.next', { title: next.title }),
  ]);

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          {badge}
          {current && (
            <AppText variant="headline" className="shrink" numberOfLines={1}>
              {current.title}
            </AppText>
          )}
        </View>
        {caption !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      {current && isInArchive(channel, current, nowSec) && (
        <CompactButton
          icon="play-skip-back"
          label={t('epg.startOver')}
          onPress={() =>
            onStartOver({
              startSec: current.startSec,
              durationSec: current.endSec - current.startSec,
            })
          }
        />
      )}
    </View>
  );
}
