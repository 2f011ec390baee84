import { createContext } from 'react';

/** The height that the mini player covers above the tab bar or the bottom safe-area inset. */
export const MiniPlayerInsetContext = createContext(0);
