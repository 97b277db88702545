import { z } from 'zod';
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
const settingsSchema = z
    .object({
        windowBorder: z.boolean(),
        sidebarMaterial: z.enum(['solid', 'translucent']),
        tabCornerRadius: z.number().min(0).max(MAX_TAB_CORNER_RADIUS),
        borders: z.boolean(),
        defaultZoom: z.number().min(MIN_ZOOM_PERCENT).max(MAX_ZOOM_PERCENT),
        autoArchiveLimit: z.enum(['12h', '24h', '7d', 'never']),
        isSidebarCollapsed: z.boolean(),
        lastFolderIdBySpaceId: z.record(z.string(), z.string()),
        serverClockOffsetMs: z.number(),
    })
    .partial();

const selectionSchema = z.object({ spaceId: z.string().nullable(), tabIdBySpaceId: z.record(z.string(), z.string()) });

export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return json === null ? DEFAULT_SETTINGS : { ...DEFAULT_SETTINGS, ...settingsSchema.parse(JSON.parse(json)) };
}

export function writeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
    return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function readSelection(keyValueStore: KeyValueStore): Promise<Selection> {
    const json = await keyValueStore.getItem(SELECTION_KEY);
    return json === null ? EMPTY_SELECTION : selectionSchema.parse(JSON.parse(json));
}

export function writeSelection(keyValueStore: KeyValueStore, selection: Selection): Promise<void> {
    return keyValueStore.setItem(SELECTION_KEY, JSON.stringify(selection));
}
