import { useState } from 'react';
import { pickLoginCsv, previewLoginImport } from '../../store/logins/importPreview';
import { importLogins } from '../../store/logins/importThunks';
import { describeFailure } from '../../store/notice/reportFailure';
import type { ImportEntry, ImportPreview, ImportSummary, LoginRecord } from '../../types/loginImport';
import { selectSafeEntries } from '../../utils/logins/importEntries';
import { readCsvRecords } from '../../utils/logins/loginCsv';
import { detectColumns } from '../../utils/logins/loginCsvColumns';
import type { ColumnRole } from '../../utils/logins/loginCsvHeaders';
import type { CsvTable } from '../../utils/logins/loginCsvTable';
import { useAppDispatch } from '../storeHooks';
import { useImportGuard } from '../useImportGuard';

const READ_FAILURE_MESSAGE = "Check that it's a CSV file in UTF-8 and that it has finished downloading.";

interface CsvColumns {
    table: CsvTable;
    roles: ColumnRole[];
}

export interface ImportSource {
    records: LoginRecord[];
    /** Present if the records came from a CSV file, whose columns the user can assign again. */
    columns?: CsvColumns;
}

type ImportStep =
    | { name: 'start' }
    | { name: 'refused'; message: string }
    | { name: 'columns'; columns: CsvColumns }
    | { name: 'preview'; source: ImportSource; preview: ImportPreview }
    | { name: 'importing'; progress: number }
    | { name: 'summary'; source: ImportSource; preview: ImportPreview; summary: ImportSummary };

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
export function useLoginImport(spaceId: string): LoginImport {
    const dispatch = useAppDispatch();
    const [step, setStep] = useState<ImportStep>({ name: 'start' });
    const [selectedEntries, setSelectedEntries] = useState<ReadonlySet<ImportEntry>>(new Set());
    useImportGuard(step.name === 'importing');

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

    function acceptColumns(columns: CsvColumns): Promise<void> {
        return showPreview({ records: readCsvRecords(columns.table, columns.roles), columns });
    }

    async function chooseFile(): Promise<void> {
        const table = await dispatch(pickLoginCsv()).catch(showRefusal);
        if (table) {
            const { roles, isUncertain } = detectColumns(table);
            return isUncertain ? showColumns({ table, roles }) : acceptColumns({ table, roles });
        }
    }

    async function startImport(source: ImportSource, preview: ImportPreview): Promise<void> {
        const entries = preview.entries.filter(entry => selectedEntries.has(entry));
        const showProgress = (progress: number): void => setStep({ name: 'importing', progress });
        showProgress(0);
        const summary = await dispatch(importLogins(spaceId, entries, showProgress));
        setStep({ name: 'summary', source, preview, summary });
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
