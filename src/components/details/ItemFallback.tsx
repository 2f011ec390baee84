import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslator } from '~/i18n/useTranslator';

import { CatalogError } from '../catalog/CatalogError';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { DetailSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

/** The screen of an item whose `query` is pending, has failed or has found nothing. */
export function ItemFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslator();
  return (
    <Screen>
      <TitleBar />
      {query.isPending && <DetailSkeleton />}
      {query.isError && (
        <ScrollingStatus>
          <CatalogError error={query.error} onRetry={query.refetch} />
        </ScrollingStatus>
      )}
      {query.isSuccess && (
        <ScrollingStatus>
          <StatusMessage
            icon="help-circle-outline"
            title={t('common.unavailableTitle')}
            hint={t('common.unavailableHint')}
          />
        </ScrollingStatus>
      )}
    </Screen>
  );
}
