import type { Database } from '../../storage/database';
import { readSiteLogins } from '../../storage/logins';
import { rankLogins } from '../../utils/logins/loginMatching';
import { getHttpOrigin } from '../../utils/url/url';
import { extractHost } from '../../utils/url/urlHost';
import type { AppThunk } from '../core/types';
import { selectSpaces } from '../spaces/spaceSelectors';
import { selectSpaceTabs } from '../tabs/tabSelectors';

/** What one Space has for a site. */
export interface SiteSummary {
    /** The best matching saved account, with a count of any others, or empty. */
    accountLabel: string;
    hasOpenTab: boolean;
    hasSavedPage: boolean;
}

export type SiteSummaries = Record<string, SiteSummary | undefined>;

export function isSiteUsedInOtherSpace(summaries: SiteSummaries, spaceId: string): boolean {
    return Object.entries(summaries).some(
        ([id, summary]) => id !== spaceId && (summary?.accountLabel || summary?.hasOpenTab || summary?.hasSavedPage),
    );
}

async function readAccountLabel(database: Database, spaceId: string, origin: string): Promise<string> {
    const logins = rankLogins(await readSiteLogins(database, spaceId, [origin]), origin, null);
    const namedLogins = logins.filter(login => !login.isDraft && login.username !== '');
    const [username = '', ...otherUsernames] = new Set(namedLogins.map(login => login.username));
    return otherUsernames.length > 0 ? `${username} +${otherUsernames.length}` : username;
}

/** Not the registrable domain, because each client of a service often has its own subdomain. */
function extractShortHost(url: string): string {
    return extractHost(url).replace(/^www\./, '');
}

/** Resolves each Space's summary by its id, or none unless `url` is an http(s) URL. It reads no password. */
export function summarizeSiteBySpace(url: string): AppThunk<Promise<SiteSummaries>> {
    return async (_dispatch, getState, { database }) => {
        const origin = getHttpOrigin(url);
        const summaries: SiteSummaries = {};
        if (!origin) {
            return summaries;
        }
        const host = extractShortHost(url);
        for (const { id } of selectSpaces(getState())) {
            const tabs = selectSpaceTabs(getState(), id);
            summaries[id] = {
                accountLabel: await readAccountLabel(database, id, origin),
                hasOpenTab: tabs.some(tab => tab.state === 'today' && extractShortHost(tab.url) === host),
                hasSavedPage: tabs.some(tab => tab.savedUrl !== null && extractShortHost(tab.savedUrl) === host),
            };
        }
        return summaries;
    };
}
