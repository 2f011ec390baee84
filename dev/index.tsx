/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws on the other platform. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web'
    ? require('./preview/PreviewApp').PreviewApp
    : require('./PhoneApp').PhoneApp
);
