import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

export type PlayerPreferences = {
  /** Null selects the stream's default audio track, and no subtitles. */
  languageNames: { audio: string | null; subtitle: string | null };
};

export function getDefaultPlayerPreferences(): PlayerPreferences {
  return { languageNames: { audio: null, subtitle: null } };
}

export const playerStore$ = observable(getDefaultPlayerPreferences());

syncObservable(playerStore$, { persist: { name: 'player', plugin: ObservablePersistMMKV } });
