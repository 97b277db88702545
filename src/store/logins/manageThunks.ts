import type { Database } from '../../storage/database';
import { markErasurePending } from '../../storage/eraseDeletedText';
import {
    deleteLoginRows,
    readLoginsByAccount,
    readLoginsById,
    updateLoginRows,
    writeLoginRows,
} from '../../storage/logins';
import { prepareNewLogin, preparePasswordUpdate, readPassword, writePasswords } from '../../storage/loginSecrets';
import type { LoginCredentials, SavedLogin } from '../../types/logins';
import type { SecretStore } from '../../types/persistence';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { requireSpace } from '../spaces/spaceThunks';
import { enqueueLoginWrite } from './loginQueue';
import { requireUnlocked } from './passwordLock';

export type PasswordVersion = 'current' | 'previous';

export interface MoveResult {
    movedCount: number;
    /** The logins that stayed, because the target Space has the same account with another password. */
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

async function haveSamePassword(secretStore: SecretStore, first: SavedLogin, second: SavedLogin): Promise<boolean> {
    const password = await readPassword(secretStore, first.secretRef);
    return password !== null && password === (await readPassword(secretStore, second.secretRef));
}

/** Resolves null if the keystore cannot supply the password. */
export function readLoginPassword(
    spaceId: string,
    loginId: string,
    version: PasswordVersion = 'current',
): AppThunk<Promise<string | null>> {
    return async (_dispatch, getState, { database, services }) => {
        requireUnlocked(getState(), spaceId);
        const login = await requireLogin(database, spaceId, loginId);
        const secretRef = version === 'current' ? login.secretRef : login.previousSecretRef;
        return secretRef === null ? null : readPassword(services.secretStore, secretRef);
    };
}

export function addLogin(spaceId: string, credentials: LoginCredentials): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services }) => {
        requireSpace(getState(), spaceId);
        const write = prepareNewLogin(spaceId, credentials);
        await requireUniqueAccount(database, write.login);
        await writePasswords(database, services.secretStore, [write]);
    });
}

/** An empty `password` keeps the stored one. Editing a draft makes it an ordinary login. */
export function editLogin(
    spaceId: string,
    loginId: string,
    { origin, username, password }: LoginCredentials,
): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services: { secretStore } }) => {
        requireUnlocked(getState(), spaceId);
        const login = { ...(await requireLogin(database, spaceId, loginId)), origin, username, isDraft: false };
        await requireUniqueAccount(database, login);
        if (password && password !== (await readPassword(secretStore, login.secretRef))) {
            await writePasswords(database, secretStore, [preparePasswordUpdate(login, password)]);
        } else {
            await writeLoginRows(database, [login]);
        }
    });
}

/** Swaps the current and previous passwords, so a second call undoes the first. */
export function restorePreviousPassword(spaceId: string, loginId: string): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (dispatch, _getState, { database }) => {
        const login = await requireLogin(database, spaceId, loginId);
        const { secretRef, previousSecretRef } = login;
        if (!previousSecretRef || (await dispatch(readLoginPassword(spaceId, loginId, 'previous'))) === null) {
            throw new RefusalError("The previous password can't be read, so the current one was kept.");
        }
        await writeLoginRows(database, [
            { ...login, secretRef: previousSecretRef, previousSecretRef: secretRef, passwordChangedAt: Date.now() },
        ]);
    });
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

/** A login that the target Space already has, with the same password, is merged into it. */
export function moveLogins(
    spaceId: string,
    loginIds: readonly string[],
    targetSpaceId: string,
): AppThunk<Promise<MoveResult>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services }) => {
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
            } else if (await haveSamePassword(services.secretStore, login, targetLogin)) {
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
