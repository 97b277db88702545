import type { EngineEventOf } from '../../types/engineEvents';
import { isSignInUrl } from './signInUrl';
import { isStorableUrl } from './url';

/** A navigation that a page starts by itself this soon after a commit is a redirect, and a later one is new content. */
export const MAX_CLIENT_REDIRECT_DELAY_MS = 15_000;

/** Requesting such a URL in another Space would end that Space's session. */
const SIGN_OUT_URL = /\b(log|sign)[-_]?(out|off)\b/i;

/** The navigations from the URL that the user asked for to the one that a page shows. */
export interface RedirectChain {
    requestedUrl: string;
    committedUrl: string;
    committedAt: number;
}

type Commit = Pick<EngineEventOf<'navigationCommitted'>, 'url' | 'requestedUrl' | 'initiator' | 'isFormSubmission'>;

function isRepeatableUrl(url: string): boolean {
    return isStorableUrl(url) && !SIGN_OUT_URL.test(url);
}

function continuesChain(chain: RedirectChain, commit: Commit, now: number): boolean {
    const isClientRedirect = commit.initiator === 'page' && now - chain.committedAt <= MAX_CLIENT_REDIRECT_DELAY_MS;
    const isReload = commit.requestedUrl === chain.committedUrl && !commit.isFormSubmission;
    const isSignInStep = !isSignInUrl(chain.requestedUrl) && isSignInUrl(chain.committedUrl) && isSignInUrl(commit.url);
    return isRepeatableUrl(chain.requestedUrl) && (isClientRedirect || isReload || isSignInStep);
}

/** Returns a page's chain after `commit`. `chain` is undefined before its first. */
export function addCommitToChain(chain: RedirectChain | undefined, commit: Commit, now: number): RedirectChain {
    const end = { committedUrl: commit.url, committedAt: now };
    if (chain && continuesChain(chain, commit, now)) {
        return { ...end, requestedUrl: chain.requestedUrl };
    }
    const isRepeatable = !commit.isFormSubmission && isRepeatableUrl(commit.requestedUrl);
    return { ...end, requestedUrl: isRepeatable ? commit.requestedUrl : commit.url };
}
