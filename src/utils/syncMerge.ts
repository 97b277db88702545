import type { SyncedRecord, Tab } from '../types/records';
import { compareVersions } from './syncComparator';

/** The deletion of an auto-archived tab has no stamp of its own, so it takes no part in the comparison. */
export function isRemoteNewer(remote: SyncedRecord, local: SyncedRecord | Tab | undefined): boolean {
    if (!local) {
        return true;
    }
    const isAutoArchived = 'isAutoArchived' in local && local.isAutoArchived;
    return compareVersions(remote, isAutoArchived ? { ...local, deleted: false } : local) > 0;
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
