import { observable } from '@legendapp/state';

/** The y coordinate of the tab bar's top edge, which the system's tab bar does not report. */
export const tabBarTop$ = observable<number | null>(null);
