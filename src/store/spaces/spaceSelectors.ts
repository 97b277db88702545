import { createSelector } from '@reduxjs/toolkit';
import { PRIVATE_COLOR, THEME_TEMPLATES, type ThemeColors } from '../../constants/themeTemplates';
import type { BrowsingScope } from '../../types/pages';
import type { Space } from '../../types/records';
import { compareByOrder } from '../../utils/records/order';
import { buildDistinctNames } from '../../utils/records/spaceNames';
import { createSpaceDraft, type SpaceDraft } from '../../utils/records/spaces';
import type { RootState } from '../core/types';

export const selectSpaces = createSelector([(state: RootState) => state.records.spaces], (spaces): Space[] =>
    [...spaces.values()].sort(compareByOrder),
);

export function selectSpace(state: RootState, spaceId: string | null | undefined): Space | undefined {
    return spaceId ? state.records.spaces.get(spaceId) : undefined;
}

/** The Space on screen, or the one that Private Browsing was entered from. At least one Space exists after launch. */
export function selectCurrentSpace(state: RootState): Space {
    return selectSpace(state, state.selection.spaceId) ?? selectSpaces(state)[0];
}

export function selectCurrentSpaceId(state: RootState): string {
    return selectCurrentSpace(state).id;
}

export function selectIsPrivateShown(state: RootState): boolean {
    return state.privateTabs.isShown;
}

export const selectCurrentScope = createSelector(
    [selectCurrentSpaceId, selectIsPrivateShown],
    (spaceId, isPrivate): BrowsingScope => ({ spaceId, isPrivate }),
);

/** The current Space's id, or `private`. */
export function selectCurrentScopeKey(state: RootState): string {
    return selectIsPrivateShown(state) ? 'private' : selectCurrentSpaceId(state);
}

/** Falls back to the first template, because sync can deliver a Space before its theme. */
export function selectSpaceTheme(state: RootState, spaceId: string): ThemeColors {
    const space = selectSpace(state, spaceId);
    return (space && state.records.themes.get(space.themeId)) ?? THEME_TEMPLATES[0];
}

/** The color of what is on screen. Unlike the other selectors of the current Space, it also works during launch. */
export function selectCurrentColor(state: RootState): string {
    if (state.launch.status !== 'ready') {
        return THEME_TEMPLATES[0].sidebarColor;
    }
    return selectIsPrivateShown(state)
        ? PRIVATE_COLOR
        : selectSpaceTheme(state, selectCurrentSpaceId(state)).sidebarColor;
}

/** The Spaces with equal names numbered, for display only: never commit one. */
export const selectDisplayedSpaces = createSelector([selectSpaces], (spaces): Space[] => {
    const nameById = buildDistinctNames(spaces);
    return spaces.map(space => ({ ...space, name: nameById.get(space.id) ?? space.name }));
});

export function selectDisplayedSpace(state: RootState, spaceId: string | undefined): Space | undefined {
    return selectDisplayedSpaces(state).find(({ id }) => id === spaceId);
}

/** The name to show for a Space. Unlike `Space.name`, no other Space has it. Empty if the Space is deleted. */
export function selectSpaceName(state: RootState, spaceId: string): string {
    return selectDisplayedSpace(state, spaceId)?.name ?? '';
}

/** The user-facing name of a scope. */
export function selectScopeName(state: RootState, { spaceId, isPrivate }: BrowsingScope): string {
    return isPrivate ? 'Private Browsing' : selectSpaceName(state, spaceId);
}

/** What the Space Editor starts from: the Space's own fields, or a new draft if there is no such Space. */
export function selectSpaceDraft(state: RootState, spaceId: string | undefined): SpaceDraft {
    const space = selectSpace(state, spaceId);
    return space
        ? { ...space, theme: selectSpaceTheme(state, space.id) }
        : createSpaceDraft(selectSpaces(state), [...state.records.themes.values()]);
}
