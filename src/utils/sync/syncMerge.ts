import type { SyncedRecord, Tab } from '../../types/records';
import { toStampedTab } from './syncCodec';
import { compareVersions } from './syncComparator';

/** The deletion of an auto-archived tab has no stamp of its own, so it takes no part in the comparison. */
export function isRemoteNewer(remote: SyncedRecord, local: SyncedRecord | Tab | undefined): boolean {
    if (!local) {
        return true;
    }
    const isAutoArchived = 'isAutoArchived' in local && local.isAutoArchived;
    return compareVersions(remote, isAutoArchived ? { ...local, deleted: false } : local) > 0;
}

/**
 * If the newer version is a navigation that missed an edit in the older one, returns that edit with the newer URL,
 * stamped above both with `changeId`. Otherwise returns `remote`.
 */
export function combineTabVersions(remote: Tab, local: Tab | undefined, changeId: string): Tab {
    if (!local || local.deleted || remote.deleted) {
        return remote;
    }
    const [older, newer] = isRemoteNewer(remote, local) ? [local, remote] : [remote, local];
    if (older.filedAt <= newer.filedAt) {
        return remote;
    }
    const filedTab = { ...toStampedTab(older), isAutoArchived: false, updatedAt: newer.updatedAt + 1, changeId };
    if (older.state === 'pinned' || older.spaceId !== newer.spaceId) {
        return filedTab;
    }
    return { ...filedTab, url: newer.url, title: older.hasCustomTitle ? older.title : newer.title };
}

/** Returns the pulled tab with this device's zoom and visit time and, for an unchanged saved page, its current URL. */
export function mergeTab(remote: Tab, local: Tab | undefined, serverClockOffsetMs: number): Tab {
    const isSameSavedPage = local?.savedUrl && local.savedUrl === remote.savedUrl && local.spaceId === remote.spaceId;
    return {
        ...remote,
        url: isSameSavedPage ? local.url : remote.url,
        zoom: local?.zoom ?? null,
        // An edit on another device restarts the auto-archive period here.
        lastVisitedAt: Math.max(local?.lastVisitedAt ?? 0, remote.updatedAt - serverClockOffsetMs),
    };
}
