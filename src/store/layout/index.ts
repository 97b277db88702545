import type { Effect } from '../effectContext';

export const layoutReducers = {};

export const layoutEffects: Effect[] = [];
