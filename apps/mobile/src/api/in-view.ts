import { createContext } from 'react';

/** False on a screen that another one covers. Its queries then rest, and catch up when it comes back. */
export const InView = createContext(true);
