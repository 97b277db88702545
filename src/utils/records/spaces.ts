import { v4 as createUuid } from 'uuid';
import { EMBLEMS } from '../../constants/emblems';
import { FIRST_SPACE_ID, FIRST_THEME_ID } from '../../constants/recordIds';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import { INITIAL_SEARCH_DEFAULTS } from '../../constants/searchEngines';
import { THEME_TEMPLATES, type ThemeColors } from '../../constants/themeTemplates';
import type { ChangeSet, RecordLists, Space, Theme } from '../../types/records';
import { validateName } from '../validateName';

export const MAX_SPACE_NAME_LENGTH = 40;

/** The fields of a Space that the user edits. */
export interface SpaceDraft extends Pick<
    Space,
    'name' | 'iconKind' | 'iconValue' | 'searchEngineId' | 'blockingLevel'
> {
    theme: ThemeColors;
}

/** Returns the user-facing error for `name`, or null if it is valid. */
export function validateSpaceName(name: string): string | null {
    return validateName(name, MAX_SPACE_NAME_LENGTH, 'Give this Space a name.');
}

/** Returns an unnamed draft with a color and an emblem that no existing Space uses, while any are left. */
export function createSpaceDraft(spaces: readonly Space[], themes: readonly Theme[]): SpaceDraft {
    const emblemIds = [...EMBLEMS.keys()];
    const unusedEmblemId = emblemIds.find(emblemId => spaces.every(space => space.iconValue !== emblemId));
    const unusedTemplate = THEME_TEMPLATES.find(({ sidebarColor }) =>
        themes.every(theme => theme.sidebarColor !== sidebarColor),
    );
    return {
        name: '',
        iconKind: 'emblem',
        iconValue: unusedEmblemId ?? emblemIds[spaces.length % emblemIds.length],
        searchEngineId: null,
        blockingLevel: 'standard',
        theme: unusedTemplate ?? THEME_TEMPLATES[(spaces.length + 1) % THEME_TEMPLATES.length],
    };
}

/** Builds a Space, with a new data store, and its theme. */
export function createSpaceRecords(
    { theme, ...spaceFields }: SpaceDraft,
    identity: Pick<Space, 'id' | 'themeId' | 'order'>,
): Pick<RecordLists, 'spaces' | 'themes'> {
    return {
        spaces: [{ ...spaceFields, ...UNSTAMPED_FIELDS, ...identity, syncId: identity.id, dataStoreId: createUuid() }],
        themes: [{ ...theme, ...UNSTAMPED_FIELDS, id: identity.themeId }],
    };
}

/** Builds the Space that a device has when it has no other. */
export function createPersonalSpace(id: string, themeId: string): Pick<RecordLists, 'spaces' | 'themes'> {
    return createSpaceRecords({ ...createSpaceDraft([], []), name: 'Personal' }, { id, themeId, order: 0 });
}

export function createFirstLaunchRecords(): ChangeSet {
    return { ...createPersonalSpace(FIRST_SPACE_ID, FIRST_THEME_ID), searchDefaults: [INITIAL_SEARCH_DEFAULTS] };
}

/** Returns the first two characters of `text` in upper case. */
export function toMonogram(text: string): string {
    return [...text.trim().toUpperCase()].slice(0, 2).join('');
}

/** A monogram that the user left empty follows the name. */
export function resolveIconValue({ name, iconKind, iconValue }: SpaceDraft): string {
    const initials = name.split(' ').flatMap(word => [...word].slice(0, 1));
    return iconKind === 'monogram' && iconValue === '' ? toMonogram(initials.join('')) : iconValue;
}
