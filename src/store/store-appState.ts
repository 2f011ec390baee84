import { observable } from '@legendapp/state';

/** iOS reports `inactive` for Control Center, a call banner and the app switcher. */
export type AppStateName = 'active' | 'inactive' | 'background';

/** Only `useAppStateTracking` writes it. It is never persisted. */
export const appState$ = observable<AppStateName>('active');
