import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';
import { getLocales } from 'expo-localization';

import type { Language } from '~/i18n/types';
import type { EngineName } from '~/services/player';
import type { ThemeMode } from '~/theme/palettes';

/** The PIN hash is in secure storage. */
export type Settings = {
  theme: ThemeMode;
  palette: number;
  language: Language;
  engine: EngineName;
  mergesVersions: boolean;
  allowsMeteredDownloads: boolean;
  parentalEnabled: boolean;
  activePlaylistId: string | null;
};

/** Selects as the system does for its own dialogs: the first preferred language that the app has. */
function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'tr' || code === 'en') ?? 'en';
}

export function getDefaultSettings(): Settings {
  return {
    theme: 'dark',
    palette: 0,
    language: getDeviceLanguage(),
    engine: 'native',
    mergesVersions: true,
    allowsMeteredDownloads: false,
    parentalEnabled: false,
    activePlaylistId: null,
  };
}

export const settingsStore$ = observable(getDefaultSettings());

// MMKV loads synchronously, so the first frame has the stored theme and language.
syncObservable(settingsStore$, { persist: { name: 'settings', plugin: ObservablePersistMMKV } });
