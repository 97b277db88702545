import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraftState } from '../../hooks/browser/useAddressDraft';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openUrl, searchWeb, type OpenTarget } from '../../store/browsing/openAddress';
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

    const openResult = useCallback(
        (thunk: AppThunk<unknown>): void => {
            dispatch(thunk);
            onResultOpened();
        },
        [dispatch, onResultOpened],
    );

    return (
        <View style={styles.column}>
            <View style={styles.suggestions}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={styles.sections}>
                    <SuggestionSections scope={scope} text={text} target={target} onOpenResult={openResult} />
                    {text !== '' && hasOtherSpaces && !scope.isPrivate && (
                        <OtherSpaceSearch text={text} onOpenResult={openResult} />
                    )}
                </ScrollView>
                <NoticeBar />
            </View>
            {text !== '' && (
                <View style={styles.searchRows}>
                    <SearchRows
                        text={text}
                        engineName={engineName}
                        completion={draftState.completion}
                        onOpenUrl={url => openResult(openUrl(url, target))}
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
