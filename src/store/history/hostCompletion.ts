import { readMostVisitedOrigin } from '../../storage/historyHosts';
import type { HostCompletion } from '../../utils/addressDraft';
import { logError } from '../../utils/log';
import { extractHost } from '../../utils/url/urlHost';
import type { AppThunk } from '../core/types';
import { selectCurrentScope } from '../spaces/spaceSelectors';

const HOST_PREFIX = /^[\w.:-]{1,259}$/;

/** Finds the most visited host of the Space on screen that starts with `text`. Private Browsing has none. */
export function findHostCompletion(text: string): AppThunk<Promise<HostCompletion | null>> {
    return async (_dispatch, getState, { database }) => {
        const { spaceId, isPrivate } = selectCurrentScope(getState());
        if (isPrivate || !HOST_PREFIX.test(text)) {
            return null;
        }
        const prefix = text.toLowerCase();
        const origin = await readMostVisitedOrigin(database, spaceId, prefix).catch(error =>
            logError(`Failed to complete a host in spaceId=${spaceId}`, error),
        );
        if (!origin) {
            return null;
        }
        const host = extractHost(origin);
        return { host: prefix.startsWith('www.') ? host : host.replace(/^www\./, ''), url: `${origin}/` };
    };
}
