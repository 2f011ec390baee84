import { observable } from '@legendapp/state';
import { ObservablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

export type SortOrder = 'provider' | 'title' | 'year';

export function getDefaultSortOrders(): Record<'movie' | 'series', SortOrder> {
  return { movie: 'provider', series: 'provider' };
}

export const sortOrders$ = observable(getDefaultSortOrders());

syncObservable(sortOrders$, { persist: { name: 'sortOrders', plugin: ObservablePersistMMKV } });

/** Keyed by playlist id and kind. A tab shares it with its picker sheet. It is never persisted. */
export const selectedCategoryIds$ = observable<Record<string, string | null>>({});
