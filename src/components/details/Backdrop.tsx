import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '~/theme/ThemeProvider';

import { Artwork } from '../common/Artwork';

type Props = { backdropUrl: string | null; posterUrl: string | null };

const HEIGHT_BELOW_STATUS_BAR = 210;
const POSTER_BLUR_RADIUS = 40;
const STATUS_BAR_SCRIM_COLORS = ['#00000099', '#00000000'] as const;

/** Fills the top of its parent. The blurred poster is displayed until `backdropUrl` has loaded. */
export function Backdrop({ backdropUrl, posterUrl }: Props) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" style={{ height: top + HEIGHT_BELOW_STATUS_BAR }}>
      <Artwork url={posterUrl} blurRadius={POSTER_BLUR_RADIUS} className="size-full">
        <View className="size-full bg-primary opacity-30" />
      </Artwork>
      <Artwork url={backdropUrl} className="absolute inset-0 !bg-transparent" />
      <LinearGradient
        colors={STATUS_BAR_SCRIM_COLORS}
        locations={[0, 0.35]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        // On iOS, a gradient from `transparent` passes through gray.
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.6, 0.96]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
