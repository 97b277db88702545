import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchResults } from '../components/search/SearchResults';
import { SearchField } from '../components/SearchField';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { submitAddressInput } from '../store/browsing/openAddress';
import { selectCurrentScope, selectScopeName } from '../store/spaces/spaceSelectors';
import { sidebarClosed } from '../store/ui/browserSlice';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';

/** Switches to a tab, or opens a page or a search in a new one. */
export function NewTabSearchScreen({ navigation }: ScreenProps<'NewTabSearch'>): ReactNode {
    const dispatch = useAppDispatch();
    const scope = useAppSelector(selectCurrentScope);
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const [query, setQuery] = useState('');

    const showBrowser = (): void => {
        dispatch(sidebarClosed());
        navigation.popToTop();
    };
    const submitQuery = (): void => {
        if (query.trim() !== '') {
            dispatch(submitAddressInput(query, 'newTab'));
            showBrowser();
        }
    };

    return (
        <ScreenFrame
            title="New Tab"
            subtitle={scopeName}
            showsNotices={false}
            trailing={
                <View style={styles.spaceIcon}>
                    <SpaceIcon {...scope} size={32} />
                </View>
            }>
            <SearchField
                label="Search or enter address"
                value={query}
                autoFocus
                inputMode="search"
                enterKeyHint="go"
                disableFullscreenUI
                onChangeText={setQuery}
                onSubmitEditing={submitQuery}
            />
            <SearchResults query={query} target="newTab" onResultOpened={showBrowser} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    spaceIcon: { paddingHorizontal: SPACING.md },
});
