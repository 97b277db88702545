import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ChangeOrigin, ChangeSet, RecordLists, RecordMaps } from '../../types/records';
import { applyChanges } from '../../utils/records';

const EMPTY_RECORDS: RecordMaps = {
    spaces: new Map(),
    themes: new Map(),
    tabs: new Map(),
    folders: new Map(),
    splitGroups: new Map(),
    searchEngines: new Map(),
    searchDefaults: new Map(),
};

export const recordsLoaded = createAction<RecordLists>('records/loaded');

export const changesCommitted = createAction<{ changes: ChangeSet; origin: ChangeOrigin }>('records/committed');

/** A plain reducer over Maps: Immer would proxy and freeze each of many thousand tabs. */
export function reduceRecords(records: RecordMaps = EMPTY_RECORDS, action: UnknownAction): RecordMaps {
    if (recordsLoaded.match(action)) {
        return applyChanges(EMPTY_RECORDS, action.payload);
    }
    return changesCommitted.match(action) ? applyChanges(records, action.payload.changes) : records;
}
