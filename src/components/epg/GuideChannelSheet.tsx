import { useItem } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { GuideChannelPicker } from './GuideChannelPicker';
import { InlineNote } from '../common/InlineMessage';
import { PickerSheet } from '../common/PickerSheet';
import { ReadError } from '../common/ReadError';
import { ScrollBody } from '../common/ScrollBody';
import { RowSkeleton } from '../common/Skeleton';
import { goBack } from '../navigation/goBack';

export function GuideChannelSheet({ channelId }: { channelId: string }) {
  const { t } = useTranslator();
  const { data: channel, status, refetch } = useItem('live', channelId);
  return (
    <PickerSheet
      title={t('epg.chooseChannel')}
      subtitle={channel ? t('epg.chooseChannelHint', { name: channel.name }) : undefined}>
      <ScrollBody>
        {status === 'pending' && <RowSkeleton />}
        {status === 'error' && <ReadError onRetry={refetch} />}
        {channel === null && <InlineNote icon="tv-outline" message={t('epg.channelMissing')} />}
        {channel && <GuideChannelPicker channel={channel} onSaved={goBack} />}
      </ScrollBody>
    </PickerSheet>
  );
}
