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

const SETTINGS_KEY = 'settings';
const SELECTION_KEY = 'selection';

// Partial, so that settings stored before a field existed still open.
const settingsSchema = v.partial(
    v.object({
        windowBorder: v.boolean(),
        sidebarMaterial: v.picklist(['solid', 'translucent']),
        tabCornerRadius: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TAB_CORNER_RADIUS)),
        borders: v.boolean(),
        defaultZoom: v.pipe(v.number(), v.minValue(MIN_ZOOM_PERCENT), v.maxValue(MAX_ZOOM_PERCENT)),
        autoArchiveLimit: v.picklist(['12h', '24h', '7d', 'never']),
        isSidebarCollapsed: v.boolean(),
        lastFolderIdBySpaceId: v.record(v.string(), v.string()),
        serverClockOffsetMs: v.number(),
    }),
);

const selectionSchema = v.object({ spaceId: v.nullable(v.string()), tabIdBySpaceId: v.record(v.string(), v.string()) });

export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return json === null ? DEFAULT_SETTINGS : { ...DEFAULT_SETTINGS, ...v.parse(settingsSchema, JSON.parse(json)) };
}

export function writeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
    return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function readSelection(keyValueStore: KeyValueStore): Promise<Selection> {
    const json = await keyValueStore.getItem(SELECTION_KEY);
    return json === null ? EMPTY_SELECTION : v.parse(selectionSchema, JSON.parse(json));
}

export function writeSelection(keyValueStore: KeyValueStore, selection: Selection): Promise<void> {
    return keyValueStore.setItem(SELECTION_KEY, JSON.stringify(selection));
}
