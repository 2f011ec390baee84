import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { ControlPill } from './ControlPill';
import { IconButton } from '../../common/IconButton';
import type { StepChannel } from '../useChannelStepping';

type Props = { onChannelStep: StepChannel; onListPress: () => void };

/** Lets the viewer move on from a channel that does not play. */
export function ZappingRow({ onChannelStep, onListPress }: Props) {
  const { t } = useTranslator();
  return (
    <View className="flex-row justify-center gap-2">
      <IconButton
        icon="chevron-up"
        label={t('player.previousChannel')}
        onPress={() => onChannelStep(-1)}
      />
      <View>
        <ControlPill icon="list" label={t('player.channels')} onPress={onListPress} />
      </View>
      <IconButton
        icon="chevron-down"
        label={t('player.nextChannel')}
        onPress={() => onChannelStep(1)}
      />
    </View>
  );
}
