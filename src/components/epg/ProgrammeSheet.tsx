import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { useProgrammeDetails } from '~/data/query.epg';
import { useItem } from '~/data/query.items';
import { useClock } from '~/data/useClock';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { formatDay, formatTimeRange } from './formatGuideTime';
import { ProgrammeActions } from './ProgrammeActions';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { PickerSheet } from '../common/PickerSheet';
import { ReadError } from '../common/ReadError';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';

export function ProgrammeSheet({ channelId, startSec }: { channelId: string; startSec: number }) {
  const channelQuery = useItem('live', channelId);
  if (!channelQuery.data) return <ProgrammeFallback query={channelQuery} />;
  return <ProgrammeContent channel={channelQuery.data} startSec={startSec} />;
}

function ProgrammeContent({ channel, startSec }: { channel: LiveChannel; startSec: number }) {
  const translator = useTranslator();
  const { nowSec } = useClock();
  const query = useProgrammeDetails(channel, startSec);
  const programme = query.data;
  if (!programme) return <ProgrammeFallback query={query} />;

  const subtitle = joinCaption([
    formatTimeRange(translator, programme),
    formatDay(translator, startSec, nowSec),
  ]);
  return (
    <PickerSheet title={programme.title} subtitle={subtitle}>
      <ScrollBody>
        <View className="flex-row items-center gap-3">
          <ChannelLogo
            name={channel.name}
            logoUrl={channel.logoUrl}
            className="size-11 rounded-still"
          />
          <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
            {channel.name}
          </AppText>
        </View>
        <ProgrammeActions channel={channel} programme={programme} nowSec={nowSec} />
        <AppText color={programme.description ? 'text' : 'textMuted'}>
          {programme.description ?? translator.t('epg.noDescription')}
        </AppText>
      </ScrollBody>
    </PickerSheet>
  );
}

function ProgrammeFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslator();
  return (
    <PickerSheet title={t('epg.details')}>
      {query.isPending && <RowSkeleton />}
      {query.isError && (
        <ScrollingStatus>
          <ReadError onRetry={query.refetch} />
        </ScrollingStatus>
      )}
      {query.isSuccess && (
        <ScrollingStatus>
          <StatusMessage
            icon="calendar-outline"
            title={t('epg.programmeMissingTitle')}
            hint={t('epg.programmeMissingHint')}
          />
        </ScrollingStatus>
      )}
    </PickerSheet>
  );
}
