import type { Effect } from '../effectContext';

export const pageToolReducers = {};

export const pageToolEffects: Effect[] = [];
