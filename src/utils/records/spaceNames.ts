import type { Space } from '../../types/records';
import { MAX_SPACE_NAME_LENGTH, validateSpaceName } from './spaces';

function normalizeName(name: string): string {
    return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Ignores case, spacing and Unicode normalization, which a reader cannot rely on to tell two names apart. */
export function isSpaceNameInUse(name: string, usedNames: readonly string[]): boolean {
    return usedNames.map(normalizeName).includes(normalizeName(name));
}

/** Returns the user-facing error for a name that the user chose, or null if it is valid and not in `usedNames`. */
export function validateUnusedSpaceName(name: string, usedNames: readonly string[]): string | null {
    return validateSpaceName(name) ?? (isSpaceNameInUse(name, usedNames) ? 'Another Space has this name.' : null);
}

/** Returns `name` if it is not in `usedNames`, or else `name` with the lowest free number, within the length limit. */
export function createUnusedSpaceName(name: string, usedNames: readonly string[]): string {
    let candidate = name;
    for (let number = 2; isSpaceNameInUse(candidate, usedNames); number++) {
        const suffix = ` (${number})`;
        candidate = [...name].slice(0, MAX_SPACE_NAME_LENGTH - suffix.length).join('') + suffix;
    }
    return candidate;
}

/**
 * Maps each Space's id to a name that no other has, since sync can deliver equal names. Numbers follow the ids and not
 * the user's order, so that reordering never moves a name to another Space.
 */
export function buildDistinctNames(spaces: readonly Pick<Space, 'id' | 'name'>[]): Map<string, string> {
    const storedNames = spaces.map(({ name }) => name);
    const nameById = new Map<string, string>();
    for (const { id, name } of [...spaces].sort((first, second) => (first.id < second.id ? -1 : 1))) {
        const assignedNames = [...nameById.values()];
        const isDuplicate = isSpaceNameInUse(name, assignedNames);
        nameById.set(id, isDuplicate ? createUnusedSpaceName(name, [...storedNames, ...assignedNames]) : name);
    }
    return nameById;
}
