import { useWindowDimensions, type Animated } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { CELL_GAP, CHANNEL_COLUMN_WIDTH } from './guideLayout';
import { PinnedButton } from './PinnedButton';
import { AppText } from '../common/AppText';
import { usePlayChannel } from '../navigation/usePlayChannel';

type Props = { channel: LiveChannel; scrollX: Animated.Value; isLoading: boolean };

export function NoProgrammeCell({ channel, scrollX, isLoading }: Props) {
  const { t } = useTranslator();
  const { width } = useWindowDimensions();
  const playChannel = usePlayChannel(channel.id);
  return (
    <PinnedButton
      scrollX={scrollX}
      style={{ left: CHANNEL_COLUMN_WIDTH, width: width - CHANNEL_COLUMN_WIDTH - CELL_GAP }}
      aria-label={joinCaption([t(isLoading ? 'common.loading' : 'epg.noProgramme'), channel.name])}
      onPress={playChannel}
      className="my-0.5 flex-1 justify-center rounded-still bg-surface px-2.5">
      {!isLoading && (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {t('epg.noProgramme')}
        </AppText>
      )}
    </PinnedButton>
  );
}
