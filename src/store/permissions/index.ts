import type { Effect } from '../effectContext';

export const permissionReducers = {};

export const permissionEffects: Effect[] = [];
