import { useEffect, useState } from 'react';
import type { AppThunk } from '../store/core/types';
import { logError } from '../utils/log';
import { useAppDispatch } from './storeHooks';

export interface AsyncResult<Value> {
    /** Undefined until the query settles, and after a failure. */
    value: Value | undefined;
    hasFailed: boolean;
}

/** Dispatches `query`, which must be memoized. A new `revision` runs it again, and keeps the last result meanwhile. */
export function useAsyncValue<Value>(query: AppThunk<Promise<Value>>, revision = 0): AsyncResult<Value> {
    const dispatch = useAppDispatch();
    const [result, setResult] = useState<AsyncResult<Value> & { query: unknown }>();

    useEffect(() => {
        let isCurrent = true;
        dispatch(query)
            .then(value => ({ value, hasFailed: false }))
            .catch(error => {
                logError('Query failed', error);
                return { value: undefined, hasFailed: true };
            })
            .then(nextResult => isCurrent && setResult({ ...nextResult, query }));
        return () => {
            isCurrent = false;
        };
    }, [dispatch, query, revision]);

    return result?.query === query ? result : { value: undefined, hasFailed: false };
}
