import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../components/ScreenFrame';
import { InlineCompletion } from '../components/search/InlineCompletion';
import { SearchResults } from '../components/search/SearchResults';
import { SearchField } from '../components/SearchField';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { submitDraft, useAddressDraft, useDraftState } from '../hooks/browser/useAddressDraft';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectCurrentScope, selectScopeName } from '../store/spaces/spaceSelectors';
import { sidebarClosed } from '../store/ui/browserSlice';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';
import { MAX_FIELD_LENGTH } from '../utils/addressDraft';

/** Switches to a tab, or opens a page or a search in a new one. */
export function NewTabSearchScreen({ navigation }: ScreenProps<'NewTabSearch'>): ReactNode {
    const dispatch = useAppDispatch();
    const scope = useAppSelector(selectCurrentScope);
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const draft = useAddressDraft();
    const draftState = useDraftState(draft);

    const showBrowser = (): void => {
        dispatch(sidebarClosed());
        navigation.popToTop();
    };
    const submitQuery = (): void => {
        if (draftState.text.trim() !== '') {
            dispatch(submitDraft(draft, 'newTab'));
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
                value={draftState.text}
                maxLength={MAX_FIELD_LENGTH}
                overlay={<InlineCompletion state={draftState} inset={SPACING.sm} onAccept={draft.changeText} />}
                autoFocus
                inputMode="search"
                enterKeyHint="go"
                disableFullscreenUI
                onChangeText={draft.changeText}
                onClear={draft.clearText}
                onSubmitEditing={submitQuery}
            />
            <SearchResults draft={draft} target="newTab" onResultOpened={showBrowser} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    spaceIcon: { paddingHorizontal: SPACING.md },
});
