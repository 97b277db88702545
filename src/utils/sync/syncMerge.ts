import { v4 as createUuid } from 'uuid';
import type { RecordByTable, RecordTableName, SyncedRecord, Tab } from '../../types/records';
import { toStampedTab } from './syncCodec';
import { compareVersions } from './syncComparator';

interface Versions<Item> {
    /** The version that this device last had in common with the server. */
    base: Item;
    local: Item;
    remote: Item;
}

/** Fields that change together, and so are taken from one version. */
type MergeUnit<Item> = readonly (keyof Item)[];

const TAB_PLACEMENT: MergeUnit<Tab> = ['spaceId', 'state', 'folderId', 'order', 'savedUrl', 'archivedAt'];
const TAB_PAGE: MergeUnit<Tab> = ['url', 'title', 'hasCustomTitle'];

const MERGE_UNITS: { [Name in RecordTableName]: MergeUnit<RecordByTable[Name]>[] } = {
    spaces: [['name'], ['iconKind', 'iconValue'], ['themeId'], ['searchEngineId'], ['blockingLevel'], ['order']],
    themes: [['templateName', 'emblemColors'], ['sidebarColor']],
    tabs: [TAB_PLACEMENT, ['splitGroupId', 'splitIndex'], TAB_PAGE],
    folders: [['spaceId', 'parentId', 'order'], ['name']],
    splitGroups: [['spaceId'], ['columnWidths']],
    searchEngines: [['name'], ['template']],
    searchDefaults: [['globalId'], ['privateId']],
};

/** The deletion of an auto-archived tab has no stamp of its own, so it takes no part in the comparison. */
function isRemoteNewer(remote: SyncedRecord, local: SyncedRecord | Tab): boolean {
    const isAutoArchived = 'isAutoArchived' in local && local.isAutoArchived;
    return compareVersions(remote, isAutoArchived ? { ...local, deleted: false } : local) > 0;
}

function serializeFields<Item>(record: Item, fields: MergeUnit<Item>): string {
    return JSON.stringify(fields.map(field => record[field]));
}

/** Returns the version that changed the value, or the newer one if both did. */
function chooseVersion<Item extends SyncedRecord>(
    { base, local, remote }: Versions<Item>,
    getValue: (version: Item) => string | null,
): Item {
    if (getValue(local) === getValue(base)) {
        return remote;
    }
    if (getValue(remote) === getValue(base)) {
        return local;
    }
    return isRemoteNewer(remote, local) ? remote : local;
}

function mergeUnits<Item extends SyncedRecord>(versions: Versions<Item>, units: readonly MergeUnit<Item>[]): Item {
    const merged = { ...versions.remote };
    for (const unit of units) {
        const source = chooseVersion(versions, version => serializeFields(version, unit));
        unit.forEach(field => (merged[field] = source[field]));
    }
    return merged;
}

/** Returns the version that supplies a tab's address and the title of its page. */
function choosePageVersion(versions: Versions<Tab>): Tab {
    const { local, remote } = versions;
    if (local.url === remote.url) {
        return chooseVersion(versions, tab => (tab.hasCustomTitle ? null : tab.title));
    }
    // A saved page has a fixed address, and a page that was opened in one Space never follows its tab into another.
    const placedTab = chooseVersion(versions, tab => serializeFields(tab, TAB_PLACEMENT));
    const followsPlacement = placedTab.state === 'pinned' || local.spaceId !== remote.spaceId;
    return followsPlacement ? placedTab : chooseVersion(versions, tab => tab.url);
}

/** `title` holds either the page's title or the user's, so `TAB_PAGE` is two units that share a field. */
function mergeTabUnits({ base, local, remote }: Versions<Tab>): Tab {
    const versions = { base: toStampedTab(base), local: toStampedTab(local), remote };
    const pageVersion = choosePageVersion(versions);
    const { title, hasCustomTitle } = chooseVersion(versions, tab => (tab.hasCustomTitle ? tab.title : null));
    const pageTitle = pageVersion.hasCustomTitle ? '' : pageVersion.title;
    return {
        ...mergeUnits(versions, MERGE_UNITS.tabs),
        url: pageVersion.url,
        title: hasCustomTitle ? title : pageTitle,
        hasCustomTitle,
    };
}

/**
 * Returns the version of a record that this device should hold: `local` itself if it stays, `remote` if that has every
 * change, or a new version that is stamped above both. Without a base, or with a deletion, one version wins whole.
 */
export function mergeVersions<Name extends RecordTableName>(
    tableName: Name,
    remote: RecordByTable[Name],
    local?: RecordByTable[Name],
    base?: RecordByTable[Name],
): RecordByTable[Name] {
    if (!local) {
        return remote;
    }
    if (!base || [base, local, remote].some(({ deleted }) => deleted)) {
        return isRemoteNewer(remote, local) ? remote : local;
    }
    // An edit that was restamped after a clock correction can be older than its base, and then needs a new stamp.
    if (base.changeId === remote.changeId && !isRemoteNewer(remote, local)) {
        return local;
    }
    const units = MERGE_UNITS[tableName];
    const versions = { base, local, remote };
    const merged =
        tableName === 'tabs'
            ? (mergeTabUnits(versions as Versions<Tab>) as RecordByTable[Name])
            : mergeUnits(versions, units);
    if (units.every(unit => serializeFields(merged, unit) === serializeFields(remote, unit))) {
        return remote;
    }
    return { ...merged, updatedAt: Math.max(local.updatedAt, remote.updatedAt) + 1, changeId: createUuid() };
}

/** Gives a merged tab this device's zoom and visit time and, for an unchanged saved page, its current URL. */
export function keepLocalTabFields(tab: Tab, local: Tab | undefined, serverClockOffsetMs: number): Tab {
    const isSameSavedPage = local?.savedUrl && local.savedUrl === tab.savedUrl && local.spaceId === tab.spaceId;
    return {
        ...tab,
        url: isSameSavedPage ? local.url : tab.url,
        zoom: local?.zoom ?? null,
        // An edit on another device restarts the auto-archive period here.
        lastVisitedAt: Math.max(local?.lastVisitedAt ?? 0, tab.updatedAt - serverClockOffsetMs),
    };
}
