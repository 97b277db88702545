import Papa from 'papaparse';
import type { LoginRecord } from '../../types/loginImport';
import type { LoginCredentials } from '../../types/logins';
import { extractHost } from '../url/urlHost';
import { findColumnIndexes } from './loginCsvColumns';
import { type ColumnRole, isMetadataHeader } from './loginCsvHeaders';
import { type CsvTable, hasContent } from './loginCsvTable';

const EXPORT_HEADERS = ['name', 'url', 'username', 'password', 'note', 'otpauth'];

const LASTPASS_NOTE_URL = 'http://sn';

/** A URL may contain a comma, so only a list column is split at every one. NordPass's list is a JSON array. */
function splitAddresses(urlCells: string[], listCells: string[]): string[] {
    return [
        ...urlCells.flatMap(cell => cell.split(/,\s|\n/)),
        ...listCells.flatMap(cell => cell.split(/[,"\n]/)),
    ].filter(address => address && address.trim() !== LASTPASS_NOTE_URL);
}

/** Reads each row of `table`, given a role for each column. */
export function readCsvRecords({ headers, rows, columnCount }: CsvTable, roles: readonly ColumnRole[]): LoginRecord[] {
    const indexesByRole = new Map(roles.map(role => [role, findColumnIndexes(roles, role)]));
    const customIndexes = findColumnIndexes(roles, 'ignored').filter(
        index => !isMetadataHeader(headers?.[index] ?? ''),
    );
    // RoboForm's last column continues past the header, with a cell such as `User ID$,,,txt,ada` for each form field.
    const allowsExtraCells = /fields ?v\d+$/i.test(headers?.filter(hasContent).at(-1) ?? '');

    return rows.map(({ rowNumber, cells, hasQuoteError }) => {
        const listCells = (role: ColumnRole): string[] =>
            (indexesByRole.get(role) ?? []).map(index => cells[index]).filter(Boolean);
        const [username = ''] = [...listCells('username'), ...listCells('secondUsername')].filter(hasContent);
        const [password = ''] = listCells('password');
        const extraCells = cells.slice(columnCount).filter(hasContent);
        const isCustomValue = (cell = ''): boolean =>
            hasContent(cell) && ![username, password].some(value => value && `,${cell}`.endsWith(`,${value}`));
        return {
            rowNumber,
            title: listCells('title').at(0) ?? '',
            addresses: splitAddresses(listCells('url'), listCells('urlList')),
            username,
            password,
            note: listCells('note').join('\n'),
            totp: listCells('totp').at(0) ?? '',
            hasCustomFields: [...customIndexes.map(index => cells[index]), ...extraCells].some(isCustomValue),
            isMalformed: hasQuoteError || (extraCells.length > 0 && !allowsExtraCells),
        };
    });
}

/**
 * Writes Chrome's columns, and then Safari's column for one-time codes. Cells get no prefix against spreadsheet
 * formulas, because importers would keep it.
 */
export function formatLoginCsv(logins: LoginCredentials[]): string {
    const rows = logins.map(({ origin, username, password, note = '', totpUri = '' }) => [
        extractHost(origin),
        `${origin}/`,
        username,
        password,
        note,
        totpUri,
    ]);
    return `${Papa.unparse([EXPORT_HEADERS, ...rows])}\r\n`;
}
