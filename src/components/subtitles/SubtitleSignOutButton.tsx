import { useSubtitleSignOut } from '~/data/actions.subtitles';
import { useTranslator } from '~/i18n/useTranslator';

import { describeSubtitleError } from './describeSubtitleError';
import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';

export function SubtitleSignOutButton() {
  const { t } = useTranslator();
  const { mutate: signOut, isPending, error } = useSubtitleSignOut();
  return (
    <>
      {error && <InlineError message={describeSubtitleError(t, error)} />}
      <PillButton
        variant="secondary"
        icon="log-out-outline"
        label={t('subtitles.signOut')}
        isBusy={isPending}
        onPress={signOut}
      />
    </>
  );
}
