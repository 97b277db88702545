import Languages from 'lucide-react-native/icons/languages';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TranslationForm } from '../components/pageTools/TranslationForm';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { StatusMessage } from '../components/StatusMessage';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { selectPage } from '../store/pages/pageSelectors';
import { detectPageLanguage } from '../store/pageTools/translationThunks';
import type { ScreenProps } from '../types/routes';

/** Chooses the languages of a translation. It closes once the first batch is written, or if the page navigates. */
export function TranslateSheet({ navigation, route }: ScreenProps<'Translate'>): ReactNode {
    const { pageId } = route.params;
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const { translator } = useServices();
    const url = useAppSelector(state => selectPage(state, pageId)?.url);
    const [initialUrl] = useState(url);
    const writingRunId = useAppSelector(state => {
        const run = state.translations[pageId];
        return run?.progress ? run.id : null;
    });
    const [initialRunId] = useState(writingRunId);
    const { value: languages, hasFailed } = useAsyncValue(useCallback(() => translator.listLanguages(), [translator]));
    const detection = useAsyncValue(useCallback(() => dispatch(detectPageLanguage(pageId)), [dispatch, pageId]));

    const shouldClose = url !== initialUrl || (writingRunId !== null && writingRunId !== initialRunId);
    useEffect(() => {
        if (shouldClose && navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation, shouldClose]);

    function renderContent(): ReactNode {
        if ((!languages && !hasFailed) || (detection.value === undefined && !detection.hasFailed)) {
            return <ActivityIndicator aria-label="Loading languages" color={palette.accent} style={styles.spinner} />;
        }
        if (!languages?.length) {
            const message = languages
                ? 'This device has no on-device translation, and Atoll sends no page to a translation service.'
                : "This device's translation didn't respond. Close this and try again.";
            return <StatusMessage icon={Languages} title="Translation isn't available" message={message} />;
        }
        return <TranslationForm pageId={pageId} languages={languages} detectedLanguage={detection.value ?? null} />;
    }

    return (
        <SheetFrame title="Translate Page" onClose={navigation.goBack}>
            <ScrollBody>{renderContent()}</ScrollBody>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    spinner: { height: 250 },
});
