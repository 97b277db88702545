import type { ReactNode } from 'react';

/** The dialog for the first request of a visible page. */
export function PagePrompts(): ReactNode {
    return null;
}
