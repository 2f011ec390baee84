import { observable } from '@legendapp/state';

/** The y coordinate of the tab bar's top edge, which the system's tab bar does not report. */
export const tabBarTop$ = observable<number | null>(null);

/** The y coordinate of Live's video pane. An iPad's tab bar and the text size both move it. */
export const livePaneTop$ = observable(0);
