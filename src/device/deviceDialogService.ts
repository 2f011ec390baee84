import { Alert, Appearance } from 'react-native';

import type { DialogService } from '~/services/dialogs';

export const deviceDialogService: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive = true }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) }
      );
    }),
  setSystemTheme: (theme) => Appearance.setColorScheme(theme),
};
