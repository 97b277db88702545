import type { AppThunk } from '../core/types';
import { selectCurrentSpaceId, selectDisplayedSpaces, selectIsPrivateShown } from '../spaces/spaceSelectors';
import { findSuggestions, type Suggestions } from './suggestions';

export interface SpaceResults extends Suggestions {
    spaceId: string;
    spaceName: string;
}

/**
 * Searches every Space but the one on screen, and resolves those with a match or a failed read, in the user's order.
 * Call it only when the user asks for other Spaces. It finds nothing from Private Browsing.
 */
export function searchOtherSpaces(query: string): AppThunk<Promise<SpaceResults[]>> {
    return async (dispatch, getState) => {
        const state = getState();
        const spaces = selectIsPrivateShown(state) ? [] : selectDisplayedSpaces(state);
        const results: SpaceResults[] = [];
        for (const { id: spaceId, name } of spaces.filter(({ id }) => id !== selectCurrentSpaceId(state))) {
            const suggestions = await dispatch(findSuggestions({ spaceId, isPrivate: false }, query, 'full'));
            const { openTabs, savedPages, historyEntries, historyStatus } = suggestions;
            if (openTabs.length + savedPages.length + historyEntries.length > 0 || historyStatus === 'failed') {
                results.push({ ...suggestions, spaceId, spaceName: name });
            }
        }
        return results;
    };
}
