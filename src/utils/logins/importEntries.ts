import { MAX_NOTE_LENGTH } from '../../constants/loginLimits';
import type { FileLogin, ImportEntry, ImportPreview, ImportStatus, OmittedRow } from '../../types/loginImport';
import type { StoredSecrets } from '../../types/logins';
import { groupByKey, toggleSetMember } from '../collections';
import { formatOrigin } from '../url/formatOrigin';
import { getAccountKey } from './loginMatching';
import { areTotpSecretsInConflict, mergeSecrets } from './loginMerge';

const SECRET_NAMES = ['password', 'note', 'totpUri'] as const;

function isInConflict(stored: StoredSecrets, login: FileLogin): boolean {
    const hasOtherPassword = stored.password !== null && stored.password !== login.password;
    return hasOtherPassword || areTotpSecretsInConflict(stored.totpUri, login.totpUri);
}

function getImportStatus(stored: StoredSecrets | null, login: FileLogin): ImportStatus {
    if (!stored) {
        return 'new';
    }
    if (isInConflict(stored, login)) {
        return 'conflict';
    }
    const changes = mergeSecrets(stored, login);
    const changedNames = SECRET_NAMES.filter(name => name in changes);
    if (changedNames.length === 0) {
        return 'duplicate';
    }
    return changedNames.some(name => stored[name] === null) ? 'repair' : 'extension';
}

/**
 * Compares a file's logins for one account with the Space's secrets for it, or with null if it has none. A login that
 * agrees with an earlier one becomes a duplicate, and gives that one its note and one-time code.
 */
export function planAccountImport(logins: readonly FileLogin[], stored: StoredSecrets | null): ImportEntry[] {
    const distinctLogins: FileLogin[] = [];
    const repeatedEntries: ImportEntry[] = [];
    const loginsByPassword = groupByKey(logins, login => login.password);
    for (const samePasswordLogins of loginsByPassword.values()) {
        const [firstLogin, ...laterLogins] = samePasswordLogins;
        const mergedLogin = { ...firstLogin };
        distinctLogins.push(mergedLogin);
        for (const login of laterLogins) {
            if (isInConflict(mergedLogin, login) || mergedLogin.note.length + login.note.length > MAX_NOTE_LENGTH) {
                distinctLogins.push(login);
            } else {
                Object.assign(mergedLogin, mergeSecrets(mergedLogin, login));
                repeatedEntries.push({ ...login, status: 'duplicate', hasAlternative: false });
            }
        }
    }
    const entries = distinctLogins.map(login => ({ ...login, status: getImportStatus(stored, login) }));
    const isChoice = entries.filter(entry => entry.status !== 'duplicate').length > 1;
    return entries
        .map(entry => ({ ...entry, hasAlternative: isChoice && entry.status !== 'duplicate' }))
        .concat(repeatedEntries);
}

export function hasImportableEntry({ entries }: ImportPreview): boolean {
    return entries.some(entry => entry.status !== 'duplicate');
}

/** Adds each of `entries` that replaces nothing readable, unless its account already has a selected entry. */
export function selectSafeEntries(
    entries: readonly ImportEntry[],
    selectedEntries: ReadonlySet<ImportEntry> = new Set(),
): Set<ImportEntry> {
    const safeEntries = entries.filter(({ status }) => status !== 'conflict' && status !== 'duplicate');
    return new Set(keepFirstPerAccount([...selectedEntries, ...safeEntries]));
}

export function keepFirstPerAccount(entries: readonly ImportEntry[]): ImportEntry[] {
    return [...groupByKey(entries, getAccountKey).values()].map(([firstEntry]) => firstEntry);
}

/** Selecting an entry deselects its alternatives. */
export function toggleImportEntry(selectedEntries: ReadonlySet<ImportEntry>, entry: ImportEntry): Set<ImportEntry> {
    return entry.hasAlternative && !selectedEntries.has(entry)
        ? new Set(keepFirstPerAccount([entry, ...selectedEntries]))
        : toggleSetMember(selectedEntries, entry);
}

/** Lists, in file order, the rows with a secret that only the file has once `importedEntries` are stored. */
export function listRowsWithUnsavedSecrets(
    { entries, skippedRows, partialRows }: ImportPreview,
    importedEntries: ReadonlySet<ImportEntry>,
): OmittedRow[] {
    const unselectedRows = entries
        .filter(entry => entry.status !== 'duplicate' && !importedEntries.has(entry))
        .map(({ rowNumber, title, origin }): OmittedRow => ({
            rowNumber,
            title: title || formatOrigin(origin),
            reasons: ['unselected'],
            hasSecret: true,
        }));
    const rows = [...skippedRows, ...partialRows, ...unselectedRows].filter(row => row.hasSecret);
    return sortByRowNumber([...new Map(rows.map(row => [row.rowNumber, row])).values()]);
}

export function sortByRowNumber(rows: OmittedRow[]): OmittedRow[] {
    return rows.sort((first, second) => first.rowNumber - second.rowNumber);
}
