import type { Effect } from '../store/effectContext';

export const syncEffects: Effect[] = [];
