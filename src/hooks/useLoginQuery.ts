import { useEffect, useState } from 'react';
import type { AppThunk } from '../store/core/types';
import { logError } from '../utils/log';
import { useAppDispatch, useAppSelector } from './storeHooks';

export interface LoginQueryResult<Data> {
    /** Undefined before the first result and after a failure. */
    data: Data | undefined;
    hasFailed: boolean;
}

/** Runs `query`, which must be memoized, and runs it again after each write to logins. */
export function useLoginQuery<Data>(query: AppThunk<Promise<Data>>): LoginQueryResult<Data> {
    const dispatch = useAppDispatch();
    const revision = useAppSelector(state => state.logins.revision);
    const [result, setResult] = useState<LoginQueryResult<Data>>({ data: undefined, hasFailed: false });

    useEffect(() => {
        let isCurrent = true;
        dispatch(query)
            .then(data => ({ data, hasFailed: false }))
            .catch(error => {
                logError('Failed to read logins', error);
                return { data: undefined, hasFailed: true };
            })
            .then(nextResult => isCurrent && setResult(nextResult));
        return () => {
            isCurrent = false;
        };
    }, [dispatch, query, revision]);

    return result;
}
