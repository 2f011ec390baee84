import { useTranslator } from '~/i18n/useTranslator';
import type { JobState } from '~/jobs/job';

import { ListSection } from '../common/ListSection';
import { StageRow, type StageStatus } from '../common/StageRow';
import { useAnnouncement } from '../common/useAnnouncement';

const STAGES = ['downloading', 'processing', 'done'] as const;

type Stage = (typeof STAGES)[number];

export function ImportStages({ state, isFile }: { state: JobState; isFile: boolean }) {
  const { t, formatByteCount } = useTranslator();
  const { stage: reportedStage = 'downloading', receivedBytes = 0 } = state.progress;
  const currentStage: Stage = state.status === 'succeeded' ? 'done' : reportedStage;
  const getTitle = (stage: Stage) =>
    t(isFile && stage === 'downloading' ? 'loading.readingFile' : `loading.${stage}`);
  useAnnouncement(getTitle(currentStage));

  function getStatus(stage: Stage): StageStatus {
    if (currentStage === 'done' || STAGES.indexOf(stage) < STAGES.indexOf(currentStage))
      return 'completed';
    if (stage !== currentStage) return 'pending';
    if (state.status === 'failed') return 'failed';
    return state.waitReason === null ? 'running' : 'paused';
  }

  function getDetail(stage: Stage): string | null {
    const status = getStatus(stage);
    if (status === 'failed' || status === 'paused') return t(`loading.${status}`);
    return stage === 'downloading' && receivedBytes > 0 ? formatByteCount(receivedBytes) : null;
  }

  return (
    <ListSection>
      {STAGES.map((stage) => (
        <StageRow
          key={stage}
          title={getTitle(stage)}
          status={getStatus(stage)}
          detail={getDetail(stage)}
        />
      ))}
    </ListSection>
  );
}
