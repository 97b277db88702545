import { readExcludedOrigins } from '../../storage/loginExclusions';
import { countLogins, readLogins, readLoginsById } from '../../storage/logins';
import type { SavedLogin } from '../../types/logins';
import type { AppThunk } from '../types';

export interface LoginListing {
    logins: SavedLogin[];
    /** The number of logins in the Space, whatever the search. */
    totalCount: number;
}

export function listLogins(spaceId: string, searchQuery = '', limit?: number): AppThunk<Promise<LoginListing>> {
    return async (_dispatch, _getState, { database }) => ({
        logins: await readLogins(database, spaceId, searchQuery, limit),
        totalCount: await countLogins(database, spaceId),
    });
}

export function findLogin(spaceId: string, loginId: string): AppThunk<Promise<SavedLogin | null>> {
    return async (_dispatch, _getState, { database }) =>
        (await readLoginsById(database, spaceId, [loginId])).at(0) ?? null;
}

export function listExcludedOrigins(spaceId: string): AppThunk<Promise<string[]>> {
    return (_dispatch, _getState, { database }) => readExcludedOrigins(database, spaceId);
}
