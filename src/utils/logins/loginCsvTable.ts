import Papa from 'papaparse';
import { MAX_LOGIN_FILE_MEGABYTES, MAX_LOGIN_FILE_ROW_COUNT } from '../../constants/loginLimits';
import { assertFileSize } from '../files/byteSource';
import { formatCount } from '../formatCount';
import { RefusalError } from '../refusalError';
import {
    assertColumnCount,
    convertKeePassEscapes,
    type CsvRow,
    type HeadedRows,
    isFieldValueHeader,
    pivotFieldValuePairs,
} from './loginCsvDialects';
import { classifyHeader } from './loginCsvHeaders';
import { parseLoginOrigin } from './loginOrigin';

export interface CsvTable extends HeadedRows {
    columnCount: number;
}

interface CsvLayout {
    delimiter: string;
    newline: '\n' | '\r';
    /** -1 if there is no header. */
    headerIndex: number;
}

const DELIMITERS = [',', ';', '\t'];

/** The header, or else the first login, must start within this many characters of the start of the file. */
const SAMPLE_LENGTH = 4_096;

/** In an archive, a file is recognized only if its header is among this many rows. */
const MAX_HEADER_ROW_NUMBER = 10;

export function hasContent(cell: string): boolean {
    return cell.trim() !== '';
}

function isLoginRow(cells: string[]): boolean {
    return cells.filter(hasContent).length > 1 && cells.some(cell => parseLoginOrigin(cell) !== null);
}

/** Searches above the first login only, since a login can have a value such as "password". */
function findHeaderIndex(rows: string[][]): number {
    const loginIndex = rows.findIndex(isLoginRow);
    return rows.slice(0, loginIndex < 0 ? undefined : loginIndex).findIndex(cells => {
        const roles = new Set(cells.map(classifyHeader).filter(role => role !== 'ignored'));
        return roles.size >= 3 || (roles.has('url') && roles.size === 2) || isFieldValueHeader(cells);
    });
}

/** Returns a space if the first two rows both have one after their delimiters. */
function detectPadding(text: string, delimiter: string, rows: string[][]): string {
    const leadingRows = rows.filter(cells => cells.some(hasContent)).slice(0, 2);
    if (!leadingRows.every(cells => cells.slice(1, 3).some(cell => cell.startsWith(' ')))) {
        return '';
    }
    // With mixed padding, a leading space may or may not be part of a password.
    if (new RegExp(`${delimiter}\\S`).test(text)) {
        throw new RefusalError(
            'This file has a space after only some of its separators. Remove those spaces and try again.',
        );
    }
    return ' ';
}

function detectNewline(sample: string): CsvLayout['newline'] {
    return /^[^\r\n]*\r(?!\r*\n)/.test(sample) ? '\r' : '\n';
}

/** Papa Parse's own detection is quadratic on fully quoted files, and a title above the header misleads it. */
function detectLayout(text: string): CsvLayout {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const newline = detectNewline(sample);
    const candidates = DELIMITERS.map(delimiter => {
        const rows = Papa.parse<string[]>(sample, { delimiter, newline }).data;
        return { delimiter, rows, headerIndex: findHeaderIndex(rows), loginCount: rows.filter(isLoginRow).length };
    });
    const { delimiter, rows, headerIndex, loginCount } =
        candidates.find(candidate => candidate.headerIndex >= 0) ??
        candidates.sort((first, second) => second.loginCount - first.loginCount)[0];
    if (headerIndex < 0 && loginCount === 0) {
        throw new RefusalError(
            'This file has no header row and no web addresses. Export your passwords again as a CSV file in UTF-8.',
        );
    }
    const padding = detectPadding(text, delimiter, rows.slice(Math.max(headerIndex, 0)));
    return { delimiter: delimiter + padding, newline, headerIndex };
}

function createRow(cells: string[], rowNumber: number, hasQuoteError: boolean, layout: CsvLayout): CsvRow {
    // An unclosed quote consumes the rows after it, so skipping only this row would lose them without a report.
    if (hasQuoteError && cells.some(cell => cell.trimEnd().includes(layout.newline))) {
        throw new RefusalError(`Row ${rowNumber} has a quotation mark that is never closed. Fix it and try again.`);
    }
    // Rows are split at LF, so that a file can mix LF and CRLF.
    const values = cells.map((cell, index) => (index === cells.length - 1 ? cell.replace(/\r\r?$/, '') : cell));
    return { rowNumber, cells: values, hasQuoteError };
}

function readRows(text: string, layout: CsvLayout): HeadedRows {
    const result: HeadedRows = { headers: null, rows: [] };
    let rowIndex = 0;
    Papa.parse<string[]>(text, {
        delimiter: layout.delimiter,
        newline: layout.newline,
        step: ({ data: cells, errors }) => {
            if (rowIndex === layout.headerIndex) {
                result.headers = cells.map(cell => cell.trim());
            } else if (rowIndex > layout.headerIndex && cells.some(hasContent)) {
                result.rows.push(createRow(cells, rowIndex + 1, errors.length > 0, layout));
            }
            if (result.rows.length > MAX_LOGIN_FILE_ROW_COUNT) {
                const limit = formatCount(MAX_LOGIN_FILE_ROW_COUNT, 'row');
                throw new RefusalError(`This file has more than ${limit}. Split it and import each part.`);
            }
            rowIndex += 1;
        },
    });
    return result;
}

export function assertLoginCsvSize(byteCount: number): void {
    assertFileSize(byteCount, MAX_LOGIN_FILE_MEGABYTES, 'Split it and import each part.');
}

/** True if `sample`, the start of a file, has a header row with a password column. */
export function hasPasswordHeader(sample: string): boolean {
    const newline = detectNewline(sample);
    return DELIMITERS.some(delimiter => {
        const rows = Papa.parse<string[]>(sample, { delimiter, newline, preview: MAX_HEADER_ROW_NUMBER }).data;
        return rows[findHeaderIndex(rows)]?.some(header => classifyHeader(header) === 'password');
    });
}

/** Reads a password manager's CSV export. Throws a `RefusalError` if the file as a whole cannot be used. */
export function readCsvTable(text: string): CsvTable {
    assertLoginCsvSize(text.length);
    const { headers, rows } = pivotFieldValuePairs(readRows(convertKeePassEscapes(text), detectLayout(text)));
    if (rows.length === 0) {
        throw new RefusalError('This file has a header row but no logins.');
    }
    const columnCount = headers?.length ?? Math.max(...rows.map(row => row.cells.length));
    assertColumnCount(columnCount);
    return { headers, rows, columnCount };
}
