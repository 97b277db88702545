import { RECORD_TABLE_NAMES } from '../../constants/records';
import type {
    ChangeSet,
    Folder,
    RecordEntry,
    SearchEngine,
    Space,
    SplitGroup,
    SyncedRecord,
    Tab,
} from '../../types/records';

export function toTabTombstone(tab: Tab): Tab {
    return { ...tab, deleted: true, url: '', title: '', savedUrl: null };
}

export function toFolderTombstone(folder: Folder): Folder {
    return { ...folder, deleted: true, name: '' };
}

export function toSpaceTombstone(space: Space): Space {
    return { ...space, deleted: true, name: '', iconValue: '', dataStoreId: '' };
}

export function toSplitGroupTombstone(group: SplitGroup): SplitGroup {
    return { ...group, deleted: true };
}

export function toSearchEngineTombstone(engine: SearchEngine): SearchEngine {
    return { ...engine, deleted: true, name: '', template: '' };
}

export function listTombstones(changes: ChangeSet): RecordEntry[] {
    return RECORD_TABLE_NAMES.flatMap(tableName => {
        const records: SyncedRecord[] = changes[tableName] ?? [];
        return records.filter(({ deleted }) => deleted).map(record => ({ tableName, record }));
    });
}
