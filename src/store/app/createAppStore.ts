import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { logError } from '../../utils/log';
import type { AppStore, ThunkDependencies } from '../core/types';
import { rootReducer } from './rootReducer';

export function createAppStore(dependencies: ThunkDependencies): AppStore {
    const listenerMiddleware = createListenerMiddleware({
        onError: error => logError('Action listener failed', error),
    });
    return configureStore({
        reducer: rootReducer,
        devTools: false,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument: dependencies },
                // Records are held in Maps, and both checks would walk every tab on every action.
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(listenerMiddleware.middleware),
    });
}
