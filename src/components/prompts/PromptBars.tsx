import type { ReactNode } from 'react';

/** The blocked pop-up and running download bars, above the address bar. */
export function PromptBars(): ReactNode {
    return null;
}
