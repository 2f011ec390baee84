import { getTotalItemCount } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { SmallerLibraryError } from '~/importer/smallerLibrary';
import type { ImportError } from '~/utils/errors';

import { StatusMessage } from '../common/StatusMessage';

type Props = { playlist: Playlist; error: ImportError };

export function ImportErrorMessage({ playlist, error }: Props) {
  const translator = useTranslator();
  const { title, hint } = describeImportFailure(translator, error.failure);
  const { t, formatNumber } = translator;

  function describeLoss({ counts, emptiedKind }: SmallerLibraryError): string {
    if (emptiedKind) return t('loading.missingKindHint', { tab: t(`common.${emptiedKind}`) });
    if (playlist.itemCount <= getTotalItemCount(counts))
      return t('loading.cutHint', { count: getTotalItemCount(counts) });
    return t('loading.smallerLibraryHint', {
      count: getTotalItemCount(counts),
      previousCount: formatNumber(playlist.itemCount),
    });
  }

  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      hint={error instanceof SmallerLibraryError ? describeLoss(error) : hint}
    />
  );
}
