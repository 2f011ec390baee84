import { CatalogMissingError } from '~/db/storage';
import { useTranslator } from '~/i18n/useTranslator';

import { MissingCatalog } from './MissingCatalog';
import { RefreshPlaylistButton } from './RefreshPlaylistButton';
import { PillButton } from '../common/PillButton';
import { StatusMessage } from '../common/StatusMessage';

/** The error state of a catalog query. A refresh replaces a missing or damaged catalog. */
export function CatalogError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslator();
  if (error instanceof CatalogMissingError) return <MissingCatalog />;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.readErrorTitle')}
      hint={t('common.readErrorHint')}>
      <PillButton label={t('common.retry')} onPress={onRetry} />
      <RefreshPlaylistButton />
    </StatusMessage>
  );
}
