import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

type PlayerPreferences = {
  /** Null selects the stream's default audio track, and no subtitles. */
  languageNames: { audio: string | null; subtitle: string | null };
  /** The last chosen tracks with their labels, such as `Türkçe · Forced`. */
  trackNames: { audio: string | null; subtitle: string | null };
  subtitleScalePercent: number;
  /** The viewer has accepted that another app receives the password in a stream's URL. */
  allowsOtherApps: boolean;
};

export function getDefaultPlayerPreferences(): PlayerPreferences {
  return {
    languageNames: { audio: null, subtitle: null },
    trackNames: { audio: null, subtitle: null },
    subtitleScalePercent: 100,
    allowsOtherApps: false,
  };
}

export const playerStore$ = observable(getDefaultPlayerPreferences());

syncObservable(playerStore$, { persist: { name: 'player', plugin: ObservablePersistMMKV } });
