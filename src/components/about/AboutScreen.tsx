import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { APP_VERSION } from './appVersion';
import { CopyDiagnosticsButton } from './CopyDiagnosticsButton';
import { AppLogo } from '../common/AppLogo';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ListSection } from '../common/ListSection';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { showToast } from '../common/showToast';
import { TitleBar } from '../common/TitleBar';

export function AboutScreen() {
  const { t } = useTranslator();
  return (
    <Screen>
      <TitleBar title={t('about.title')} />
      <ScrollBody>
        <View className="items-center gap-1 px-4 pb-2">
          <AppLogo />
          <AppText variant="title" className="mt-2">
            Seyir
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('about.version', { version: APP_VERSION })}
          </AppText>
          <AppText color="textMuted" className="mt-2 text-center">
            {t('about.summary')}
          </AppText>
        </View>

        <ListSection title={t('about.dataHeading')}>
          <AboutRow
            icon="eye-off-outline"
            title={t('about.nothingToUs')}
            text={t('about.noAnalytics')}
          />
          <AboutRow
            icon="server-outline"
            title={t('about.provider')}
            text={t('about.providerData')}
          />
          <AboutRow icon="film-outline" title="TMDB" text={t('about.tmdbData')} />
          <AboutRow
            icon="chatbox-ellipses-outline"
            title="OpenSubtitles"
            text={t('about.subtitleData')}
          />
          <AboutRow icon="play-circle-outline" title="YouTube" text={t('about.trailerData')} />
        </ListSection>
        <AppText variant="caption" color="textMuted" className="-mt-2 px-4">
          {t('about.ipAddressNote')}
        </AppText>

        <ListSection title={t('about.creditsHeading')}>
          <AboutRow
            icon="film-outline"
            title="The Movie Database (TMDB)"
            text={t('about.tmdbNotice')}
            url="https://www.themoviedb.org"
          />
          <AboutRow
            icon="code-slash-outline"
            title="libVLC"
            text={t('about.vlcNotice')}
            url="https://code.videolan.org/videolan/vlc"
          />
          <AboutRow
            icon="document-text-outline"
            title="GNU LGPL 2.1"
            text={t('about.vlcLicense')}
            url="https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html"
          />
        </ListSection>

        <CopyDiagnosticsButton />
        <AppText variant="caption" color="textMuted" className="-mt-2 px-4">
          {t('about.diagnosticsNote')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

type AboutRowProps = {
  icon: IconName;
  title: string;
  text: string;
  /** Makes the row a link. */
  url?: string;
};

const ROW_CLASSES = 'flex-row gap-3 px-4 py-3';

function AboutRow({ icon, title, text, url }: AboutRowProps) {
  const { t } = useTranslator();
  const content = (
    <>
      <Icon name={icon} size={24} color="primary" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="rowTitle" className="shrink">
            {title}
          </AppText>
          {url !== undefined && <Icon name="open-outline" size={18} color="textMuted" />}
        </View>
        <AppText variant="secondary" color="textMuted">
          {text}
        </AppText>
      </View>
    </>
  );

  function reportLinkFailure(error: unknown): void {
    logError('openLink', error);
    showToast(t('about.linkFailed'));
  }

  if (!url) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role="link"
      onPress={() => openBrowserAsync(url).catch(reportLinkFailure)}
      className={ROW_CLASSES}>
      {content}
    </AppPressable>
  );
}
