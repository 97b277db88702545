import type { Effect } from '../effectContext';

export const loginReducers = {};

export const loginEffects: Effect[] = [];
