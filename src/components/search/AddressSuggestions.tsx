import type { ReactNode } from 'react';

interface AddressSuggestionsProps {
    query: string;
    onResultOpened: () => void;
}

/** The results that cover the page while the user types in the address bar. */
export function AddressSuggestions(_props: AddressSuggestionsProps): ReactNode {
    return null;
}
