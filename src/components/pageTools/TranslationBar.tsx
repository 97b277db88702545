import Languages from 'lucide-react-native/icons/languages';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { showOriginal, translatePage } from '../../store/pageTools/translationThunks';
import type { TranslationRun } from '../../types/pageTools';
import { formatLanguageName } from '../../utils/languages';
import { TRANSLATION_STATUS_TITLES } from '../../utils/translationStatus';
import { IconAction } from '../IconAction';
import { ProgressMeter } from '../ProgressMeter';
import { PromptBar } from '../prompts/PromptBar';
import { BarButton } from './BarButton';

interface TranslationBarProps {
    run: TranslationRun;
}

/** The state of a page's translation, and the button that restores its original text. */
export function TranslationBar({ run: { pageId, pair, status, progress } }: TranslationBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const canRetry = status === 'failed' || status === 'downloadFailed' || status === 'downloadRequired';
    return (
        <>
            {status === 'translating' && <ProgressMeter label="Translation progress" progress={progress} height={2} />}
            <PromptBar
                title={TRANSLATION_STATUS_TITLES[status]}
                detail={`${formatLanguageName(pair.sourceLanguage)} to ${formatLanguageName(pair.targetLanguage)}`}
                leading={<Languages size={20} color={palette.secondaryText} />}>
                {canRetry && (
                    <IconAction
                        icon={RotateCw}
                        label="Retry translation"
                        size={20}
                        onPress={() => dispatch(translatePage(pageId, pair))}
                    />
                )}
                <BarButton
                    title={progress > 0 ? 'Show Original' : 'Cancel'}
                    onPress={() => dispatch(showOriginal(pageId))}
                />
            </PromptBar>
        </>
    );
}
