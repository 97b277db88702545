import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ChangeOrigin, ChangeSet, RecordLists, RecordMaps } from '../../types/records';
import { applyChanges } from '../../utils/records/records';
import { buildTabListsBySpaceId, updateTabLists, type TabListsBySpaceId } from '../../utils/sidebar/tabLists';

interface RecordsState extends RecordMaps {
    /** An index of `tabs`, so that the sidebar is not rebuilt from every tab after each commit. */
    tabListsBySpaceId: TabListsBySpaceId;
}

const EMPTY_RECORDS: RecordsState = {
    spaces: new Map(),
    themes: new Map(),
    tabs: new Map(),
    folders: new Map(),
    splitGroups: new Map(),
    searchEngines: new Map(),
    searchDefaults: new Map(),
    tabListsBySpaceId: new Map(),
};

export const recordsLoaded = createAction<RecordLists>('records/loaded');

interface Commit {
    changes: ChangeSet;
    origin: ChangeOrigin;
    /** The state after `changes`, if the commit has built it already. */
    nextRecords?: RecordsState;
}

export const changesCommitted = createAction<Commit>('records/committed');

/** A plain reducer over Maps: Immer would proxy and freeze each of many thousand tabs. */
export function reduceRecords(state: RecordsState = EMPTY_RECORDS, action: UnknownAction): RecordsState {
    if (recordsLoaded.match(action)) {
        const tabListsBySpaceId = buildTabListsBySpaceId(action.payload.tabs);
        return { ...applyChanges(EMPTY_RECORDS, action.payload), tabListsBySpaceId };
    }
    if (!changesCommitted.match(action)) {
        return state;
    }
    const { changes, nextRecords } = action.payload;
    if (nextRecords) {
        return nextRecords;
    }
    const records = applyChanges(state, changes);
    const tabListsBySpaceId = updateTabLists(state.tabListsBySpaceId, state.tabs, records.tabs, changes.tabs ?? []);
    return records === state ? state : { ...records, tabListsBySpaceId };
}
