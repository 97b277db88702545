import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraftState } from '../../hooks/browser/useAddressDraft';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openUrl, searchWeb, type OpenTarget } from '../../store/browsing/openAddress';
import { showTab } from '../../store/browsing/tabThunks';
import type { AppThunk } from '../../store/core/types';
import { selectTargetSearchEngine } from '../../store/searchEngines/searchEngineSelectors';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import type { AddressDraft } from '../../utils/addressDraft';
import { NoticeBar } from '../NoticeBar';
import { OtherSpaceSearch } from './OtherSpaceSearch';
import { SearchRows } from './SearchRows';
import { SuggestionSections } from './SuggestionSections';

export interface SearchResultsProps {
    draft: AddressDraft;
    target: OpenTarget;
    onResultOpened: () => void;
}

/** The current Space's suggestions, above a search row that stays beside the keyboard while they scroll. */
export function SearchResults({ draft, target, onResultOpened }: SearchResultsProps): ReactNode {
    const dispatch = useAppDispatch();
    const scope = useAppSelector(selectCurrentScope);
    const engineName = useAppSelector(state => selectTargetSearchEngine(state, target).name);
    const hasOtherSpaces = useAppSelector(state => state.records.spaces.size > 1);
    const draftState = useDraftState(draft);
    const text = draftState.isTyped ? draftState.text.trim() : '';

    const openResult = (thunk: AppThunk<unknown>): void => {
        dispatch(thunk);
        onResultOpened();
    };
    const sharedProps = { text, onOpenUrl: (url: string) => openResult(openUrl(url, target)) };

    return (
        <View style={styles.column}>
            <View style={styles.suggestions}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={styles.sections}>
                    <SuggestionSections
                        {...sharedProps}
                        scope={scope}
                        onShowTab={tabId => openResult(showTab(tabId))}
                    />
                    {text !== '' && hasOtherSpaces && !scope.isPrivate && (
                        <OtherSpaceSearch text={text} onOpenResult={openResult} />
                    )}
                </ScrollView>
                <NoticeBar />
            </View>
            {text !== '' && (
                <View style={styles.searchRows}>
                    <SearchRows
                        {...sharedProps}
                        engineName={engineName}
                        completion={draftState.completion}
                        onSearch={() => openResult(searchWeb(text, target))}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    suggestions: { flex: 1 },
    sections: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    searchRows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
