import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { useTheme } from '~/theme/ThemeProvider';

import welcomeArtwork from '../../../assets/welcome-artwork.webp';
import { AppLogo } from '../common/AppLogo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { getEditorHref } from '../navigation/hrefs';

const NOTES = [
  { icon: 'key-outline', textKey: 'welcome.bringLogin' },
  { icon: 'phone-portrait-outline', textKey: 'welcome.storedOnDevice' },
  { icon: 'information-circle-outline', textKey: 'welcome.noContent' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslator();
  const { background } = useTheme().colors;
  const transparentBackground = `${background}00`;

  return (
    <View className="flex-1 bg-background">
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View aria-hidden className="min-h-36 grow items-center justify-end">
          <Image source={welcomeArtwork} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[`${background}E6`, transparentBackground, transparentBackground, background]}
            locations={[0, 0.25, 0.6, 0.98]}
            style={StyleSheet.absoluteFill}
          />
          <AppLogo />
        </View>
        <View className="items-center gap-2 px-6 py-4">
          <AppText role="heading" variant="largeTitle" className="text-center">
            {t('welcome.title')}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {t('welcome.subtitle')}
          </AppText>
          <View className="my-3 max-w-full gap-4">
            {NOTES.map(({ icon, textKey }) => (
              <View key={textKey} className="flex-row items-center gap-3">
                <Icon name={icon} color="primary" />
                <AppText variant="secondary" className="shrink">
                  {t(textKey)}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <ScreenFooter>
        <PillButton
          icon="add"
          label={t('playlists.add')}
          onPress={() => router.navigate(getEditorHref())}
        />
      </ScreenFooter>
    </View>
  );
}
