import { observable } from '@legendapp/state';

/** The last file that another app passed. It is no route parameter, so a link cannot name a file. */
export const incomingFile$ = observable<{ uri: string; requestId: string } | null>(null);
