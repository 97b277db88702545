import type { ReactNode } from 'react';

/** The offers to save and to fill a login, above the address bar. */
export function LoginBars(): ReactNode {
    return null;
}
