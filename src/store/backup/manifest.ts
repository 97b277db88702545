import * as v from 'valibot';
import { SEARCH_DEFAULTS_ID } from '../../constants/recordIds';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import { INITIAL_SEARCH_DEFAULTS } from '../../constants/searchEngines';
import { settingsSchema } from '../../storage/settings';
import type { SearchDefaults, SearchEngine, Space, SyncedRecord, Theme } from '../../types/records';
import { PAYLOAD_SCHEMAS } from '../../utils/sync/syncPayloads';
import type { AppThunk } from '../core/types';
import { selectCurrentSpaceId, selectSpaceTheme } from '../spaces/spaceSelectors';
import { extractSettings } from './settingBackups';
import { readSpaceIdentities } from './spaceIdentities';
import { recordIdSchema, stampFields, timeSchema, type FieldSchemas } from './tables/tableBackup';

type SyncedField = keyof SyncedRecord;

// A new field of one of these records is a type error here, unless sync carries it.
const spaceFields = PAYLOAD_SCHEMAS.spaces.entries satisfies FieldSchemas<
    Space,
    SyncedField | 'syncId' | 'dataStoreId'
>;
const themeFields = PAYLOAD_SCHEMAS.themes.entries satisfies FieldSchemas<Theme, SyncedField>;
const engineSchema: v.GenericSchema<
    unknown,
    Omit<SearchEngine, SyncedField | 'builtIn'>
> = PAYLOAD_SCHEMAS.searchEngines;
const defaultsSchema: v.GenericSchema<unknown, Omit<SearchDefaults, SyncedField>> = PAYLOAD_SCHEMAS.searchDefaults;

const manifestSpaceSchema = v.object({
    id: recordIdSchema,
    ...stampFields,
    ...spaceFields,
    theme: v.object({ ...stampFields, ...themeFields }),
    identities: v.array(v.string()),
});

/** The first chunk of a file. */
export const manifestSchema = v.object({
    createdAt: timeSchema,
    spaces: v.pipe(v.array(manifestSpaceSchema), v.nonEmpty()),
    currentSpaceId: v.nullable(recordIdSchema),
    searchEngines: v.record(recordIdSchema, engineSchema),
    searchDefaults: defaultsSchema,
    settings: settingsSchema,
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export type ManifestSpace = v.InferOutput<typeof manifestSpaceSchema>;

export function buildManifest(spaces: readonly Space[]): AppThunk<Promise<Manifest>> {
    return async (dispatch, getState) => {
        const state = getState();
        const spaceIds = spaces.map(({ id }) => id);
        const describeSpace = async (space: Space): Promise<ManifestSpace> => ({
            ...space,
            theme: { ...UNSTAMPED_FIELDS, ...selectSpaceTheme(state, space.id) },
            identities: await dispatch(readSpaceIdentities(space)),
        });
        const manifest: Manifest = {
            createdAt: Date.now(),
            spaces: await Promise.all(spaces.map(describeSpace)),
            currentSpaceId: spaceIds.find(id => id === selectCurrentSpaceId(state)) ?? null,
            searchEngines: Object.fromEntries(state.records.searchEngines),
            searchDefaults: state.records.searchDefaults.get(SEARCH_DEFAULTS_ID) ?? INITIAL_SEARCH_DEFAULTS,
            settings: extractSettings(state.settings, spaceIds),
        };
        // Parsing drops the fields that the format lacks, and rejects a manifest that a restore would reject.
        return v.parse(manifestSchema, manifest);
    };
}
