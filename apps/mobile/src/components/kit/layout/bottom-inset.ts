import { createContext } from 'react';

/** How much of a screen's foot the home bar covers: nothing where a tab bar stands below it. */
export const BottomInset = createContext(0);
