import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootState } from '../../store/core/types';
import { selectPage } from '../../store/pages/pageSelectors';
import { ProgressMeter } from '../ProgressMeter';

interface LoadProgressProps {
    pageId: string | undefined;
}

/** Shows that a load has started before the engine reports any progress. */
const MIN_SHOWN_PROGRESS = 0.08;

function selectLoadProgress(state: RootState, pageId: string | undefined): number | null {
    const page = selectPage(state, pageId);
    return page?.isLoading ? Math.max(state.pages.progressByPageId[page.id] ?? 0, MIN_SHOWN_PROGRESS) : null;
}

/** A line along the top of its parent. Nothing else renders when load progress changes. */
export function LoadProgress({ pageId }: LoadProgressProps): ReactNode {
    const progress = useAppSelector(state => selectLoadProgress(state, pageId));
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
