import { DEVICE_PERMISSION_KINDS, MAX_PROMPT_WITHDRAWAL_COUNT } from '../../constants/permissions';
import type { DevicePermissionKind } from '../../types/pageRequests';
import type { BrowsingScope } from '../../types/pages';
import type { OneTimeAnswer, PermissionKind } from '../../types/permissions';
import { extractSite } from '../../utils/url/urlHost';
import type { RootState } from '../core/types';
import { selectScopePages } from '../pages/pageSelectors';
import { selectPageDecision } from '../permissions/permissionSelectors';
import { findPromptHistory, isGrantOfOrigin } from './promptsSlice';

function selectPageAnswer(
    state: RootState,
    pageId: string,
    origin: string,
    kind: DevicePermissionKind,
): OneTimeAnswer | undefined {
    const history = findPromptHistory(state.prompts, { pageId, site: extractSite(origin) });
    const isStopped = history?.stoppedKinds[kind];
    const storedValue = selectPageDecision(state, pageId, { kinds: [kind], origin, topOrigin: origin });
    if (storedValue === 'deny' || (storedValue === 'allow' && !isStopped)) {
        return undefined;
    }
    if (history?.refusedKinds[kind]) {
        return 'deny';
    }
    const grants = state.prompts.grantsByPageId[pageId] ?? [];
    const isGranted = grants.some(grant => grant.isOneTime && grant.kind === kind && isGrantOfOrigin(grant, origin));
    if (isGranted && !isStopped) {
        return 'allow';
    }
    return (history?.withdrawalCounts.permission ?? 0) >= MAX_PROMPT_WITHDRAWAL_COUNT ? 'deny' : undefined;
}

/** The answers that `origin` gets in an open page of `scope`, where they differ from its stored choices. */
export function selectOneTimeAnswers(
    state: RootState,
    scope: BrowsingScope,
    origin: string,
): Partial<Record<PermissionKind, OneTimeAnswer>> {
    const pages = selectScopePages(state, scope);
    const entries = pages.flatMap(({ id }) =>
        DEVICE_PERMISSION_KINDS.map(kind => [kind, selectPageAnswer(state, id, origin, kind)]),
    );
    return Object.fromEntries(entries.filter(([, answer]) => answer));
}
