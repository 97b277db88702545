import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPage } from '../../store/pages/pageSelectors';
import { PageFailureView } from './PageFailureView';

interface PageContentProps extends Pick<ViewProps, 'onStartShouldSetResponderCapture'> {
    pageId: string;
}

function PageContentView({ pageId, ...viewProps }: PageContentProps): ReactNode {
    const { PageView } = useServices().webEngine;
    const isCreated = useAppSelector(state => selectPage(state, pageId)?.isCreated);
    const viewGeneration = useAppSelector(state => selectPage(state, pageId)?.viewGeneration);
    const failureReason = useAppSelector(state => selectPage(state, pageId)?.failure?.reason);
    const hasEditedFields = useAppSelector(state => selectPage(state, pageId)?.hasEditedFields);
    const hasFailed = failureReason !== undefined;
    const hasView = isCreated && failureReason !== 'exceptionRevoked';
    return (
        <View {...viewProps} collapsable={false} style={styles.content}>
            <View collapsable={false} aria-hidden={hasFailed} style={StyleSheet.absoluteFill}>
                {hasView && <PageView key={viewGeneration} pageId={pageId} hasEditedFields={hasEditedFields} />}
            </View>
            {hasFailed && <PageFailureView pageId={pageId} />}
        </View>
    );
}

/** A page's web view, and the error page that covers it after a failure. */
export const PageContent = memo(PageContentView);

const styles = StyleSheet.create({
    content: { flex: 1 },
});
