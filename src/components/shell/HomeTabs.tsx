import { NativeTabs } from 'expo-router/native-tabs';

import { useTranslator } from '~/i18n/useTranslator';
import { useTheme } from '~/theme/ThemeProvider';
import { TEXT_STYLES } from '~/theme/typography';

const TABS = [
  {
    name: 'index',
    labelKey: 'common.live',
    sf: { default: 'tv', selected: 'tv.fill' },
    md: 'live_tv',
  },
  {
    name: 'movies',
    labelKey: 'common.movie',
    sf: { default: 'film', selected: 'film.fill' },
    md: 'movie',
  },
  {
    name: 'series',
    labelKey: 'common.series',
    sf: { default: 'rectangle.stack', selected: 'rectangle.stack.fill' },
    md: 'video_library',
  },
  {
    name: 'favorites',
    labelKey: 'common.favorites',
    sf: { default: 'heart', selected: 'heart.fill' },
    md: 'favorite',
  },
  {
    name: 'settings',
    labelKey: 'common.settings',
    sf: { default: 'gearshape', selected: 'gearshape.fill' },
    md: 'settings',
  },
] as const;

export function HomeTabs() {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.badge;
  return (
    <NativeTabs
      tintColor={colors.primary}
      backgroundColor={colors.surface}
      indicatorColor={colors.primarySoft}
      iconColor={{ default: colors.textMuted, selected: colors.primary }}
      labelStyle={{
        default: { fontFamily, fontSize, color: colors.textMuted },
        selected: { fontFamily, fontSize, color: colors.primary },
      }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge>
      {TABS.map(({ name, labelKey, sf, md }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
          <NativeTabs.Trigger.Label>{t(labelKey)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
