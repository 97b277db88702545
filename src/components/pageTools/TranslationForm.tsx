import { useCallback, useState, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { showOriginal, translatePage } from '../../store/pageTools/translationThunks';
import { chooseTargetLanguage, formatLanguageName, isSameLanguage } from '../../utils/languages';
import type { ActionButtonProps } from '../ActionButton';
import { ButtonRow } from '../ButtonRow';
import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';
import { TranslationStatusRow, type TranslationFormStatus } from './TranslationStatusRow';

interface TranslationFormProps {
    pageId: string;
    languages: string[];
    detectedLanguage: string | null;
}

/** The label of the main button in each status that enables it. */
const SUBMIT_LABELS: Partial<Record<TranslationFormStatus, string>> = {
    installed: 'Translate',
    downloadRequired: 'Download and Translate',
    translated: 'Translate Again',
    downloadFailed: 'Try Again',
    noText: 'Try Again',
    failed: 'Try Again',
};

function usePairStatus(sourceLanguage: string | null, targetLanguage: string): TranslationFormStatus {
    const { translator } = useServices();
    const loadStatus = useCallback(async (): Promise<TranslationFormStatus> => {
        if (sourceLanguage === null) {
            return 'unknownSource';
        }
        return isSameLanguage(sourceLanguage, targetLanguage)
            ? 'sameLanguage'
            : translator.getPairStatus({ sourceLanguage, targetLanguage });
    }, [translator, sourceLanguage, targetLanguage]);
    const { value: status, hasFailed } = useAsyncValue(loadStatus);
    return hasFailed ? 'failed' : (status ?? 'checking');
}

/** The source and target language, the status of that pair, and the buttons that start and undo a translation. */
export function TranslationForm({ pageId, languages, detectedLanguage }: TranslationFormProps): ReactNode {
    const dispatch = useAppDispatch();
    const closeAndDispatch = useSheetDispatch();
    const run = useAppSelector(state => state.translations[pageId]);
    const [chosenSource, setChosenSource] = useState(
        run && run.pair.sourceLanguage !== detectedLanguage ? run.pair.sourceLanguage : null,
    );
    const [targetLanguage, setTargetLanguage] = useState(
        () =>
            run?.pair.targetLanguage ?? chooseTargetLanguage(languages, Intl.DateTimeFormat().resolvedOptions().locale),
    );
    const sourceLanguage = chosenSource ?? detectedLanguage;
    const pairStatus = usePairStatus(sourceLanguage, targetLanguage);
    const isRunForPair = run?.pair.sourceLanguage === sourceLanguage && run.pair.targetLanguage === targetLanguage;
    const status = isRunForPair ? run.status : pairStatus;

    const choices = languages
        .map(language => ({ value: language, label: formatLanguageName(language) }))
        .sort((first, second) => (first.label < second.label ? -1 : 1));
    const automaticLabel = detectedLanguage ? `Automatic: ${formatLanguageName(detectedLanguage)}` : 'Automatic';

    const submitAction: ActionButtonProps = {
        label: SUBMIT_LABELS[status] ?? 'Translate',
        isDisabled: !SUBMIT_LABELS[status],
        onPress: () => sourceLanguage && dispatch(translatePage(pageId, { sourceLanguage, targetLanguage })),
    };
    const undoAction: ActionButtonProps = {
        label: run?.progress ? 'Show Original' : 'Cancel',
        onPress: () => closeAndDispatch(showOriginal(pageId)),
    };

    return (
        <>
            <RowGroup>
                <ChoiceRow<string | null>
                    title="Translate from"
                    choices={[{ value: null, label: automaticLabel }, ...choices]}
                    value={chosenSource}
                    onValueChange={setChosenSource}
                />
                <ChoiceRow
                    title="Translate to"
                    choices={choices}
                    value={targetLanguage}
                    onValueChange={setTargetLanguage}
                />
            </RowGroup>
            <RowGroup>
                <TranslationStatusRow status={status} sourceLanguage={sourceLanguage} targetLanguage={targetLanguage} />
            </RowGroup>
            <ButtonRow actions={run ? [undoAction, submitAction] : [submitAction]} />
        </>
    );
}
