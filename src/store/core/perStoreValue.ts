import type { AppThunk, ThunkDependencies } from './types';

/**
 * Declares mutable state that lives as long as a store but outside Redux: queues, timers, secrets.
 * Dispatching the returned thunk creator's result gives that store's instance.
 */
export function definePerStoreValue<Value extends object>(createValue: () => Value): () => AppThunk<Value> {
    const valueByStore = new WeakMap<ThunkDependencies, Value>();
    return () => (_dispatch, _getState, dependencies) => {
        const value = valueByStore.get(dependencies) ?? createValue();
        valueByStore.set(dependencies, value);
        return value;
    };
}
