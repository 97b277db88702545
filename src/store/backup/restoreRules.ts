import { v4 as createUuid } from 'uuid';
import { SEARCH_DEFAULTS_ID } from '../../constants/recordIds';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import { DEFAULT_SEARCH_ENGINE, INITIAL_SEARCH_DEFAULTS } from '../../constants/searchEngines';
import type { ChangeSet, RecordMaps, SearchDefaults, SearchEngine, Space } from '../../types/records';
import { getOrderAfterAll } from '../../utils/records/order';
import { stampChanges } from '../../utils/records/records';
import { createUnusedSpaceName } from '../../utils/records/spaceNames';
import { toSpaceTombstone } from '../../utils/records/tombstones';
import type { Manifest, ManifestSpace } from './manifest';

/** Maps each custom engine's id in the file to the device's engine with its template, or else to a new engine. */
function matchSearchEngines(records: RecordMaps, manifest: Manifest): Map<string, SearchEngine> {
    const storedEngines = [...records.searchEngines.values()];
    return new Map(
        Object.entries(manifest.searchEngines).map(([id, fields]) => {
            const storedEngine = storedEngines.find(({ template }) => template === fields.template);
            return [id, storedEngine ?? { ...fields, ...UNSTAMPED_FIELDS, id: createUuid(), builtIn: false }];
        }),
    );
}

/** Returns no record if the user has chosen a default engine on this device, or if the file's are the initial ones. */
function buildSearchDefaults(records: RecordMaps, globalId: string, privateId: string): SearchDefaults[] {
    const stored = records.searchDefaults.get(SEARCH_DEFAULTS_ID) ?? INITIAL_SEARCH_DEFAULTS;
    const areInitial = (...engineIds: string[]): boolean => engineIds.every(id => id === DEFAULT_SEARCH_ENGINE.id);
    return areInitial(stored.globalId, stored.privateId) && !areInitial(globalId, privateId)
        ? [{ ...stored, globalId, privateId }]
        : [];
}

/** Builds a restored Space, its theme and the search engines that the device lacks, and deletes `replacedSpace`. */
export function buildRestoredSpace(
    records: RecordMaps,
    manifest: Manifest,
    source: ManifestSpace,
    { id, dataStoreId }: Pick<Space, 'id' | 'dataStoreId'>,
    replacedSpace: Space | null,
): ChangeSet {
    const engineById = matchSearchEngines(records, manifest);
    // A built-in engine has the same id everywhere.
    const getEngineId = (engineId: string): string => engineById.get(engineId)?.id ?? engineId;
    const otherSpaces = [...records.spaces.values()].filter(space => space.id !== replacedSpace?.id);
    const otherNames = otherSpaces.map(({ name }) => name);
    const space: Space = {
        ...UNSTAMPED_FIELDS,
        updatedAt: source.updatedAt,
        id,
        syncId: id,
        dataStoreId,
        themeId: createUuid(),
        name: createUnusedSpaceName(source.name, otherNames),
        iconKind: source.iconKind,
        iconValue: source.iconValue,
        blockingLevel: source.blockingLevel,
        searchEngineId: source.searchEngineId && getEngineId(source.searchEngineId),
        order: otherSpaces.every(({ order }) => order < source.order) ? source.order : getOrderAfterAll(otherSpaces),
    };
    const theme = { ...source.theme, id: space.themeId, deleted: false };
    const replacedTheme = replacedSpace && records.themes.get(replacedSpace.themeId);
    const { globalId, privateId } = manifest.searchDefaults;
    const changes = {
        spaces: replacedSpace ? [space, toSpaceTombstone(replacedSpace)] : [space],
        themes: replacedTheme ? [theme, { ...replacedTheme, deleted: true }] : [theme],
        searchEngines: [...engineById.values()].filter(engine => !records.searchEngines.has(engine.id)),
        searchDefaults: buildSearchDefaults(records, getEngineId(globalId), getEngineId(privateId)),
    };
    // Just above the previous stamps, so that a later edit in a sync account wins.
    return stampChanges(changes, 0);
}
