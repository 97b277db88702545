import { useState } from 'react';
import { pickLoginCsv, previewLoginImport } from '../../store/logins/importPreview';
import { importLogins } from '../../store/logins/importThunks';
import { describeFailure } from '../../store/notice/reportFailure';
import type { ImportEntry, ImportPreview, ImportSummary } from '../../types/loginImport';
import { selectSafeEntries } from '../../utils/logins/importEntries';
import {
    readConfirmedColumns,
    readDetectedColumns,
    type CsvColumns,
    type ImportSource,
} from '../../utils/logins/importSource';
import { useAppDispatch } from '../storeHooks';
import type { Transfer } from '../useTransfer';

const READ_FAILURE_MESSAGE = "Check that it's a CSV file in UTF-8 and that it has finished downloading.";

type ImportStep =
    | { name: 'start' }
    | { name: 'refused'; message: string }
    | { name: 'columns'; columns: CsvColumns }
    | { name: 'preview'; source: ImportSource; preview: ImportPreview }
    | { name: 'summary'; source: ImportSource; preview: ImportPreview; summary: ImportSummary; isCancelled: boolean };

interface LoginImport {
    step: ImportStep;
    selectedEntries: ReadonlySet<ImportEntry>;
    setSelectedEntries(selectedEntries: ReadonlySet<ImportEntry>): void;
    chooseFile(): Promise<void>;
    showColumns(columns: CsvColumns): void;
    acceptColumns(columns: CsvColumns): Promise<void>;
    showPreview(source: ImportSource): Promise<void>;
    startImport(source: ImportSource, preview: ImportPreview): Promise<void>;
}

/** The steps of an import. The file's passwords stay in this state, and are gone when the screen closes. */
export function useLoginImport(spaceId: string, { runTransfer }: Transfer): LoginImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<ImportStep>({ name: 'start' });
    const [selectedEntries, setSelectedEntries] = useState<ReadonlySet<ImportEntry>>(new Set());

    const showRefusal = (error: unknown): void =>
        setStep({ name: 'refused', message: describeFailure(error, READ_FAILURE_MESSAGE) });
    const showColumns = (columns: CsvColumns): void => setStep({ name: 'columns', columns });

    async function showPreview(source: ImportSource): Promise<void> {
        try {
            const preview = await dispatch(previewLoginImport(spaceId, source.records));
            setSelectedEntries(selectSafeEntries(preview.entries));
            setStep({ name: 'preview', source, preview });
        } catch (error) {
            showRefusal(error);
        }
    }

    async function acceptColumns(columns: CsvColumns): Promise<void> {
        return showPreview(await readConfirmedColumns(columns));
    }

    async function chooseFile(): Promise<void> {
        const table = await dispatch(pickLoginCsv()).catch(showRefusal);
        if (table) {
            const source = await readDetectedColumns(table);
            return source.records ? showPreview(source) : showColumns(source.columns);
        }
    }

    async function startImport(source: ImportSource, preview: ImportPreview): Promise<void> {
        const entries = preview.entries.filter(entry => selectedEntries.has(entry));
        await runTransfer(async options => {
            const summary = await dispatch(importLogins(spaceId, entries, options));
            setStep({ name: 'summary', source, preview, summary, isCancelled: options.signal?.aborted === true });
        });
    }

    return {
        step,
        selectedEntries,
        setSelectedEntries,
        chooseFile,
        showColumns,
        acceptColumns,
        showPreview,
        startImport,
    };
}
