import type { ReactNode } from 'react';

/** Asks what to do with the logins of a Space that another device deleted. */
export function DeletedSpacePrompt(): ReactNode {
    return null;
}
