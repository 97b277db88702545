import { createContext } from 'react';

/** The largest factor by which the system's text size scales the `AppText` in a subtree. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
