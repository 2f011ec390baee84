import { useGuideRetry } from '~/data/actions.epg';
import type { Playlist } from '~/db/user/playlists';
import { describeGuideFailure } from '~/i18n/describeGuideFailure';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Spinner } from '../common/Spinner';

type Props = { playlist: Playlist; className?: string };

/** Renders nothing unless the last guide import of `playlist` failed. */
export function GuideFailureBanner({ playlist, className }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { isImporting, retryImport } = useGuideRetry(playlist);
  if (!playlist.epgError) return null;

  return (
    <Banner
      icon="calendar-outline"
      className={className}
      {...describeGuideFailure(translator, playlist.epgError)}>
      <AppPressable
        aria-label={t('epg.retryLabel')}
        aria-busy={isImporting}
        disabled={isImporting}
        hitSlop={2}
        onPress={retryImport}
        className="min-h-11 min-w-11 items-center justify-center">
        {isImporting ? (
          <Spinner color="primary" />
        ) : (
          <AppText variant="label" color="primary">
            {t('common.retry')}
          </AppText>
        )}
      </AppPressable>
    </Banner>
  );
}
