import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

export const SORT_ORDERS = ['provider', 'added', 'rating', 'title', 'year'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export function getDefaultSortOrders(): Record<'movie' | 'series', SortOrder> {
  return { movie: 'provider', series: 'provider' };
}

export const sortOrders$ = observable(getDefaultSortOrders());

syncObservable(sortOrders$, { persist: { name: 'sortOrders', plugin: ObservablePersistMMKV } });

/** The filter Unwatched only. */
export const hidesWatched$ = observable({ movie: false, series: false });

syncObservable(hidesWatched$, { persist: { name: 'hidesWatched', plugin: ObservablePersistMMKV } });

/** A refresh can change a category's id and name, so its key is stored too. */
export type SelectedCategory = {
  id: string;
  name: string | null;
  baseKey: string;
  code: string | null;
};

/** Keyed by playlist id and kind. A tab shares it with its picker sheet. */
export const selectedCategories$ = observable<Record<string, SelectedCategory | null>>({});

syncObservable(selectedCategories$, {
  persist: { name: 'selectedCategories', plugin: ObservablePersistMMKV },
});

/** By playlist id, the chip of Favorites, a named list or Recent that Live has selected. */
export const selectedOwnListIds$ = observable<Record<string, string | null>>({});

syncObservable(selectedOwnListIds$, {
  persist: { name: 'selectedOwnListIds', plugin: ObservablePersistMMKV },
});

/** By playlist id, the named list that the Favorites tab displays. It is never persisted. */
export const selectedNamedListIds$ = observable<Record<string, number | null>>({});

export function deleteSelectedCategories(playlistId: string): void {
  selectedCategories$.set((selections) =>
    Object.fromEntries(
      Object.entries(selections).filter(([key]) => !key.startsWith(`${playlistId}:`))
    )
  );
  selectedOwnListIds$.assign({ [playlistId]: null });
}
