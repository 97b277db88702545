import { syncReducer } from '../syncStatus/syncSlice';

export const syncReducers = { sync: syncReducer };
