import once from 'lodash/once';
import { useEffect, useEffectEvent } from 'react';

import { useRecordChannel, useSaveProgress } from '~/data/actions.history';
import { useTranslator } from '~/i18n/useTranslator';

import { usePlayer } from './usePlayback';
import { showToast } from '../common/showToast';

/** Writes each checkpoint and each started channel. Unmounting closes the stream and saves. */
export function useHistoryRecording(): void {
  const { t } = useTranslator();
  const { store } = usePlayer();
  const saveProgress = useSaveProgress();
  const recordChannel = useRecordChannel();
  const showSaveError = useEffectEvent(() => showToast(t('player.saveFailed')));

  useEffect(() => {
    const showFirstSaveError = once(() => showSaveError());
    const unsubscribe = store.subscribe(({ checkpoint, item, status }, previousState) => {
      if (checkpoint && checkpoint !== previousState.checkpoint)
        saveProgress(checkpoint.target, checkpoint.progress).catch(showFirstSaveError);
      if (item?.kind === 'live' && status === 'started' && previousState.status !== 'started')
        recordChannel(item.channel.id).catch(showFirstSaveError);
    });
    return () => {
      store.dispatch({ type: 'close' });
      unsubscribe();
    };
  }, [store, saveProgress, recordChannel]);
}
