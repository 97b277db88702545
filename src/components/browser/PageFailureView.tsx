import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useCertificateOffer } from '../../hooks/browser/useCertificateOffer';
import { usePageRetry } from '../../hooks/browser/usePageRetry';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPage } from '../../store/pages/pageSelectors';
import type { Page, PageFailure } from '../../types/pages';
import { ActionButton } from '../ActionButton';
import { StatusBody } from '../StatusBody';
import { describePageFailure } from './describePageFailure';

interface PageFailureViewProps {
    pageId: string;
}

function FailureMessage({ page, failure }: { page: Page; failure: PageFailure }): ReactNode {
    const retryLoad = usePageRetry(page.id);
    const offer = useCertificateOffer(page, failure);
    const status = describePageFailure(failure);
    const { title, message } = offer ?? status;
    const mayBeUnsentForm = failure.isFormSubmission && failure.reason !== 'formResultExpired';
    return (
        <StatusBody
            icon={status.icon}
            title={title}
            message={mayBeUnsentForm ? `Your form may not have been sent. ${message}` : message}
            action={{ label: 'Retry', onPress: retryLoad }}>
            {offer && <ActionButton label="Continue Anyway" variant="plain" onPress={offer.confirmAndTrust} />}
        </StatusBody>
    );
}

/** Covers a page that failed to load or crashed. It is blank while the next address loads. */
export function PageFailureView({ pageId }: PageFailureViewProps): ReactNode {
    const palette = usePalette();
    const page = useAppSelector(state => selectPage(state, pageId));
    if (!page?.failure) {
        return null;
    }
    const isLoadRunning = page.failure.reason === 'stopped' && page.isLoading;
    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
            {!isLoadRunning && <FailureMessage page={page} failure={page.failure} />}
        </View>
    );
}
