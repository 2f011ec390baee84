import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';

export function AppLogo() {
  return (
    <View aria-hidden className="size-[76px] overflow-hidden rounded-card border border-border">
      <Image source={appIcon} style={StyleSheet.absoluteFill} />
    </View>
  );
}
