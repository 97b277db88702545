import { isPageBusy } from '../../utils/livePages';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { settingsChanged } from '../settings/settingsSlice';
import { applyPageSetting } from './applyPageSetting';
import { selectPages } from './pageSelectors';
import { pageUpdated } from './pagesSlice';

export function selectUsesSystemAutofill(state: RootState, spaceId: string): boolean {
    return state.settings.systemAutofillSpaceIds.includes(spaceId);
}

/** Turning it on takes a new web view, so that reloads the Space's pages, except those that would lose something. */
export function setSystemAutofill(spaceId: string, isEnabled: boolean): AppThunk {
    return (dispatch, getState) => {
        const otherSpaceIds = getState().settings.systemAutofillSpaceIds.filter(id => id !== spaceId);
        dispatch(settingsChanged({ systemAutofillSpaceIds: isEnabled ? [...otherSpaceIds, spaceId] : otherSpaceIds }));
        if (isEnabled) {
            const pages = selectPages(getState()).filter(page => page.spaceId === spaceId && !page.isPrivate);
            for (const { id, viewGeneration } of pages.filter(page => !isPageBusy(page, pages))) {
                dispatch(pageUpdated({ id, viewGeneration: viewGeneration + 1 }));
            }
        }
    };
}

/** Shows the system's password manager the pages of the Spaces that chose it, and never a private one. */
export function applySystemAutofill(context: EffectContext): void {
    applyPageSetting(
        context,
        (state, { spaceId, isPrivate }) => !isPrivate && selectUsesSystemAutofill(state, spaceId),
        (pageId, isEnabled) => context.services.webEngine.setSystemAutofill(pageId, isEnabled),
    );
}
