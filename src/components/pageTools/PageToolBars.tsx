import type { ReactNode } from 'react';

/** The find, reader and translation bars, above the address bar. */
export function PageToolBars(): ReactNode {
    return null;
}
