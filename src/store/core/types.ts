import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Database } from '../../storage/database';
import type { Services } from '../../types/services';
// eslint-disable-next-line import/no-restricted-paths -- a type only, so no module is loaded
import type { rootReducer } from '../app/rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies {
    services: Services;
    database: Database;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
