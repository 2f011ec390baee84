import { useTranslator } from '~/i18n/useTranslator';
import { SIGNED_IN_DAILY_LIMIT, type SubtitleQuota } from '~/subtitles/quota';

import { SubtitleNotice } from './SubtitleNotice';
import { PillButton } from '../../common/PillButton';

type Props = { quota: SubtitleQuota; onSignInPress: () => void };

export function SubtitleLimitNotice({ quota: { signedIn, serviceResetAt }, onSignInPress }: Props) {
  const { t, formatDate } = useTranslator();
  const resetText = serviceResetAt
    ? t('subtitles.resetAtTime', { time: formatDate(serviceResetAt, 'HH:mm') })
    : t('subtitles.resetAtMidnight');
  const signInOffer = t('subtitles.signInOffer', { limit: SIGNED_IN_DAILY_LIMIT });

  return (
    <SubtitleNotice
      icon="hourglass-outline"
      tone="warning"
      title={t('subtitles.limitTitle')}
      hint={signedIn ? resetText : `${resetText} ${signInOffer}`}>
      <PillButton
        variant="secondary"
        icon="download-outline"
        label={t('subtitles.download')}
        isDisabled
        onPress={() => undefined}
      />
      {!signedIn && <PillButton label={t('subtitles.signIn')} onPress={onSignInPress} />}
    </SubtitleNotice>
  );
}
