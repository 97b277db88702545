import { createSerialQueue } from '../../../src/utils/serialQueue';
import { isHttpUrl } from '../../../src/utils/url/url';
import type { BackForwardEntries } from '../pageStates';
import { ignoreTeardownError, onMainFrameCommit, type PageSession } from './pageSession';

export interface BackForwardList {
    readEntries(): Promise<BackForwardEntries>;
    /** Resolves Chromium's id of the entry at `offset` from the current one, or undefined if it has none there. */
    findEntryId(offset: number): Promise<number | undefined>;
    /** Makes `entries` the list at the next commit, which must load their current URL. Null cancels that. */
    replaceAtNextCommit(entries: BackForwardEntries | null): void;
    clearEntries(): Promise<void>;
}

/**
 * Chromium cannot import a back/forward list. So the list is Chromium's own entries, between restored URLs that
 * Chromium does not know. Calls `onChange` after each commit.
 */
export function trackBackForwardList(
    session: PageSession,
    onChange: (entries: BackForwardEntries) => void,
): BackForwardList {
    const { cdp } = session;
    const enqueueTask = createSerialQueue();
    let restoredBackUrls: string[] = [];
    let restoredForwardUrls: string[] = [];
    let pendingEntries: BackForwardEntries | null = null;
    let isResetDue = false;

    async function readChromiumEntries(): Promise<{ entries: { id: number; url: string }[]; index: number }> {
        if (isResetDue) {
            await cdp.send('Page.resetNavigationHistory');
            isResetDue = false;
        }
        const { currentIndex, entries } = await cdp.send('Page.getNavigationHistory');
        // The first entry of a Chromium tab is about:blank.
        const isWebEntry = ({ url }: { url: string }): boolean => isHttpUrl(url);
        return { entries: entries.filter(isWebEntry), index: entries.slice(0, currentIndex).filter(isWebEntry).length };
    }

    async function readEntries(): Promise<BackForwardEntries> {
        const { entries, index } = await enqueueTask(readChromiumEntries);
        if (entries.length > 1) {
            // A navigation has added an entry since the restore, which discards the forward list.
            restoredForwardUrls = [];
        }
        return {
            urls: [...restoredBackUrls, ...entries.map(({ url }) => url), ...restoredForwardUrls],
            currentIndex: restoredBackUrls.length + index,
        };
    }

    function resetEntries({ urls, currentIndex }: BackForwardEntries): void {
        restoredBackUrls = urls.slice(0, currentIndex);
        restoredForwardUrls = urls.slice(currentIndex + 1);
        isResetDue = true;
    }

    const reportEntries = (): Promise<void> => readEntries().then(onChange, ignoreTeardownError);

    onMainFrameCommit(session, () => {
        if (pendingEntries) {
            resetEntries(pendingEntries);
            pendingEntries = null;
        }
        reportEntries();
    });
    // Chromium refuses the history commands for a moment after a commit.
    cdp.on('Page.frameStoppedLoading', reportEntries);

    return {
        readEntries,
        async findEntryId(offset) {
            const { entries, index } = await enqueueTask(readChromiumEntries);
            return entries[index + offset]?.id;
        },
        replaceAtNextCommit(entries) {
            pendingEntries = entries;
        },
        clearEntries() {
            pendingEntries = null;
            resetEntries({ urls: [], currentIndex: 0 });
            return reportEntries();
        },
    };
}
