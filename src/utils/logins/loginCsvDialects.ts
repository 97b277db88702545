// Two exporters depart from ordinary CSV. Each function here returns any other file unchanged.
import { MAX_LOGIN_CSV_COLUMN_COUNT } from '../../constants/loginLimits';
import { RefusalError } from '../refusalError';

export interface CsvRow {
    /** One-based, as a spreadsheet numbers the file's rows. */
    rowNumber: number;
    cells: string[];
    hasQuoteError: boolean;
}

export interface HeadedRows {
    /** Null if the file has no recognizable header row. */
    headers: string[] | null;
    /** The non-blank rows below the header. */
    rows: CsvRow[];
}

export function assertColumnCount(columnCount: number): void {
    if (columnCount > MAX_LOGIN_CSV_COLUMN_COUNT) {
        throw new RefusalError(
            `This file has more than ${MAX_LOGIN_CSV_COLUMN_COUNT} columns. Remove some and try again.`,
        );
    }
}

/** KeePass quotes every cell and escapes `"` and `\` with a backslash. Returns the text with standard escaping. */
export function convertKeePassEscapes(text: string): string {
    const escapePattern = /\\(["\\])/g;
    if (!/"login name"."password"."web site"/i.test(text) || text.replace(escapePattern, '').includes('\\')) {
        return text;
    }
    return text.replace(escapePattern, (_escape, character) => (character === '"' ? '""' : character));
}

export function isFieldValueHeader(cells: readonly string[]): boolean {
    return [/title/i, /field/i, /value/i].every((pattern, index) => pattern.test(cells[index] ?? ''));
}

/** A label that repeats within a row gets a number. */
function readFieldValues([title, ...paddedCells]: string[]): Map<string, string> {
    // A spreadsheet pads short rows with empty cells.
    const cells = paddedCells.slice(0, paddedCells.map(Boolean).lastIndexOf(true) + 1);
    const valuesByLabel = new Map([
        ['Title', title],
        ['Note', cells.length % 2 === 1 ? cells[cells.length - 1] : ''],
    ]);
    for (let index = 0; index + 1 < cells.length; index += 2) {
        const label = cells[index];
        valuesByLabel.set(valuesByLabel.has(label) ? `${label} ${index / 2 + 1}` : label, cells[index + 1]);
    }
    return valuesByLabel;
}

/** Enpass writes a title, pairs of a label and a value, and a note. Returns one column for each label. */
export function pivotFieldValuePairs({ headers, rows }: HeadedRows): HeadedRows {
    if (!headers || !isFieldValueHeader(headers)) {
        return { headers, rows };
    }
    const rowValues = rows.map(row => readFieldValues(row.cells));
    const labels = [...new Set(rowValues.flatMap(valuesByLabel => [...valuesByLabel.keys()]))];
    assertColumnCount(labels.length);
    return {
        headers: labels,
        rows: rows.map((row, index) => ({ ...row, cells: labels.map(label => rowValues[index].get(label) ?? '') })),
    };
}
