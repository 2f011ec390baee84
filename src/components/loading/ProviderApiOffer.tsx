import { canUseProviderApi } from '~/api/xtreamAccount';
import { useSwitchToProviderApi } from '~/data/actions.editor';
import { usePlaylistSecrets } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';

import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { useRequirePin } from '../parental/useRequirePin';

type Props = { playlistId: string; onSwitched: () => void };

/** Renders nothing unless the playlist is a `get.php` link, whose login the API also takes. */
export function ProviderApiOffer({ playlistId, onSwitched }: Props) {
  const { t } = useTranslator();
  const secrets = usePlaylistSecrets(playlistId).data;
  const { mutate: switchToApi, isPending, isError } = useSwitchToProviderApi();
  const requirePin = useRequirePin();

  async function acceptOffer(): Promise<void> {
    if (await requirePin()) switchToApi(playlistId, { onSuccess: () => onSwitched() });
  }

  if (!secrets || !canUseProviderApi(secrets)) return null;
  return (
    <>
      <PillButton
        variant="soft"
        label={t('loading.tryProviderApi')}
        isBusy={isPending}
        onPress={() => void acceptOffer()}
      />
      {isError && <InlineError message={t('editor.saveFailed')} />}
    </>
  );
}
