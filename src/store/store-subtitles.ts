import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

import type { SubtitleLanguage } from '~/i18n/subtitleLanguages';

/** A `language` of null follows the interface language. */
export const subtitleStore$ = observable<{ language: SubtitleLanguage | null }>({ language: null });

syncObservable(subtitleStore$, { persist: { name: 'subtitles', plugin: ObservablePersistMMKV } });
