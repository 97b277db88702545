import { useState } from 'react';
import {
    importLogins,
    type ImportPreview,
    type ImportSummary,
    previewLoginImport,
} from '../../store/logins/importThunks';
import { describeFailure } from '../../store/notice/reportFailure';
import type { ImportEntry } from '../../types/logins';
import { useAppDispatch } from '../storeHooks';
import { useImportGuard } from '../useImportGuard';

const READ_FAILURE_MESSAGE = "Check that it's a CSV file in UTF-8 and that it has finished downloading.";

type ImportStep =
    | { name: 'start' }
    | { name: 'refused'; message: string }
    | { name: 'preview'; preview: ImportPreview }
    | { name: 'importing'; progress: number }
    | { name: 'summary'; preview: ImportPreview; summary: ImportSummary };

interface LoginImport {
    step: ImportStep;
    selectedEntries: ReadonlySet<ImportEntry>;
    setSelectedEntries(selectedEntries: ReadonlySet<ImportEntry>): void;
    chooseFile(): Promise<void>;
    startImport(preview: ImportPreview): Promise<void>;
}

/** The steps of an import. The file's passwords stay in this state, and are gone when the screen closes. */
export function useLoginImport(spaceId: string): LoginImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<ImportStep>({ name: 'start' });
    const [selectedEntries, setSelectedEntries] = useState<ReadonlySet<ImportEntry>>(new Set());
    useImportGuard(step.name === 'importing');

    return {
        step,
        selectedEntries,
        setSelectedEntries,
        async chooseFile() {
            try {
                const preview = await dispatch(previewLoginImport(spaceId));
                if (preview) {
                    setSelectedEntries(new Set(preview.entries.filter(entry => entry.status === 'new')));
                    setStep({ name: 'preview', preview });
                }
            } catch (error) {
                setStep({ name: 'refused', message: describeFailure(error, READ_FAILURE_MESSAGE) });
            }
        },
        async startImport(preview) {
            const entries = preview.entries.filter(entry => selectedEntries.has(entry));
            const showProgress = (progress: number): void => setStep({ name: 'importing', progress });
            showProgress(0);
            setStep({
                name: 'summary',
                preview,
                summary: await dispatch(importLogins(spaceId, entries, showProgress)),
            });
        },
    };
}
