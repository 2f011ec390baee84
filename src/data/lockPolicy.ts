import { createLockPolicy } from '~/parental/lockPolicy';
import { settingsStore$ } from '~/store/store-settings';

/** The app's one policy. React-free code receives it as an argument. */
export const lockPolicy = createLockPolicy(
  settingsStore$.parentalEnabled,
  settingsStore$.mergesVersions
);
