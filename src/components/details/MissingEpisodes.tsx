import { useNetworkState } from '~/data/useNetworkState';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { ImportError } from '~/utils/errors';

import { CatalogError } from '../catalog/CatalogError';
import { PillButton } from '../common/PillButton';
import { StatusMessage } from '../common/StatusMessage';

type Props = {
  /** Null when the provider lists no episodes. */
  error: Error | null;
  onRetry: () => void;
};

export function MissingEpisodes({ error, onRetry }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { isConnected } = useNetworkState();
  if (error && !(error instanceof ImportError))
    return <CatalogError error={error} onRetry={onRetry} />;
  if (!isConnected) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('details.episodesOfflineTitle')}
        hint={t('details.episodesOfflineHint')}
      />
    );
  }

  const retryButton = (
    <PillButton variant="soft" icon="refresh" label={t('common.retry')} onPress={onRetry} />
  );
  if (error) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('details.episodesErrorTitle')}
        hint={describeImportFailure(translator, error.failure).title}>
        {retryButton}
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="albums-outline"
      title={t('details.noEpisodesTitle')}
      hint={t('details.noEpisodesHint')}>
      {retryButton}
    </StatusMessage>
  );
}
