import { readFileSync } from 'node:fs';
import path from 'node:path';
import { hasParentIn } from '../../scripts/blocklists/deriveBlockedHosts';
import type { BlockingLevel } from '../../src/types/records';
import type { BlockingPolicy } from '../../src/types/webEngine';
import { getSite } from '../../src/utils/url/url';
import { isWithinDomain } from '../domains';
import { TEST_AD_HOST, TEST_TRACKER_HOST } from '../testSite/listedHosts';

function readList(fileName: string): string[] {
    return readFileSync(path.resolve(__dirname, '../../assets/blocklists', fileName), 'utf8')
        .trimEnd()
        .split('\n');
}

const adHosts = new Set([...readList('ads.txt'), TEST_AD_HOST]);
const trackerHosts = new Set([...readList('trackers.txt'), TEST_TRACKER_HOST]);
const exceptions = readList('exceptions.txt').map(line => line.split(' '));

const HOST_LISTS_BY_LEVEL: Record<BlockingLevel, Set<string>[]> = {
    off: [],
    standard: [adHosts],
    strict: [adHosts, trackerHosts],
};

/** True if `requestUrl` is on a listed host of another site than `topUrl`, and that site has no exception for it. */
export function shouldBlockRequest(requestUrl: string, topUrl: string, policy: BlockingPolicy): boolean {
    const { hostname } = new URL(requestUrl);
    const { hostname: topHostname, origin: topOrigin } = new URL(topUrl);
    const { level } = policy.siteLevels.find(({ origin }) => origin === topOrigin) ?? policy;
    return (
        HOST_LISTS_BY_LEVEL[level].some(hosts => hosts.has(hostname) || hasParentIn(hosts, hostname)) &&
        getSite(hostname) !== getSite(topHostname) &&
        !exceptions.some(([site, host]) => isWithinDomain(topHostname, site) && isWithinDomain(hostname, host))
    );
}
