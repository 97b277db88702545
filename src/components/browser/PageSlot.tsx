import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { reloadPage } from '../../store/pages/pageNavigation';
import { selectIsPageVisible, selectPage } from '../../store/pages/pageSelectors';
import { PageFailureView } from './PageFailureView';

interface PageSlotProps {
    pageId: string;
}

function PageSlotView({ pageId }: PageSlotProps): ReactNode {
    const dispatch = useAppDispatch();
    const { PageView } = useServices().webEngine;
    const isVisible = useAppSelector(state => selectIsPageVisible(state, pageId));
    const isCreated = useAppSelector(state => selectPage(state, pageId)?.isCreated);
    const viewGeneration = useAppSelector(state => selectPage(state, pageId)?.viewGeneration);
    const failure = useAppSelector(state => selectPage(state, pageId)?.failure);

    // `collapsable={false}` keeps each native parent fixed; flattening one would move, and so destroy, the web view.
    return (
        <View
            collapsable={false}
            aria-hidden={!isVisible}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
            <View collapsable={false} aria-hidden={Boolean(failure)} style={StyleSheet.absoluteFill}>
                {isCreated && <PageView key={viewGeneration} pageId={pageId} />}
            </View>
            {failure && <PageFailureView failure={failure} onRetry={() => dispatch(reloadPage(pageId))} />}
        </View>
    );
}

/** One live page. A hidden one is transparent, because `display: 'none'` unmounts a web view on iOS. */
export const PageSlot = memo(PageSlotView);

const styles = StyleSheet.create({
    hidden: { opacity: 0, pointerEvents: 'none' },
});
