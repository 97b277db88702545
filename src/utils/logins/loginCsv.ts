import Papa from 'papaparse';
import { MAX_LOGIN_CSV_BYTE_COUNT, MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type { LoginCredentials } from '../../types/logins';
import { RefusalError } from '../refusalError';
import { extractHost } from '../url/urlHost';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { type LoginCsvRow, readLoginCsvRows } from './loginCsvTable';
import { parseLoginOrigin } from './loginOrigin';

export type SkipReason = 'malformed' | 'notLogin' | 'noWebAddress' | 'noPassword' | 'tooLong' | 'invalidEncoding';

export interface SkippedRow {
    /** One-based, as a spreadsheet numbers the file's rows. */
    rowNumber: number;
    reason: SkipReason;
    /** The entry's name in the exporting app, or empty. */
    title: string;
}

export interface ParsedLoginCsv {
    logins: LoginCredentials[];
    skippedRows: SkippedRow[];
    /** The rows that have a note, and those that have a one-time-code secret. Neither is imported. */
    noteCount: number;
    oneTimeCodeCount: number;
}

const LASTPASS_NOTE_URL = 'http://sn';

/** Decoding as UTF-8 puts this character in place of bytes from another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const ROWS_PER_CHUNK = 250;

/** A URL may contain a comma, so only a list column is split at every one. NordPass's list is a JSON array. */
function readOrigins(row: LoginCsvRow): string[] {
    const addresses = [...row.getCell('url').split(/,\s|\n/), ...row.getCell('urlList').split(/[,"\n]/)];
    const webAddresses = addresses.filter(address => address && address.trim() !== LASTPASS_NOTE_URL);
    return [...new Set(webAddresses.flatMap(address => parseLoginOrigin(address) ?? []))];
}

/** Returns one login for each origin of `row`, or the reason why it has none. */
function readLogins(row: LoginCsvRow): LoginCredentials[] | SkipReason {
    if (row.isMalformed) {
        return 'malformed';
    }
    const origins = readOrigins(row);
    const username = row.getCell('username').trim();
    const password = row.getCell('password');
    if (origins.length === 0) {
        return password ? 'noWebAddress' : 'notLogin';
    }
    if (!password) {
        return 'noPassword';
    }
    if (username.length > MAX_USERNAME_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
        return 'tooLong';
    }
    if (`${username}${password}`.includes(REPLACEMENT_CHARACTER)) {
        return 'invalidEncoding';
    }
    return origins.map(origin => ({ origin, username, password }));
}

export function assertLoginCsvSize(byteCount: number): void {
    if (byteCount > MAX_LOGIN_CSV_BYTE_COUNT) {
        const megabyteCount = MAX_LOGIN_CSV_BYTE_COUNT / 2 ** 20;
        throw new RefusalError(`This file is larger than ${megabyteCount} MB. Split it and import each part.`);
    }
}

/** Reads a password manager's CSV export. Rejects with a `RefusalError` if the file as a whole cannot be used. */
export async function parseLoginCsv(text: string): Promise<ParsedLoginCsv> {
    assertLoginCsvSize(text.length);
    const result: ParsedLoginCsv = { logins: [], skippedRows: [], noteCount: 0, oneTimeCodeCount: 0 };
    for (const [index, row] of readLoginCsvRows(text).entries()) {
        const loginsOrReason = readLogins(row);
        if (typeof loginsOrReason === 'string') {
            result.skippedRows.push({
                rowNumber: row.rowNumber,
                reason: loginsOrReason,
                title: row.getCell('title').trim(),
            });
        } else {
            result.logins.push(...loginsOrReason);
        }
        result.noteCount += row.getCell('note').trim() ? 1 : 0;
        result.oneTimeCodeCount += row.getCell('oneTimeCode').trim() ? 1 : 0;
        if ((index + 1) % ROWS_PER_CHUNK === 0) {
            await yieldToEventLoop();
        }
    }
    return result;
}

/** Writes Chrome's columns. Cells get no prefix against spreadsheet formulas, because importers would keep it. */
export function formatLoginCsv(logins: LoginCredentials[]): string {
    const rows = logins.map(({ origin, username, password }) => [
        extractHost(origin),
        `${origin}/`,
        username,
        password,
        '',
    ]);
    return `${Papa.unparse([['name', 'url', 'username', 'password', 'note'], ...rows])}\r\n`;
}
