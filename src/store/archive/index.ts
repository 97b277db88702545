import type { Effect } from '../core/effectContext';
import { reduceArchiveRevision } from './archiveRevision';
import { autoArchiveTabs } from './autoArchiveTabs';

export const archiveReducers = { archiveRevision: reduceArchiveRevision };

export const archiveEffects: Effect[] = [autoArchiveTabs];
