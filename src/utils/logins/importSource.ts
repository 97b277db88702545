import type { LoginRecord } from '../../types/loginImport';
import { splitIntoChunks } from '../collections';
import { createYielder } from '../timeSlicing';
import { readCsvRecords } from './loginCsv';
import { detectColumns } from './loginCsvColumns';
import type { ColumnRole } from './loginCsvHeaders';
import type { CsvTable } from './loginCsvTable';

const ROWS_PER_CHUNK = 250;

export interface CsvColumns {
    table: CsvTable;
    roles: ColumnRole[];
}

export interface ImportSource {
    records: LoginRecord[];
    /** Present if the records came from a CSV file, whose columns the user can assign again. */
    columns?: CsvColumns;
}

/** A CSV file whose columns the user must confirm before it has records. */
export interface UnconfirmedSource {
    records: null;
    columns: CsvColumns;
}

export async function readConfirmedColumns(columns: CsvColumns): Promise<ImportSource> {
    const { table, roles } = columns;
    const yieldIfDue = createYielder();
    const records: LoginRecord[] = [];
    for (const rows of splitIntoChunks(table.rows, ROWS_PER_CHUNK)) {
        await yieldIfDue();
        records.push(...readCsvRecords({ ...table, rows }, roles));
    }
    return { records, columns };
}

export async function readDetectedColumns(table: CsvTable): Promise<ImportSource | UnconfirmedSource> {
    const { roles, isUncertain } = detectColumns(table);
    return isUncertain ? { records: null, columns: { table, roles } } : readConfirmedColumns({ table, roles });
}
