import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AboutRow } from './AboutRow';
import { APP_VERSION } from './appVersion';
import { AppLogo } from '../common/AppLogo';
import { AppText } from '../common/AppText';
import { ListSection } from '../common/ListSection';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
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
      </ScrollBody>
    </Screen>
  );
}
