import { v4 as createUuid } from 'uuid';
import type { RecordLists, Space } from '../../types/records';
import { getOrderAfterAll } from './order';
import { createSpaceDraft, createSpaceRecords } from './spaces';

type SpaceRecords = Pick<RecordLists, 'spaces' | 'themes'>;

/** What is left of a Space that has neither a row nor a copy: rows that name its id, or its data store. */
export type SpaceRemnant = Pick<Space, 'id'> | Pick<Space, 'dataStoreId'>;

/** Returns the copies that have no row. `storedSpaces` includes tombstones. */
export function findMissingSpaces(copies: readonly Space[], storedSpaces: readonly Space[]): Space[] {
    const uniqueFields = ['id', 'syncId', 'dataStoreId'] as const;
    return copies.filter(copy =>
        storedSpaces.every(space => uniqueFields.every(field => space[field] !== copy[field])),
    );
}

/** Builds one Space per remnant. Two remnants are never joined, because a wrong guess would mix two accounts. */
export function createRecoveredSpaces(remnants: readonly SpaceRemnant[], existing: SpaceRecords): SpaceRecords {
    const recovered: SpaceRecords = { spaces: [], themes: [] };
    remnants.forEach((remnant, index) => {
        const otherSpaces = [...existing.spaces, ...recovered.spaces];
        const draft = createSpaceDraft(otherSpaces, [...existing.themes, ...recovered.themes]);
        const identity = { id: createUuid(), themeId: createUuid(), order: getOrderAfterAll(otherSpaces) };
        const { spaces, themes } = createSpaceRecords({ ...draft, name: `Recovered Space ${index + 1}` }, identity);
        recovered.spaces.push({ ...spaces[0], ...remnant });
        recovered.themes.push(...themes);
    });
    return recovered;
}
