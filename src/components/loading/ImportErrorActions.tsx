import { router } from 'expo-router';

import { useSwitchToProviderApi } from '~/data/actions.editor';
import { usePlaylistSecrets } from '~/data/query.playlists';
import type { Playlist } from '~/db/user/playlists';
import { findApiLogin } from '~/db/user/playlistSecrets';
import { useTranslator } from '~/i18n/useTranslator';
import { SmallerLibraryError } from '~/importer/smallerLibrary';
import type { ImportChoices } from '~/jobs/job';
import type { ImportError, ImportErrorCode } from '~/utils/errors';

import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { getEditorHref } from '../navigation/hrefs';
import { useRequirePin } from '../parental/useRequirePin';

type Props = {
  playlist: Playlist;
  error: ImportError;
  onRetry: (choices?: ImportChoices) => void;
};

// Providers also refuse a link with status 200, and a web page or an empty list.
const REFUSAL_CODES: ImportErrorCode[] = ['refused', 'invalid-format', 'empty-playlist'];

export function ImportErrorActions({ playlist, error, onRetry }: Props) {
  const { t } = useTranslator();
  const openEditor = () => router.replace(getEditorHref(playlist.id));

  if (error.code === 'credentials-missing') {
    return (
      <PillButton icon="key-outline" label={t('playlists.enterDetails')} onPress={openEditor} />
    );
  }
  return (
    <>
      <PillButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {REFUSAL_CODES.includes(error.code) && (
        <ProviderApiOffer playlist={playlist} onSwitched={onRetry} />
      )}
      {error instanceof SmallerLibraryError ? (
        <PillButton
          variant="secondary"
          label={t('loading.acceptSmallerLibrary')}
          onPress={() => onRetry({ acceptedCounts: error.counts })}
        />
      ) : (
        <PillButton variant="secondary" label={t('editor.editTitle')} onPress={openEditor} />
      )}
    </>
  );
}

type ProviderApiOfferProps = { playlist: Playlist; onSwitched: () => void };

/** Renders nothing unless `playlist` is a `get.php` link, whose login the API also takes. */
function ProviderApiOffer({ playlist, onSwitched }: ProviderApiOfferProps) {
  const { t } = useTranslator();
  const secrets = usePlaylistSecrets(playlist.id).data;
  const login = secrets && findApiLogin(playlist, secrets);
  const { mutate: switchToApi, isPending, isError } = useSwitchToProviderApi(playlist.id);
  const requirePin = useRequirePin();

  async function acceptOffer(serverUrl: string): Promise<void> {
    if (await requirePin()) switchToApi(serverUrl, { onSuccess: () => onSwitched() });
  }

  if (playlist.type === 'api' || !login) return null;
  return (
    <>
      <PillButton
        variant="soft"
        label={t('loading.tryProviderApi')}
        isBusy={isPending}
        onPress={() => void acceptOffer(login.serverUrl)}
      />
      {isError && <InlineError message={t('editor.saveFailed')} />}
    </>
  );
}
