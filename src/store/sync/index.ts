import { syncReducer } from './syncSlice';

export const syncReducers = { sync: syncReducer };
