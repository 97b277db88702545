import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { FIRST_SPACE_ID } from '../../constants/recordIds';
import type { ChangeSet, RecordLists, Space, Tab } from '../../types/records';
import { indexById } from '../collections';
import { stampChanges } from '../records/records';
import { createPersonalSpace } from '../records/spaces';

/** A Space and its live synced records. */
export interface SpaceSnapshot extends Pick<RecordLists, 'themes' | 'tabs' | 'folders' | 'splitGroups'> {
    space: Space;
}

/**
 * Makes the Space a new one to the server. `successor` takes its old `syncId` under a new local id, so that the records
 * which name that id stay out of this Space. Each record is stamped just above its previous stamp: it must be pushed,
 * but other devices must not take an old tab for a recently used one.
 */
export function renewSyncId({ space, themes, ...contents }: SpaceSnapshot, successor: Space): ChangeSet {
    const themeId = createUuid();
    const records = {
        ...contents,
        spaces: [{ ...space, syncId: createUuid(), themeId }],
        themes: themes.map(theme => ({ ...theme, id: themeId })),
    };
    const { spaces = [], ...otherChanges } = stampChanges(records, 0);
    // The Space must release its syncId before the successor takes it.
    return { ...otherChanges, spaces: [...spaces, { ...successor, id: createUuid() }] };
}

/** Gives each tab, folder and group the id that `getNewId` returns, and keeps the references between them. */
export function reassignContentIds(snapshot: SpaceSnapshot, getNewId: (id: string) => string): SpaceSnapshot {
    return {
        ...snapshot,
        tabs: snapshot.tabs.map(tab => ({
            ...tab,
            id: getNewId(tab.id),
            folderId: tab.folderId && getNewId(tab.folderId),
            splitGroupId: tab.splitGroupId && getNewId(tab.splitGroupId),
        })),
        folders: snapshot.folders.map(folder => ({
            ...folder,
            id: getNewId(folder.id),
            parentId: folder.parentId && getNewId(folder.parentId),
        })),
        splitGroups: snapshot.splitGroups.map(group => ({ ...group, id: getNewId(group.id) })),
    };
}

/**
 * Finds the saved pages that the device which deleted their Space had not seen. It deleted those that it had seen
 * in the same commit or before, and deletes any other when it pulls it.
 */
export function findUnseenPages(
    spaceTombstone: Space,
    localTabs: readonly Tab[],
    queuedTabs: readonly Tab[],
    mergedTabs: readonly Tab[],
): Tab[] {
    const [queuedById, mergedById] = [queuedTabs, mergedTabs].map(indexById);
    return localTabs.filter(tab => {
        const { deleted, spaceId, changeId, updatedAt } = mergedById.get(tab.id) ?? tab;
        const isDeletedLater = changeId !== spaceTombstone.changeId && updatedAt >= spaceTombstone.updatedAt;
        const isUnseen = deleted ? isDeletedLater || queuedById.has(tab.id) : spaceId === tab.spaceId;
        return tab.state === 'pinned' && isUnseen;
    });
}

/** Builds the Space that replaces the last one. Its id is the first undeleted one of a sequence common to all devices. */
export function createReplacementSpace(deletedSyncIds: readonly string[]): Pick<RecordLists, 'spaces' | 'themes'> {
    let id = FIRST_SPACE_ID;
    do {
        id = deriveUuid('space', id);
    } while (deletedSyncIds.includes(id));
    return createPersonalSpace(id, deriveUuid('theme', id));
}
