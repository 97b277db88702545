import type { ReactNode } from 'react';

/** The current Space's most used pages, on the new-tab page. */
export function MostUsedPages(): ReactNode {
    return null;
}
