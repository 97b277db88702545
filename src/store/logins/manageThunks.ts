import type { Database } from '../../storage/database';
import { markErasurePending } from '../../storage/eraseDeletedText';
import {
    deleteLoginRows,
    readLoginsByAccount,
    readLoginsById,
    updateLoginRows,
    writeLoginRows,
} from '../../storage/logins';
import {
    prepareLoginUpdate,
    prepareNewLogin,
    readOptionalSecret,
    readPassword,
    writePasswords,
} from '../../storage/loginSecrets';
import type { LoginCredentials, SavedLogin } from '../../types/logins';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { requireSpace } from '../spaces/spaceThunks';
import { enqueueLoginWrite } from './loginQueue';
import { requireUnlocked } from './passwordLock';
import { planLoginMerge } from './planLoginMerge';

export type PasswordVersion = 'current' | 'previous';

export interface MoveResult {
    movedCount: number;
    /** The logins that stayed, because merging them into the target Space's would lose a secret. */
    conflictCount: number;
}

async function requireLogin(database: Database, spaceId: string, loginId: string): Promise<SavedLogin> {
    const login = (await readLoginsById(database, spaceId, [loginId])).at(0);
    if (!login) {
        throw new RefusalError('That login is no longer in this Space.');
    }
    return login;
}

async function requireUniqueAccount(database: Database, login: SavedLogin): Promise<void> {
    const existingLogin = (await readLoginsByAccount(database, login.spaceId, [login])).get(getAccountKey(login));
    if (existingLogin && existingLogin.id !== login.id) {
        throw new RefusalError('This Space already has a login with that username for this website.');
    }
}

function readLoginSecret(
    spaceId: string,
    loginId: string,
    refName: 'secretRef' | 'previousSecretRef' | 'noteSecretRef',
): AppThunk<Promise<string | null>> {
    return async (_dispatch, getState, { database, services }) => {
        requireUnlocked(getState(), spaceId);
        const login = await requireLogin(database, spaceId, loginId);
        return readOptionalSecret(services.secretStore, login[refName]);
    };
}

/** Resolves null if the login has no such password or it cannot be read. */
export function readLoginPassword(
    spaceId: string,
    loginId: string,
    version: PasswordVersion = 'current',
): AppThunk<Promise<string | null>> {
    const refName = version === 'current' ? 'secretRef' : 'previousSecretRef';
    return async dispatch => (await dispatch(readLoginSecret(spaceId, loginId, refName))) || null;
}

/** Resolves an empty string if the login has no note, and null if it cannot be read. */
export function readLoginNote(spaceId: string, loginId: string): AppThunk<Promise<string | null>> {
    return readLoginSecret(spaceId, loginId, 'noteSecretRef');
}

export function addLogin(spaceId: string, credentials: LoginCredentials): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services }) => {
        requireSpace(getState(), spaceId);
        const write = prepareNewLogin(spaceId, credentials);
        await requireUniqueAccount(database, write.login);
        await writePasswords(database, services.secretStore, [write]);
    });
}

/** An empty `password` keeps the stored one; `SecretChanges` describes the rest. A draft becomes an ordinary login. */
export function editLogin(
    spaceId: string,
    loginId: string,
    { origin, username, password, note, totpUri }: LoginCredentials,
): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services: { secretStore } }) => {
        requireUnlocked(getState(), spaceId);
        const login = { ...(await requireLogin(database, spaceId, loginId)), origin, username, isDraft: false };
        await requireUniqueAccount(database, login);
        const isNewPassword = password !== '' && password !== (await readPassword(secretStore, login.secretRef));
        const changes = { password: isNewPassword ? password : undefined, note, totpUri };
        await writePasswords(database, secretStore, [prepareLoginUpdate(login, changes)]);
    });
}

/** Does nothing if the password that `requestedLogin` had as its previous one is already the current one. */
function swapPasswords(requestedLogin: SavedLogin): AppThunk<Promise<void>> {
    const { id, spaceId } = requestedLogin;
    return enqueueLoginWrite(async (dispatch, _getState, { database }) => {
        const login = await requireLogin(database, spaceId, id);
        const { secretRef, previousSecretRef } = login;
        if (secretRef === requestedLogin.previousSecretRef) {
            return;
        }
        if (!previousSecretRef || (await dispatch(readLoginPassword(spaceId, id, 'previous'))) === null) {
            throw new RefusalError("The previous password can't be read, so the current one was kept.");
        }
        await writeLoginRows(database, [
            { ...login, secretRef: previousSecretRef, previousSecretRef: secretRef, passwordChangedAt: Date.now() },
        ]);
    });
}

/** Swaps the current and previous passwords. Calls that overlap swap them once. */
export function restorePreviousPassword(spaceId: string, loginId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) =>
        dispatch(swapPasswords(await requireLogin(database, spaceId, loginId)));
}

export function deleteLogins(spaceId: string, loginIds: readonly string[]): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database }) => {
        requireUnlocked(getState(), spaceId);
        await database.transaction().execute(async transaction => {
            await deleteLoginRows(transaction, spaceId, loginIds);
            await markErasurePending(transaction);
        });
    });
}

/** A login whose account the target Space already has is merged into that login. */
export function moveLogins(
    spaceId: string,
    loginIds: readonly string[],
    targetSpaceId: string,
): AppThunk<Promise<MoveResult>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services: { secretStore } }) => {
        requireUnlocked(getState(), spaceId);
        requireSpace(getState(), targetSpaceId);
        const logins = await readLoginsById(database, spaceId, loginIds);
        const targetLogins = await readLoginsByAccount(database, targetSpaceId, logins);
        const movedIds: string[] = [];
        const mergedIds: string[] = [];
        for (const login of logins) {
            const targetLogin = targetLogins.get(getAccountKey(login));
            if (!targetLogin || targetLogin.id === login.id || login.isDraft) {
                movedIds.push(login.id);
                continue;
            }
            const changes = await planLoginMerge(secretStore, login, targetLogin);
            if (changes) {
                // The target only gains secrets, so an interruption before the deletion below loses none.
                await writePasswords(database, secretStore, [prepareLoginUpdate(targetLogin, changes)]);
                mergedIds.push(login.id);
            }
        }
        await database.transaction().execute(async transaction => {
            await updateLoginRows(transaction, spaceId, movedIds, { spaceId: targetSpaceId });
            await deleteLoginRows(transaction, spaceId, mergedIds);
        });
        const movedCount = movedIds.length + mergedIds.length;
        return { movedCount, conflictCount: logins.length - movedCount };
    });
}
