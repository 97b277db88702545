import { classifyHeader, type ColumnRole } from './loginCsvHeaders';
import type { CsvTable } from './loginCsvTable';
import { parseLoginOrigin } from './loginOrigin';

export interface ColumnDetection {
    /** One for each column. */
    roles: ColumnRole[];
    /** True if the user must confirm `roles`: the file has no header, or two columns could be meant. */
    isUncertain: boolean;
}

/** A row has one value for each of these, so columns can share one only if they never disagree. */
const SINGLE_VALUE_ROLES: ColumnRole[] = ['url', 'username', 'password', 'totp'];

const SAMPLE_ROW_COUNT = 10;

export function findColumnIndexes(roles: readonly ColumnRole[], ...matchedRoles: ColumnRole[]): number[] {
    return matchedRoles.flatMap(matchedRole => roles.flatMap((role, index) => (role === matchedRole ? index : [])));
}

/** Gives a column `newRole`, and takes it from any other column that cannot share it. */
export function assignColumnRole(roles: readonly ColumnRole[], columnIndex: number, newRole: ColumnRole): ColumnRole[] {
    const displacedRole = newRole === 'username' ? 'secondUsername' : 'ignored';
    const newRoles = roles.map(role => (role === newRole && SINGLE_VALUE_ROLES.includes(role) ? displacedRole : role));
    newRoles[columnIndex] = newRole;
    return newRoles;
}

export function hasRequiredColumns(roles: readonly ColumnRole[]): boolean {
    return roles.includes('password') && (roles.includes('url') || roles.includes('urlList'));
}

/** True if some row has two different values in the columns at `columnIndexes`. */
function doColumnsDisagree({ rows }: CsvTable, columnIndexes: number[]): boolean {
    return (
        columnIndexes.length > 1 &&
        rows.some(({ cells }) => new Set(columnIndexes.map(index => cells[index]?.trim()).filter(Boolean)).size > 1)
    );
}

/** Only addresses can be recognized by their values. A password taken for a username would be stored unencrypted. */
function detectRolesByValue({ rows, columnCount }: CsvTable): ColumnRole[] {
    const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
    const addressCounts = Array.from(
        { length: columnCount },
        (_item, index) => sampleRows.filter(({ cells }) => parseLoginOrigin(cells[index] ?? '')).length,
    );
    const schemeIndex = sampleRows[0].cells.findIndex(cell => /^\s*https?:\/\//i.test(cell));
    const urlIndex = schemeIndex >= 0 ? schemeIndex : addressCounts.indexOf(Math.max(...addressCounts));
    return addressCounts.map((_count, index) => (index === urlIndex ? 'url' : 'ignored'));
}

export function detectColumns(table: CsvTable): ColumnDetection {
    const { headers } = table;
    if (!headers) {
        return { roles: detectRolesByValue(table), isUncertain: true };
    }
    let roles = headers.map(classifyHeader);
    let isAmbiguous = false;
    for (const role of SINGLE_VALUE_ROLES) {
        // The least qualified header is the likeliest: "Password" before "Old Password".
        const candidateIndexes = findColumnIndexes(roles, role)
            .sort((first, second) => headers[first].length - headers[second].length)
            .concat(role === 'username' ? findColumnIndexes(roles, 'secondUsername') : []);
        const isContested = doColumnsDisagree(table, candidateIndexes);
        isAmbiguous ||= isContested;
        if (isContested || (candidateIndexes.length > 0 && !roles.includes(role))) {
            roles = assignColumnRole(roles, candidateIndexes[0], role);
        }
    }
    return { roles, isUncertain: isAmbiguous || !hasRequiredColumns(roles) || !roles.includes('username') };
}
