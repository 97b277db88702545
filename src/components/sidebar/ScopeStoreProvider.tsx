import { useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useAppStore } from '../../hooks/storeHooks';
import type { AppStore } from '../../store/core/types';
import { selectCurrentScopeKey } from '../../store/spaces/spaceSelectors';

interface ScopeStoreProviderProps {
    children: ReactNode;
}

function createScopeStore(store: AppStore): AppStore {
    let scopeState = store.getState();
    const scopeKey = selectCurrentScopeKey(scopeState);
    return {
        ...store,
        getState() {
            if (selectCurrentScopeKey(store.getState()) === scopeKey) {
                scopeState = store.getState();
            }
            return scopeState;
        },
    };
}

/**
 * Binds `children` to the Space, or to Private Browsing, that is current when they mount. While another is current they
 * keep the last state that they read, and so do not render.
 */
export function ScopeStoreProvider({ children }: ScopeStoreProviderProps): ReactNode {
    const store = useAppStore();
    const [scopeStore] = useState(() => createScopeStore(store));
    return <StoreProvider store={scopeStore}>{children}</StoreProvider>;
}
