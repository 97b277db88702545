import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openUrl, searchWeb, type OpenTarget } from '../../store/browsing/openAddress';
import { showTab } from '../../store/browsing/tabThunks';
import type { AppThunk } from '../../store/core/types';
import { selectTargetSearchEngine } from '../../store/searchEngines/searchEngineSelectors';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { NoticeBar } from '../NoticeBar';
import { SearchRows } from './SearchRows';
import { SuggestionSections } from './SuggestionSections';

export interface SearchResultsProps {
    query: string;
    target: OpenTarget;
    onResultOpened: () => void;
}

/** The current Space's suggestions, above a search row that stays beside the keyboard while they scroll. */
export function SearchResults({ query, target, onResultOpened }: SearchResultsProps): ReactNode {
    const dispatch = useAppDispatch();
    const scope = useAppSelector(selectCurrentScope);
    const engineName = useAppSelector(state => selectTargetSearchEngine(state, target).name);
    const text = query.trim();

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
                </ScrollView>
                <NoticeBar />
            </View>
            {text !== '' && (
                <View style={styles.searchRows}>
                    <SearchRows
                        {...sharedProps}
                        engineName={engineName}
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
