import type { PersonLookup } from '~/api/tmdbPeople';
import { useTmdbPerson } from '~/data/query.people';
import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';

import { NoTitles, PersonTitles } from './PersonTitles';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { GridSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';
import { useColumnCount } from '../common/useTextScaleLayout';

export function PersonScreen({ id, name }: PersonLookup) {
  const columnCount = useColumnCount();
  const { data: person, isPending, isError, refetch } = useTmdbPerson({ id, name });

  function renderBody() {
    if (person) return <PersonTitles person={person} />;
    if (isPending) return <GridSkeleton columnCount={columnCount} />;
    return (
      <ScrollingStatus>
        {isError ? <LoadFailure onRetry={() => void refetch()} /> : <NoTitles />}
      </ScrollingStatus>
    );
  }

  return (
    <Screen isFullWidth>
      <TitleBar title={person?.name ?? name} />
      {renderBody()}
    </Screen>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslator();
  const { isConnected } = useNetworkState();
  if (!isConnected) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('person.offlineTitle')}
        hint={t('person.offlineHint')}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('person.errorTitle')}
      hint={t('person.errorHint')}>
      <PillButton variant="soft" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}
