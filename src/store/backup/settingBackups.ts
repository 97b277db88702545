import { DEFAULT_SETTINGS } from '../../constants/settings';
import type { Settings } from '../../types/settings';
import type { RestoreTarget } from './tables/tableBackup';

/** Copies what a setting holds for one Space from `source` into `destination`, under the ids of `target`. */
type SpaceEntryCopier<Value> = (
    source: Value,
    sourceSpaceId: string,
    destination: Value,
    target: RestoreTarget,
) => Value;

type SettingBackups = { [Key in keyof Settings]: 'global' | 'deviceState' | SpaceEntryCopier<Settings[Key]> };

/** How a backup holds each setting. A new setting is a type error until it has an entry. */
const SETTING_BACKUPS: SettingBackups = {
    windowBorder: 'global',
    sidebarMaterial: 'global',
    tabCornerRadius: 'global',
    borders: 'global',
    defaultZoom: 'global',
    autoArchiveLimit: 'global',
    isSidebarCollapsed: 'global',
    serverClockOffsetMs: 'deviceState',
    lastFolderIdBySpaceId: (source, sourceSpaceId, destination, { spaceId, getNewId }) =>
        source[sourceSpaceId] ? { ...destination, [spaceId]: getNewId(source[sourceSpaceId]) } : destination,
    systemAutofillSpaceIds: (source, sourceSpaceId, destination, { spaceId }) =>
        source.includes(sourceSpaceId) ? [...destination, spaceId] : destination,
};

const SETTING_KEYS = Object.keys(SETTING_BACKUPS) as (keyof Settings)[];

/** Takes a global setting from `source` only where `destination` has the default, so that no choice is overwritten. */
export function copyGlobalSettings(source: Settings, destination: Settings): Settings {
    const keys = SETTING_KEYS.filter(
        key => SETTING_BACKUPS[key] === 'global' && destination[key] === DEFAULT_SETTINGS[key],
    );
    return { ...destination, ...Object.fromEntries(keys.map(key => [key, source[key]])) };
}

export const copySpaceSettings: SpaceEntryCopier<Settings> = (source, sourceSpaceId, destination, target) => {
    const settings = { ...destination };
    function copyEntry<Key extends keyof Settings>(key: Key): void {
        const copier: SettingBackups[Key] = SETTING_BACKUPS[key];
        if (typeof copier === 'function') {
            settings[key] = copier(source[key], sourceSpaceId, destination[key], target);
        }
    }
    SETTING_KEYS.forEach(copyEntry);
    return settings;
};

/** Returns the default settings with the global ones of `source`, and its entries for `spaceIds` only. */
export function extractSettings(source: Settings, spaceIds: readonly string[]): Settings {
    return spaceIds.reduce(
        (settings, spaceId) => copySpaceSettings(source, spaceId, settings, { spaceId, getNewId: id => id }),
        copyGlobalSettings(source, DEFAULT_SETTINGS),
    );
}
