import { canUseProviderApi } from '~/api/xtreamAccount';
import { useSwitchToProviderApi } from '~/data/actions.editor';
import { usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';

type Props = { playlistId: string; onSwitched: () => void };

/** Renders nothing unless the playlist is a `get.php` link, whose login the API also takes. */
export function ProviderApiOffer({ playlistId, onSwitched }: Props) {
  const { t } = useTranslator();
  const secrets = usePlaylistSecrets(playlistId).data;
  const { mutate: switchToApi, isPending, isError } = useSwitchToProviderApi();

  if (!secrets || !canUseProviderApi(secrets)) return null;
  return (
    <>
      <PillButton
        variant="soft"
        label={t('loading.tryProviderApi')}
        isBusy={isPending}
        onPress={() => switchToApi(playlistId, { onSuccess: () => onSwitched() })}
      />
      {isError && <InlineError message={t('editor.saveFailed')} />}
    </>
  );
}
