import { SECTION_TITLES } from '../../constants/sidebar';
import type { ChangeSet } from '../../types/records';
import type { MoveTarget } from '../../types/sidebar';
import { moveBetweenSpaces, moveWithinSpace } from '../../utils/sidebar/moveRules';
import { resolveItems } from '../../utils/sidebar/spaceContents';
import type { AppThunk, RootState } from '../core/types';
import { selectSpaceName } from '../spaces/spaceSelectors';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { commitWithUndo } from './undoThunks';

/** The user-facing name of a Space, folder or section. */
export function selectTargetName(state: RootState, target: MoveTarget): string {
    if (target.kind === 'space') {
        return selectSpaceName(state, target.spaceId);
    }
    const folder = target.kind === 'folder' && target.folderId ? state.records.folders.get(target.folderId) : undefined;
    return folder?.name ?? SECTION_TITLES[target.kind];
}

/** Moves tabs, folders and Split View groups of `spaceId` in one commit, and offers Undo. Resolves false on failure. */
export function moveItems(spaceId: string, itemIds: readonly string[], target: MoveTarget): AppThunk<Promise<boolean>> {
    const buildChanges = (state: RootState, now: number): ChangeSet => {
        const contents = selectSpaceContents(state, spaceId);
        const items = resolveItems(contents, itemIds);
        if (target.kind !== 'space') {
            return moveWithinSpace(state.records, contents, items, target, now);
        }
        const targetTree = selectSpaceContents(state, requireSpace(state, target.spaceId).id);
        return moveBetweenSpaces(state.records, contents, items, target.spaceId, targetTree);
    };
    return (dispatch, getState) =>
        dispatch(commitWithUndo(spaceId, `Moved to ${selectTargetName(getState(), target)}`, buildChanges));
}
