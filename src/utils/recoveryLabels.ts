import type { RecoveredDataKind, RecoveryCount } from '../types/recovery';
import { formatCount } from './formatCount';

const NOUN_BY_KIND: Record<RecoveredDataKind, string> = {
    logins: 'saved login',
    savedPages: 'saved page',
    folders: 'folder',
    todayTabs: 'tab',
    archivedTabs: 'archived tab',
    history: 'visited page',
    sitePermissions: 'site setting',
    searchEngines: 'added search engine',
};

function describeLoss({ kind, keptCount, lostCount }: RecoveryCount): string {
    const noun = NOUN_BY_KIND[kind];
    if (lostCount !== null) {
        return formatCount(lostCount, noun);
    }
    return keptCount === 0 ? `Any ${noun}s` : `Possibly some ${noun}s`;
}

export function describeLostData(counts: readonly RecoveryCount[]): string[] {
    return counts.filter(({ lostCount }) => lostCount !== 0).map(describeLoss);
}

export function describeKeptData(counts: readonly RecoveryCount[]): string[] {
    const keptCounts = counts.filter(({ keptCount }) => keptCount > 0);
    return keptCounts.map(({ kind, keptCount }) => formatCount(keptCount, NOUN_BY_KIND[kind]));
}
