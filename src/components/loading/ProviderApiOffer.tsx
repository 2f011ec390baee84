import { useSwitchToProviderApi } from '~/data/actions.editor';
import { usePlaylistSecrets } from '~/data/query.playlists';
import type { Playlist } from '~/db/user/playlists';
import { findApiLogin } from '~/db/user/playlistSecrets';
import { useTranslator } from '~/i18n/useTranslator';

import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { useRequirePin } from '../parental/useRequirePin';

type Props = { playlist: Playlist; onSwitched: () => void };

/** Renders nothing unless `playlist` is a `get.php` link, whose login the API also takes. */
export function ProviderApiOffer({ playlist, onSwitched }: Props) {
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
