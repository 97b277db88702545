import { appendWaitingUrls, eraseWaitingUrl } from '../../storage/waitingLinks';
import type { LinkPattern, WaitingLink } from '../../types/links';
import type { BrowsingScope } from '../../types/pages';
import { logError } from '../../utils/log';
import { findLongestMatch } from '../../utils/url/linkPatterns';
import { selectIsPageUsed } from '../browsing/shownPageSelectors';
import { showOrOpenUrl } from '../browsing/showOrOpenUrl';
import { discardTab } from '../browsing/tabThunks';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';
import { selectTabPage } from '../pages/pageSelectors';
import { selectSpace, selectSpaceName } from '../spaces/spaceSelectors';
import { browserRevealRequested } from '../ui/browserRevealSlice';
import { changeLinkRules, listLinkRules } from './linkRuleThunks';
import { sharedLinkQueued, sharedLinkRemoved } from './sharedLinksSlice';

/** Resolves whether a rule opened `url`. */
function openByRule(url: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const rules = await dispatch(listLinkRules()).catch(error => logError('Failed to read linkRules', error));
        const rule = rules && findLongestMatch(rules, url);
        // A rule outlives its Space while a deletion from another device is unconfirmed.
        if (!rule || !selectSpace(getState(), rule.spaceId)) {
            return false;
        }
        const tab = await dispatch(showOrOpenUrl(url, { spaceId: rule.spaceId, isPrivate: false }));
        if (!tab) {
            return false;
        }
        const link: WaitingLink = { url, ruleResult: { rule, createdTabId: tab.isNew ? tab.tabId : null } };
        dispatch(browserRevealRequested());
        dispatch(
            noticeShown({
                message: `Opened in ${selectSpaceName(getState(), rule.spaceId)}`,
                action: { label: 'Change Space', onPress: () => dispatch(sharedLinkQueued(link)) },
            }),
        );
        return true;
    };
}

/** Opens a link from another app by its rule, or else queues it for the chooser. */
export function receiveLink(url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        if (!(await dispatch(openByRule(url)))) {
            await appendWaitingUrls(database, [url]).catch(error => logError('Failed to write waitingLinks', error));
            dispatch(sharedLinkQueued({ url }));
        }
    };
}

/** If the stored copy cannot be erased, the next launch offers the link again. */
export function removeWaitingLink(url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        await eraseWaitingUrl(database, url).catch(error => dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE)));
        dispatch(sharedLinkRemoved(url));
    };
}

/** Opens each waiting link other than `excludedUrl` that a rule now matches. */
function applyRulesToWaitingLinks(excludedUrl: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (const { url, ruleResult } of getState().sharedLinks) {
            if (url !== excludedUrl && !ruleResult && (await dispatch(openByRule(url)))) {
                await dispatch(removeWaitingLink(url));
            }
        }
    };
}

function discardUnusedTab(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectTabPage(getState(), tabId);
        if (page && !selectIsPageUsed(getState(), page)) {
            await dispatch(discardTab(tabId));
        }
    };
}

/** Opens a waiting link where the user chose. `rulePattern` also stores a rule, except for Private Browsing. */
export function openWaitingLink(
    { url, ruleResult }: WaitingLink,
    scope: BrowsingScope,
    rulePattern: LinkPattern | null,
): AppThunk<Promise<void>> {
    return async dispatch => {
        const tab = await dispatch(showOrOpenUrl(url, scope));
        if (!tab) {
            return;
        }
        if (rulePattern && !scope.isPrivate) {
            await dispatch(changeLinkRules({ addedRule: { ...rulePattern, spaceId: scope.spaceId } }));
            await dispatch(applyRulesToWaitingLinks(url));
        }
        if (ruleResult?.createdTabId && ruleResult.createdTabId !== tab.tabId) {
            await dispatch(discardUnusedTab(ruleResult.createdTabId));
        }
        dispatch(browserRevealRequested());
        await dispatch(removeWaitingLink(url));
    };
}
