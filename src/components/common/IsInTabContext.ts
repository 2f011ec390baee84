import { createContext } from 'react';

export const IsInTabContext = createContext(false);
