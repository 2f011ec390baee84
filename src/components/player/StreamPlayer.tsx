import { useState } from 'react';
import { View } from 'react-native';

import { useNetworkState } from '~/data/useNetworkState';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlayerEngineEvent, StreamSource } from '~/services/player';

import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

export function StreamPlayer({ title, source }: { title: string; source: StreamSource }) {
  const { t } = useTranslator();
  const { native: Engine } = useServices().player.engines;
  const { isConnected } = useNetworkState();
  const [status, setStatus] = useState<'loading' | PlayerEngineEvent['type']>('loading');
  const [isPaused, setIsPaused] = useState(false);

  return (
    <Screen>
      <TitleBar leading="close" title={title} />
      {status === 'failed' ? (
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t(isConnected ? 'player.failedTitle' : 'common.offlineTitle')}
          hint={t(isConnected ? 'player.failedHint' : 'player.offlineHint')}>
          <PillButton
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setStatus('loading')}
          />
        </StatusMessage>
      ) : (
        <>
          <View className="flex-1 bg-black">
            <Engine
              source={source}
              startPositionSec={0}
              seekRequest={null}
              rate={1}
              audioTrackId={null}
              subtitleTrackId={null}
              subtitleUri={null}
              nowPlaying={null}
              isPaused={isPaused}
              onEvent={({ type }) => setStatus(type)}
            />
          </View>
          <ScreenFooter>
            <PillButton
              icon={isPaused ? 'play' : 'pause'}
              label={t(isPaused ? 'player.play' : 'player.pause')}
              isBusy={status === 'loading'}
              onPress={() => setIsPaused(!isPaused)}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
