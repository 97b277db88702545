import { readExcludedOrigins } from '../../storage/loginExclusions';
import { readLogins, readLoginsById, type RowRange } from '../../storage/logins';
import type { SavedLogin } from '../../types/logins';
import type { AppThunk } from '../core/types';

export function listLogins(spaceId: string, searchQuery = '', range?: RowRange): AppThunk<Promise<SavedLogin[]>> {
    return (_dispatch, _getState, { database }) => readLogins(database, spaceId, searchQuery, range);
}

export function findLogin(spaceId: string, loginId: string): AppThunk<Promise<SavedLogin | null>> {
    return async (_dispatch, _getState, { database }) =>
        (await readLoginsById(database, spaceId, [loginId])).at(0) ?? null;
}

export function listExcludedOrigins(spaceId: string): AppThunk<Promise<string[]>> {
    return (_dispatch, _getState, { database }) => readExcludedOrigins(database, spaceId);
}
