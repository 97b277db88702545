import { MAX_PROMPT_WITHDRAWAL_COUNT } from '../../constants/permissions';
import type { DevicePermissionKind, PermissionRequest } from '../../types/pageRequests';
import type { PermissionValue } from '../../types/permissions';
import type { Prompt } from '../../types/prompts';
import type { RootState } from '../core/types';
import { selectIsPageVisible, selectPage } from '../pages/pageSelectors';
import { selectPageDecision } from '../permissions/permissionSelectors';
import { findPromptHistory } from './promptsSlice';

export function isPermissionPrompt(prompt: Prompt): prompt is Prompt<PermissionRequest> {
    return prompt.request.kind === 'permission';
}

export function selectPrompt(state: RootState, requestId: string): Prompt | undefined {
    return state.prompts.queue.find(prompt => prompt.requestId === requestId);
}

export function selectHasOneTimeGrant(
    state: RootState,
    pageId: string,
    kind: DevicePermissionKind,
    origin: string,
): boolean {
    const grants = state.prompts.grantsByPageId[pageId] ?? [];
    return grants.some(grant => grant.isOneTime && grant.kind === kind && grant.origin === origin);
}

/** The requested kinds that the user has stopped, or that have neither a stored choice nor a one-time grant. */
export function selectUndecidedKinds(state: RootState, prompt: Prompt<PermissionRequest>): DevicePermissionKind[] {
    const { pageId, topOrigin } = prompt;
    const { origin, permissionKinds } = prompt.request;
    const stoppedKinds = findPromptHistory(state.prompts, prompt)?.stoppedKinds;
    const isUnanswered = (kind: DevicePermissionKind): boolean =>
        selectPageDecision(state, pageId, { kinds: [kind], origin, topOrigin }) === 'ask' &&
        !selectHasOneTimeGrant(state, pageId, kind, origin);
    return permissionKinds.filter(kind => stoppedKinds?.[kind] || isUnanswered(kind));
}

function selectIsSuppressed(state: RootState, prompt: Prompt): boolean {
    const { kind } = prompt.request;
    const history = findPromptHistory(state.prompts, prompt);
    return history?.refusedKinds[kind] ?? (history?.withdrawalCounts[kind] ?? 0) >= MAX_PROMPT_WITHDRAWAL_COUNT;
}

/** A stored choice takes precedence over the answers that were given in this page only. */
function selectPermissionDecision(state: RootState, prompt: Prompt<PermissionRequest>): PermissionValue {
    const { origin, permissionKinds: kinds } = prompt.request;
    if (selectPageDecision(state, prompt.pageId, { kinds, origin, topOrigin: prompt.topOrigin }) === 'deny') {
        return 'deny';
    }
    const undecidedKinds = selectUndecidedKinds(state, prompt);
    if (undecidedKinds.length === 0) {
        return 'allow';
    }
    const wasRefused = undecidedKinds.some(kind => findPromptHistory(state.prompts, prompt)?.refusedKinds[kind]);
    return wasRefused || selectIsSuppressed(state, prompt) ? 'deny' : 'ask';
}

/** `ask` means that the prompt needs the user. The effects answer the other two. */
export function selectPromptDecision(state: RootState, prompt: Prompt): PermissionValue {
    if (!selectPage(state, prompt.pageId)) {
        return 'deny';
    }
    if (isPermissionPrompt(prompt)) {
        return selectPermissionDecision(state, prompt);
    }
    // An open dialog blocks the web process, which a visible page may share.
    const isHiddenDialog = prompt.request.kind === 'dialog' && !selectIsPageVisible(state, prompt.pageId);
    return isHiddenDialog || selectIsSuppressed(state, prompt) ? 'deny' : 'ask';
}

/** The oldest prompt of a visible page that needs the user. */
export function selectVisiblePrompt(state: RootState): Prompt | undefined {
    return state.prompts.queue.find(
        prompt => selectIsPageVisible(state, prompt.pageId) && selectPromptDecision(state, prompt) === 'ask',
    );
}

/** True if the user has already answered a prompt of this kind from this site in this page. */
export function selectIsPromptRepeated(state: RootState, prompt: Prompt): boolean {
    return findPromptHistory(state.prompts, prompt)?.answeredKinds[prompt.request.kind] ?? false;
}
