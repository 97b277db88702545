import * as v from 'valibot';
import {
    DEFAULT_SETTINGS,
    EMPTY_SELECTION,
    MAX_TAB_CORNER_RADIUS,
    MAX_ZOOM_PERCENT,
    MIN_ZOOM_PERCENT,
} from '../constants/settings';
import type { KeyValueStore } from '../types/persistence';
import type { Selection, Settings } from '../types/settings';
import { parseJsonAs } from '../utils/json';
import { isCorruptionError } from '../utils/sqliteErrors';

const SETTINGS_KEY = 'settings';
const SELECTION_KEY = 'selection';

function createRangeSchema(minimum: number, maximum: number): v.GenericSchema<number> {
    return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

/** A missing or invalid setting takes its default. */
export const settingsSchema = v.object({
    windowBorder: v.fallback(v.boolean(), DEFAULT_SETTINGS.windowBorder),
    sidebarMaterial: v.fallback(v.picklist(['solid', 'translucent']), DEFAULT_SETTINGS.sidebarMaterial),
    tabCornerRadius: v.fallback(createRangeSchema(0, MAX_TAB_CORNER_RADIUS), DEFAULT_SETTINGS.tabCornerRadius),
    borders: v.fallback(v.boolean(), DEFAULT_SETTINGS.borders),
    defaultZoom: v.fallback(createRangeSchema(MIN_ZOOM_PERCENT, MAX_ZOOM_PERCENT), DEFAULT_SETTINGS.defaultZoom),
    // The default is the shortest limit, and would archive tabs that the user chose to keep.
    autoArchiveLimit: v.fallback(v.picklist(['12h', '24h', '7d', 'never', 'paused']), 'paused'),
    isSidebarCollapsed: v.fallback(v.boolean(), DEFAULT_SETTINGS.isSidebarCollapsed),
    lastFolderIdBySpaceId: v.fallback(v.record(v.string(), v.string()), DEFAULT_SETTINGS.lastFolderIdBySpaceId),
    systemAutofillSpaceIds: v.fallback(v.array(v.string()), DEFAULT_SETTINGS.systemAutofillSpaceIds),
    serverClockOffsetMs: v.fallback(v.number(), DEFAULT_SETTINGS.serverClockOffsetMs),
});

const selectionSchema = v.object({ spaceId: v.nullable(v.string()), tabIdBySpaceId: v.record(v.string(), v.string()) });

/** AsyncStorage is a SQLite file too. An item that damage has made unreadable is read as invalid JSON. */
export function readStoredItem(keyValueStore: KeyValueStore, key: string): Promise<string | null> {
    return keyValueStore.getItem(key).catch(error => {
        if (!isCorruptionError(error)) {
            throw error;
        }
        return '';
    });
}

export async function hasStoredItems(keyValueStore: KeyValueStore): Promise<boolean> {
    const items = await Promise.all([SETTINGS_KEY, SELECTION_KEY].map(key => readStoredItem(keyValueStore, key)));
    return items.some(item => item !== null);
}

export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
    const json = await readStoredItem(keyValueStore, SETTINGS_KEY);
    return json === null ? DEFAULT_SETTINGS : (parseJsonAs(settingsSchema, json) ?? v.parse(settingsSchema, {}));
}

export function writeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
    return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function readSelection(keyValueStore: KeyValueStore): Promise<Selection> {
    const json = await readStoredItem(keyValueStore, SELECTION_KEY);
    return parseJsonAs(selectionSchema, json ?? '') ?? EMPTY_SELECTION;
}

export function writeSelection(keyValueStore: KeyValueStore, selection: Selection): Promise<void> {
    return keyValueStore.setItem(SELECTION_KEY, JSON.stringify(selection));
}
