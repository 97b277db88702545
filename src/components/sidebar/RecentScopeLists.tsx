import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext } from '../../context/PaletteContext';
import { useSidebarPalette } from '../../hooks/sidebar/useSidebarPalette';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentScopeKey } from '../../store/spaces/spaceSelectors';
import { ScopeStoreProvider } from './ScopeStoreProvider';
import { SidebarList } from './SidebarList';

const MAX_HIDDEN_LIST_COUNT = 5;

function ScopeListView(): ReactNode {
    return (
        <PaletteContext value={useSidebarPalette()}>
            <SidebarList />
        </PaletteContext>
    );
}

const ScopeList = memo(ScopeListView);

/** The current scope's list. Those of the Spaces shown before it stay mounted, with their rows and scroll position. */
export function RecentScopeLists(): ReactNode {
    const currentKey = useAppSelector(selectCurrentScopeKey);
    const spaces = useAppSelector(state => state.records.spaces);
    const [mountedKeys, setMountedKeys] = useState([currentKey]);
    // The list of Private Browsing or of a deleted Space is not kept.
    const scopeKeys = mountedKeys.filter(key => key === currentKey || spaces.has(key));
    if (!scopeKeys.includes(currentKey)) {
        setMountedKeys([...scopeKeys.slice(-MAX_HIDDEN_LIST_COUNT), currentKey]);
    }
    return scopeKeys.map(key => (
        <View
            key={key}
            collapsable={false}
            aria-hidden={key !== currentKey}
            style={[StyleSheet.absoluteFill, key !== currentKey && styles.hidden]}>
            <ScopeStoreProvider>
                <ScopeList />
            </ScopeStoreProvider>
        </View>
    ));
}

const styles = StyleSheet.create({
    // `display: 'none'` would destroy the native views on iOS.
    hidden: { opacity: 0, pointerEvents: 'none' },
});
