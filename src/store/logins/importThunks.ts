import { readLoginsByAccount } from '../../storage/logins';
import {
    type LoginWrite,
    prepareNewLogin,
    preparePasswordUpdate,
    readPassword,
    writePasswords,
} from '../../storage/loginSecrets';
import type { ImportEntry, ImportStatus, LoginCredentials } from '../../types/logins';
import type { ProgressListener } from '../../types/progress';
import { splitIntoChunks } from '../../utils/collections';
import { logError } from '../../utils/log';
import { assertLoginCsvSize, type ParsedLoginCsv, parseLoginCsv } from '../../utils/logins/loginCsv';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { requireSpace } from '../spaces/spaceThunks';
import { enqueueLoginWrite } from './loginQueue';
import { runFilePicker } from './passwordLock';

/** Holds passwords, so it belongs in component state only. */
export interface ImportPreview extends Omit<ParsedLoginCsv, 'logins'> {
    entries: ImportEntry[];
}

export interface ImportSummary {
    addedCount: number;
    replacedCount: number;
    /** The entries that were not stored because a write failed. */
    failedCount: number;
}

/** Each chunk is stored completely or not at all. */
const ENTRIES_PER_CHUNK = 50;

function getImportStatus(password: string, knownPasswords: Set<string | null>): ImportStatus {
    if (knownPasswords.size === 0) {
        return 'new';
    }
    return knownPasswords.has(password) ? 'duplicate' : 'conflict';
}

/** Reads a saved password only for an account that the file also has. An unreadable one counts as different. */
function compareWithSpace(spaceId: string, logins: LoginCredentials[]): AppThunk<Promise<ImportEntry[]>> {
    return async (_dispatch, _getState, { database, services }) => {
        const savedLogins = await readLoginsByAccount(database, spaceId, logins);
        const passwordsByAccount = new Map<string, Set<string | null>>();
        const entries: ImportEntry[] = [];
        for (const login of logins) {
            const accountKey = getAccountKey(login);
            const savedLogin = savedLogins.get(accountKey);
            const knownPasswords = passwordsByAccount.get(accountKey) ?? new Set();
            if (savedLogin && knownPasswords.size === 0) {
                knownPasswords.add(await readPassword(services.secretStore, savedLogin.secretRef));
            }
            entries.push({ ...login, status: getImportStatus(login.password, knownPasswords) });
            passwordsByAccount.set(accountKey, knownPasswords.add(login.password));
        }
        return entries;
    };
}

/** Lets the user pick a CSV file, and stores nothing. Resolves null if the user cancels. */
export function previewLoginImport(spaceId: string): AppThunk<Promise<ImportPreview | null>> {
    return async (dispatch, _getState, { services }) => {
        const file = await dispatch(runFilePicker(() => services.files.pickFile()));
        if (!file) {
            return null;
        }
        assertLoginCsvSize(file.byteCount);
        const { logins, ...omissions } = await parseLoginCsv(await file.readText());
        if (logins.length === 0 && omissions.skippedRows.length === 0) {
            throw new RefusalError('This file has a header row but no logins.');
        }
        return { entries: await dispatch(compareWithSpace(spaceId, logins)), ...omissions };
    };
}

/** Replaces a password only for an entry that the preview showed as a conflict. */
function importChunk(spaceId: string, entries: ImportEntry[]): AppThunk<Promise<LoginWrite[]>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services }) => {
        requireSpace(getState(), spaceId);
        const savedLogins = await readLoginsByAccount(database, spaceId, entries);
        const writes: LoginWrite[] = [];
        for (const entry of entries) {
            const savedLogin = savedLogins.get(getAccountKey(entry));
            if (!savedLogin || entry.status === 'conflict') {
                const write = savedLogin
                    ? preparePasswordUpdate(savedLogin, entry.password)
                    : prepareNewLogin(spaceId, entry);
                savedLogins.set(getAccountKey(entry), write.login);
                writes.push(write);
            }
        }
        await writePasswords(database, services.secretStore, writes);
        return writes;
    });
}

/** Stores the chosen `entries`, and stops at the first failure. */
export function importLogins(
    spaceId: string,
    entries: ImportEntry[],
    onProgress?: ProgressListener,
): AppThunk<Promise<ImportSummary>> {
    return async dispatch => {
        const summary = { addedCount: 0, replacedCount: 0 };
        let processedCount = 0;
        try {
            for (const chunk of splitIntoChunks(entries, ENTRIES_PER_CHUNK)) {
                for (const { login } of await dispatch(importChunk(spaceId, chunk))) {
                    summary[login.previousSecretRef ? 'replacedCount' : 'addedCount'] += 1;
                }
                processedCount += chunk.length;
                onProgress?.(processedCount / entries.length);
            }
        } catch (error) {
            logError(`Login import stopped after ${processedCount} of ${entries.length} entries`, error);
        }
        return { ...summary, failedCount: entries.length - processedCount };
    };
}
