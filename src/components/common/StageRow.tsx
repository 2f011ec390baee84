import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const STATUS_INDICATORS = {
  completed: <Icon name="checkmark-circle" size={24} color="primary" />,
  running: <Spinner />,
  paused: <Icon name="pause-circle" size={24} color="textMuted" />,
  failed: <Icon name="close-circle" size={24} color="danger" />,
  pending: <Icon name="ellipse-outline" size={24} color="textMuted" />,
};

export type StageStatus = keyof typeof STATUS_INDICATORS;

type Props = { title: string; status: StageStatus; detail: string | null };

/** One stage of a job, as a row of a `ListSection`. */
export function StageRow({ title, status, detail }: Props) {
  return (
    <View
      accessible
      role="summary"
      aria-busy={status === 'running'}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <View className="w-6 items-center">{STATUS_INDICATORS[status]}</View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="rowTitle" color={status === 'pending' ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {detail !== null && (
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
