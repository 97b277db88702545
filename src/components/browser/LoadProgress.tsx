import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import type { RootState } from '../../store/types';
import { ProgressMeter } from '../ProgressMeter';

/** Shows that a load has started before the engine reports any progress. */
const MIN_SHOWN_PROGRESS = 0.08;

function selectLoadProgress(state: RootState): number | null {
    const page = selectCurrentPage(state);
    return page?.isLoading ? Math.max(state.pages.progressByPageId[page.id] ?? 0, MIN_SHOWN_PROGRESS) : null;
}

/** The line along the top of the bottom bar. Nothing else renders when load progress changes. */
export function LoadProgress(): ReactNode {
    const progress = useAppSelector(selectLoadProgress);
    return (
        progress !== null && (
            <View style={styles.line}>
                <ProgressMeter label="Loading page" progress={progress} height={3} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    line: { position: 'absolute', top: 0, left: 0, right: 0 },
});
