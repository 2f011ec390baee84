import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" />
      <AppText role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

export function InlineNote({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
