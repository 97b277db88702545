import { v4 as createUuid } from 'uuid';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import type { Space } from '../../types/records';
import { getOrderAfterAll, insertAtIndex } from '../../utils/records/order';
import { createSpaceRecords, type SpaceDraft } from '../../utils/records/spaces';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk, RootState } from '../core/types';
import { attemptCommit, commitChanges } from '../records/commitChanges';
import { spaceShown } from '../selection/selectionSlice';
import { sidebarClosed } from '../ui/browserSlice';
import { selectSpace, selectSpaces, selectSpaceTheme } from './spaceSelectors';

type SpaceEdits = Partial<Omit<SpaceDraft, 'theme'>> & { theme?: Partial<SpaceDraft['theme']> };

/** For use in a change rule: refuses the commit if the Space was deleted while the rule was queued. */
export function requireSpace(state: RootState, spaceId: string): Space {
    const space = selectSpace(state, spaceId);
    if (!space) {
        throw new RefusalError('That Space has been deleted.');
    }
    return space;
}

/** Creates a Space after the others, without showing it. */
export function addSpace(id: string, draft: SpaceDraft): AppThunk<Promise<boolean>> {
    return attemptCommit(state =>
        createSpaceRecords(draft, { id, themeId: createUuid(), order: getOrderAfterAll(selectSpaces(state)) }),
    );
}

/** Creates a Space and shows its new-tab page. Resolves its id, or null if the commit failed. */
export function createSpace(draft: SpaceDraft): AppThunk<Promise<string | null>> {
    return async dispatch => {
        const id = createUuid();
        if (!(await dispatch(addSpace(id, draft)))) {
            return null;
        }
        dispatch(spaceShown(id));
        dispatch(sidebarClosed());
        return id;
    };
}

/** Writes the Space only if `edits` has one of its fields, and its theme only if `edits` has `theme`. */
export function updateSpace(spaceId: string, edits: SpaceEdits): AppThunk<Promise<boolean>> {
    const { theme, ...spaceFields } = edits;
    return attemptCommit(state => {
        const space = requireSpace(state, spaceId);
        const storedTheme = { ...UNSTAMPED_FIELDS, ...selectSpaceTheme(state, spaceId) };
        return {
            spaces: Object.keys(spaceFields).length > 0 ? [{ ...space, ...spaceFields }] : [],
            themes: theme ? [{ ...storedTheme, ...theme, id: space.themeId }] : [],
        };
    });
}

export function moveSpace(spaceId: string, index: number): AppThunk<Promise<unknown>> {
    return commitChanges(state => {
        const otherSpaces = selectSpaces(state).filter(({ id }) => id !== spaceId);
        return { spaces: insertAtIndex(otherSpaces, [requireSpace(state, spaceId)], index) };
    });
}
