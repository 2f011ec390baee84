import { View } from 'react-native';

import type { ImportStage, ImportState } from '~/data/actions.imports';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListSection } from '../common/ListSection';
import { Spinner } from '../common/Spinner';
import { useAnnouncement } from '../common/useAnnouncement';

type StageStatus = 'completed' | 'running' | 'failed' | 'pending';

const STAGES: ImportStage[] = ['downloading', 'processing', 'done'];

const STATUS_INDICATORS = {
  completed: <Icon name="checkmark-circle" size={24} color="primary" />,
  running: <Spinner />,
  failed: <Icon name="close-circle" size={24} color="danger" />,
  pending: <Icon name="ellipse-outline" size={24} color="textMuted" />,
};

function getStageStatus(stage: ImportStage, state: ImportState): StageStatus {
  if (state.stage === 'done' || STAGES.indexOf(stage) < STAGES.indexOf(state.stage))
    return 'completed';
  if (stage !== state.stage) return 'pending';
  return state.error ? 'failed' : 'running';
}

export function ImportStages(state: ImportState) {
  const { t, formatByteCount } = useTranslator();
  useAnnouncement(t(`loading.${state.stage}`));

  function getDetail(stage: ImportStage, status: StageStatus): string | null {
    if (status === 'failed') return t('loading.failed');
    return stage === 'downloading' && state.receivedBytes > 0
      ? formatByteCount(state.receivedBytes)
      : null;
  }

  return (
    <ListSection>
      {STAGES.map((stage) => {
        const status = getStageStatus(stage, state);
        const detail = getDetail(stage, status);
        return (
          <View
            key={stage}
            accessible
            role="summary"
            aria-busy={status === 'running'}
            className="min-h-14 flex-row items-center gap-3 px-4 py-2">
            <View className="w-6 items-center">{STATUS_INDICATORS[status]}</View>
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText variant="rowTitle" color={status === 'pending' ? 'textMuted' : 'text'}>
                {t(`loading.${stage}`)}
              </AppText>
              {detail !== null && (
                <AppText variant="secondary" color="textMuted">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </ListSection>
  );
}
