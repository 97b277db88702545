import Papa from 'papaparse';
import { MAX_LOGIN_CSV_ROW_COUNT } from '../../constants/loginLimits';
import { formatCount } from '../formatCount';
import { RefusalError } from '../refusalError';

/**
 * The header names of Chrome, Edge, Firefox, Safari, Bitwarden, 1Password, LastPass, KeePass, KeePassXC, Dashlane,
 * NordPass and Proton Pass, in lower case and without separators. An earlier name takes precedence.
 */
const HEADER_NAMES = {
    url: ['url', 'website', 'loginurl', 'uri'],
    urlList: ['loginuri', 'additionalurls', 'urls'],
    username: ['username', 'loginusername', 'loginname', 'login', 'user', 'email', 'username2', 'username3'],
    password: ['password', 'loginpassword'],
    title: ['name', 'title', 'account'],
    note: ['note', 'notes', 'extra', 'comments'],
    oneTimeCode: ['totp', 'logintotp', 'otpauth', 'otpurl', 'otpsecret'],
};

export type ColumnName = keyof typeof HEADER_NAMES;

export interface LoginCsvRow {
    /** One-based, as a spreadsheet numbers the file's rows. */
    rowNumber: number;
    /** True if the row has a stray quote or more cells than the header, so that its cells may be misaligned. */
    isMalformed: boolean;
    /** Returns the first non-empty cell under one of the column's header names, or an empty string. */
    getCell(columnName: ColumnName): string;
}

interface CsvLayout {
    delimiter: string;
    newline: '\n' | '\r';
    headerIndex: number;
    headerNames: string[];
}

const DELIMITERS = [',', ';', '\t'];

/** The header must start within this many characters of the start of the file. */
const HEADER_SEARCH_LENGTH = 4_096;

function hasContent(cell: string): boolean {
    return cell.trim() !== '';
}

function normalizeHeaderName(cell: string): string {
    return cell.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndexes(headerNames: string[], columnName: ColumnName): number[] {
    return HEADER_NAMES[columnName].map(name => headerNames.indexOf(name)).filter(index => index >= 0);
}

function isHeader(headerNames: string[]): boolean {
    const hasColumn = (columnName: ColumnName): boolean => findColumnIndexes(headerNames, columnName).length > 0;
    return hasColumn('password') && hasColumn('username') && (hasColumn('url') || hasColumn('urlList'));
}

/** Returns a space if the header and the first data row both have one after their delimiters. */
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

/** Papa Parse's own detection is quadratic on fully quoted files, and a title above the header misleads it. */
function detectLayout(text: string): CsvLayout {
    const sample = text.slice(0, HEADER_SEARCH_LENGTH);
    const newline = /^[^\r\n]*\r(?!\r*\n)/.test(sample) ? '\r' : '\n';
    for (const delimiter of DELIMITERS) {
        const rows = Papa.parse<string[]>(sample, { delimiter, newline }).data;
        const headerIndex = rows.findIndex(cells => isHeader(cells.map(normalizeHeaderName)));
        if (headerIndex >= 0) {
            const padding = detectPadding(text, delimiter, rows.slice(headerIndex));
            const headerNames = rows[headerIndex].map(normalizeHeaderName);
            return { delimiter: delimiter + padding, newline, headerIndex, headerNames };
        }
    }
    throw new RefusalError(
        'This file has no header row with url, username and password columns. Export your passwords again as a CSV file in UTF-8.',
    );
}

/** KeePass quotes every cell and escapes `"` and `\` with a backslash. Returns the text with standard escaping. */
function convertKeePassEscapes(text: string): string {
    const hasKeePassHeader = /"login name"."password"."web site"/i.test(text.slice(0, HEADER_SEARCH_LENGTH));
    const escapePattern = /\\(["\\])/g;
    if (!hasKeePassHeader || text.replace(escapePattern, '').includes('\\')) {
        return text;
    }
    return text.replace(escapePattern, (_escape, character) => (character === '"' ? '""' : character));
}

function createRow(cells: string[], rowNumber: number, hasQuoteError: boolean, layout: CsvLayout): LoginCsvRow {
    // An unclosed quote consumes the rows after it, so skipping only this row would lose them without a report.
    if (hasQuoteError && cells.some(cell => cell.trimEnd().includes(layout.newline))) {
        throw new RefusalError(`Row ${rowNumber} has a quotation mark that is never closed. Fix it and try again.`);
    }
    // Rows are split at LF, so that a file can mix LF and CRLF.
    const values = cells.map((cell, index) => (index === cells.length - 1 ? cell.replace(/\r\r?$/, '') : cell));
    return {
        rowNumber,
        isMalformed: hasQuoteError || values.slice(layout.headerNames.length).some(hasContent),
        getCell: columnName =>
            findColumnIndexes(layout.headerNames, columnName)
                .map(index => values[index])
                .find(Boolean) ?? '',
    };
}

/** Returns the non-blank rows below the header. Throws a `RefusalError` if the file as a whole cannot be used. */
export function readLoginCsvRows(text: string): LoginCsvRow[] {
    const layout = detectLayout(text);
    const rows: LoginCsvRow[] = [];
    let rowNumber = 0;
    Papa.parse<string[]>(convertKeePassEscapes(text), {
        delimiter: layout.delimiter,
        newline: layout.newline,
        step: ({ data: cells, errors }) => {
            rowNumber += 1;
            if (rowNumber > layout.headerIndex + 1 && cells.some(hasContent)) {
                rows.push(createRow(cells, rowNumber, errors.length > 0, layout));
            }
            if (rows.length > MAX_LOGIN_CSV_ROW_COUNT) {
                const limit = formatCount(MAX_LOGIN_CSV_ROW_COUNT, 'row');
                throw new RefusalError(`This file has more than ${limit}. Split it and import each part.`);
            }
        },
    });
    return rows;
}
