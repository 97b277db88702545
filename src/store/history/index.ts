import type { Effect } from '../effectContext';

export const historyReducers = {};

export const historyEffects: Effect[] = [];
