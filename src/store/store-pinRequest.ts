import { observable } from '@legendapp/state';

type PinRequest = { categoryName?: string; isOpen: boolean; isAccepted: boolean };

/** The latest request of `useRequirePin`, which the PIN modal answers. */
export const pinRequest$ = observable<PinRequest>({ isOpen: false, isAccepted: false });
