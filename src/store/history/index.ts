import type { Effect } from '../core/effectContext';
import { reduceHistory } from './historyReducer';
import { recordFavicons } from './recordFavicons';
import { recordHistory } from './recordHistory';

export const historyReducers = { history: reduceHistory };

export const historyEffects: Effect[] = [recordHistory, recordFavicons];
