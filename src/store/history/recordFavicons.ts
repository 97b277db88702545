import { millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';
import { writeFavicon } from '../../storage/favicons';
import { isValidFavicon } from '../../utils/favicons';
import { createRateLimiter } from '../../utils/rateLimiter';
import { extractHost } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import { cacheFavicons } from './faviconCache';
import { writeForDataStore } from './historyQueue';
import { flushVisit } from './trackedVisits';

/** Per page and host. */
const MAX_FAVICONS_PER_MINUTE = 12;

const faviconMessageSchema = v.object({ type: v.literal('faviconLoaded'), dataUri: v.string() });

/** Stores the favicon that a main frame sends, under the host that the engine reports for that frame. */
export function recordFavicons({ dispatch, onScriptMessage }: EffectContext): void {
    const acquirePermit = createRateLimiter(MAX_FAVICONS_PER_MINUTE, millisecondsInMinute);

    onScriptMessage(faviconMessageSchema, ({ dataUri }, { page, origin, isMainFrame }) => {
        const host = extractHost(origin);
        if (
            page.isPrivate ||
            !isMainFrame ||
            !acquirePermit(`${page.id} ${host}`, Date.now()) ||
            !isValidFavicon(dataUri)
        ) {
            return;
        }
        // A favicon is stored only beside a history entry, so the visit goes first.
        dispatch(flushVisit(page.id));
        dispatch(
            writeForDataStore(page.dataStoreId, async (transaction, spaceId) => {
                if (await writeFavicon(transaction, spaceId, { host, dataUri })) {
                    dispatch(cacheFavicons(spaceId, [{ host, dataUri }]));
                }
            }),
        );
    });
}
