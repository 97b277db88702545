import type { Folder, Space, SplitGroup, Tab } from '../../types/records';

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
