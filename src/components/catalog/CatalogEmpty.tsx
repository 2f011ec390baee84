import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';

import { StatusMessage } from '../common/StatusMessage';
import { RefreshPlaylistButton } from '../playlists/RefreshPlaylistButton';

const ICONS = { live: 'tv-outline', movie: 'film-outline', series: 'albums-outline' } as const;

export function CatalogEmpty({ kind }: { kind: ContentKind }) {
  const { t } = useTranslator();
  return (
    <StatusMessage
      icon={ICONS[kind]}
      title={t(`catalog.empty-${kind}`)}
      hint={t('catalog.emptyHint')}>
      <RefreshPlaylistButton />
    </StatusMessage>
  );
}
