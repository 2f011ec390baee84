import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Movie, Series } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { ThemeProvider, useTheme } from '~/theme/ThemeProvider';

import { useFavoriteToggle } from '../catalog/useFavoriteToggle';
import { AppText } from '../common/AppText';
import { useSidePadding } from '../common/breakpoints';
import { IconButton } from '../common/IconButton';
import { goBack } from '../navigation/goBack';

type Props = { item: Movie | Series; hasBackdrop: boolean; isScrolled: boolean };

export const TOP_BAR_HEIGHT = 60;

/** Overlays the backdrop. With `isScrolled`, it has a background and displays the title. */
export function DetailTopBar({ item, hasBackdrop, isScrolled }: Props) {
  const { t } = useTranslator();
  const { mode, palette, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  const { isFavorite, actionLabel, toggleFavorite } = useFavoriteToggle(describeItem(item));
  const isOverArtwork = hasBackdrop && !isScrolled;
  const buttonBackground = isOverArtwork ? 'scrim' : 'surface';

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: top, ...sidePadding }}>
      <Stack.Screen
        options={{ statusBarStyle: isOverArtwork || mode === 'dark' ? 'light' : 'dark' }}
      />
      {!isOverArtwork && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        />
      )}
      <ThemeProvider mode={isOverArtwork ? 'dark' : mode} palette={palette}>
        <View className="flex-row items-center gap-2 px-4" style={{ height: TOP_BAR_HEIGHT }}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            background={buttonBackground}
            onPress={goBack}
          />
          <View className="flex-1">
            {isScrolled && (
              <AppText
                variant="headline"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="text-center">
                {item.title}
              </AppText>
            )}
          </View>
          <IconButton
            icon={isFavorite ? 'heart' : 'heart-outline'}
            label={actionLabel}
            color={isFavorite ? 'primary' : 'text'}
            background={buttonBackground}
            onPress={toggleFavorite}
          />
        </View>
      </ThemeProvider>
    </View>
  );
}
