import type { ChangeSet } from '../../types/records';
import { indexById } from '../collections';

function replaceById<Item extends { id: string }>(items: Item[] = [], replacements: Item[] = []): Item[] {
    return replacements.length === 0 ? items : [...indexById([...items, ...replacements]).values()];
}

/** Adds the tabs, folders and page transfers of `laterChanges`. Of a record in both, the later version counts. */
export function combineChanges(
    changes: ChangeSet,
    laterChanges: Pick<ChangeSet, 'tabs' | 'folders' | 'pageTransfers'>,
): ChangeSet {
    return {
        ...changes,
        tabs: replaceById(changes.tabs, laterChanges.tabs),
        folders: replaceById(changes.folders, laterChanges.folders),
        pageTransfers: [...(changes.pageTransfers ?? []), ...(laterChanges.pageTransfers ?? [])],
    };
}
