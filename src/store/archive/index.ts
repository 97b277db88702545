import type { Effect } from '../effectContext';

export const archiveReducers = {};

export const archiveEffects: Effect[] = [];
