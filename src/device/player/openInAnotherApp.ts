import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';

import { encodeUrl } from '~/utils/urls';

// In its own task, the other app returns no result, so the promise settles as soon as it opens.
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

export async function openInAnotherApp(uri: string): Promise<boolean> {
  const url = encodeUrl(uri);
  if (Platform.OS === 'ios') return (await Share.share({ url })).action === Share.sharedAction;
  // Without a type, the browser would open the URL.
  await startActivityAsync('android.intent.action.VIEW', {
    data: url,
    type: 'video/*',
    flags: FLAG_ACTIVITY_NEW_TASK,
  });
  return true;
}
