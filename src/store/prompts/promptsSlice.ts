import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { DEVICE_PERMISSION_KINDS } from '../../constants/permissions';
import type { DevicePermissionKind, PageRequest } from '../../types/pageRequests';
import type { PermissionKind } from '../../types/permissions';
import type { DocumentGrant, Prompt } from '../../types/prompts';
import { extractSite } from '../../utils/url/urlHost';
import { reloadRequested, pagesRemoved } from '../pages/pagesSlice';
import { oneTimeAnswersCleared } from '../permissions/permissionsReducer';

/** What a site can be refused: one device permission, or a whole kind of request. */
type RefusableKind = DevicePermissionKind | PageRequest['kind'];

type PageSite = Pick<Prompt, 'pageId' | 'site'>;

/** How the prompts of one site have ended in one page. It survives navigation, so a reload by script resets nothing. */
interface PromptHistory {
    answeredKinds: Partial<Record<PageRequest['kind'], true>>;
    refusedKinds: Partial<Record<RefusableKind, true>>;
    /** The user stopped these captures, so even a stored `allow` needs an answer. */
    stoppedKinds: Partial<Record<DevicePermissionKind, true>>;
    withdrawalCounts: Partial<Record<PageRequest['kind'], number>>;
}

/** Never stored. It holds requests only: typed text and credentials go straight to the engine. */
interface PromptsState {
    /** The requests of every page, oldest first. */
    queue: Prompt[];
    historyByPageId: Record<string, Record<string, PromptHistory | undefined> | undefined>;
    grantsByPageId: Record<string, DocumentGrant[] | undefined>;
}

const initialState: PromptsState = { queue: [], historyByPageId: {}, grantsByPageId: {} };

/** The prefix keeps a host such as `constructor` from naming a property of `Object.prototype`. */
function getSiteKey(site: string): string {
    return `site:${site}`;
}

/** True for a grant to `origin`, or to a frame that it embeds. */
export function isGrantOfOrigin(grant: DocumentGrant, origin: string): boolean {
    return grant.origin === origin || grant.topOrigin === origin;
}

export function findPromptHistory(state: PromptsState, { pageId, site }: PageSite): PromptHistory | undefined {
    return state.historyByPageId[pageId]?.[getSiteKey(site)];
}

function getOrCreateHistory(state: PromptsState, { pageId, site }: PageSite): PromptHistory {
    const historyBySite = (state.historyByPageId[pageId] ??= {});
    return (historyBySite[getSiteKey(site)] ??= {
        answeredKinds: {},
        refusedKinds: {},
        stoppedKinds: {},
        withdrawalCounts: {},
    });
}

function clearRefusals(history: PromptHistory, selectedKind: PermissionKind | undefined): void {
    for (const kind of DEVICE_PERMISSION_KINDS.filter(candidate => !selectedKind || candidate === selectedKind)) {
        delete history.refusedKinds[kind];
        delete history.stoppedKinds[kind];
        delete history.withdrawalCounts.permission;
    }
}

function clearPageAnswers(state: PromptsState, pageId: string, origin?: string, kind?: PermissionKind): void {
    const histories = origin
        ? [findPromptHistory(state, { pageId, site: extractSite(origin) })]
        : Object.values(state.historyByPageId[pageId] ?? {});
    histories.forEach(history => history && clearRefusals(history, kind));

    const isCleared = (grant: DocumentGrant): boolean =>
        grant.isOneTime && (!kind || grant.kind === kind) && (!origin || isGrantOfOrigin(grant, origin));
    state.grantsByPageId[pageId] = state.grantsByPageId[pageId]?.filter(grant => !isCleared(grant));
}

const promptsSlice = createSlice({
    name: 'prompts',
    initialState,
    reducers: {
        promptQueued(state, action: PayloadAction<Prompt>) {
            state.queue.push(action.payload);
        },
        promptRemoved(state, { payload: requestId }: PayloadAction<string>) {
            state.queue = state.queue.filter(prompt => prompt.requestId !== requestId);
        },
        systemPermissionRequested(state, { payload: requestId }: PayloadAction<string>) {
            const prompt = state.queue.find(candidate => candidate.requestId === requestId);
            if (prompt) {
                prompt.isAwaitingSystem = true;
            }
        },
        answerRecorded(state, { payload: prompt }: PayloadAction<Prompt>) {
            getOrCreateHistory(state, prompt).answeredKinds[prompt.request.kind] = true;
        },
        withdrawalRecorded(state, { payload: prompt }: PayloadAction<Prompt>) {
            const { withdrawalCounts } = getOrCreateHistory(state, prompt);
            withdrawalCounts[prompt.request.kind] = (withdrawalCounts[prompt.request.kind] ?? 0) + 1;
        },
        refusalRecorded(state, { payload }: PayloadAction<{ prompt: Prompt; kinds: RefusableKind[] }>) {
            const { refusedKinds } = getOrCreateHistory(state, payload.prompt);
            for (const kind of payload.kinds) {
                refusedKinds[kind] = true;
            }
        },
        grantRecorded(
            state,
            { payload }: PayloadAction<{ prompt: Prompt; kinds: DevicePermissionKind[]; isOneTime: boolean }>,
        ) {
            const { pageId, request, topOrigin } = payload.prompt;
            const grants = (state.grantsByPageId[pageId] ??= []);
            for (const kind of payload.kinds) {
                const grant = { kind, origin: request.origin, topOrigin, isOneTime: payload.isOneTime };
                if (!grants.some(existingGrant => shallowEqual(existingGrant, grant))) {
                    grants.push(grant);
                }
            }
        },
        captureStopped(state, { payload }: PayloadAction<PageSite>) {
            getOrCreateHistory(state, payload).stoppedKinds = { camera: true, mic: true };
        },
        captureResumed(state, { payload }: PayloadAction<{ prompt: Prompt; kinds: DevicePermissionKind[] }>) {
            const { stoppedKinds } = getOrCreateHistory(state, payload.prompt);
            payload.kinds.forEach(kind => delete stoppedKinds[kind]);
        },
        grantsEnded(state, { payload: pageId }: PayloadAction<string>) {
            delete state.grantsByPageId[pageId];
        },
    },
    extraReducers: builder =>
        builder
            .addCase(oneTimeAnswersCleared, (state, { payload: { pageIds, origin, kind } }) =>
                pageIds.forEach(pageId => clearPageAnswers(state, pageId, origin, kind)),
            )
            .addCase(reloadRequested, (state, { payload: pageId }) => {
                delete state.historyByPageId[pageId];
            })
            .addCase(pagesRemoved, (state, { payload: pageIds }) => {
                for (const pageId of pageIds) {
                    delete state.historyByPageId[pageId];
                    delete state.grantsByPageId[pageId];
                }
            }),
});

export const {
    promptQueued,
    promptRemoved,
    systemPermissionRequested,
    answerRecorded,
    withdrawalRecorded,
    refusalRecorded,
    grantRecorded,
    captureStopped,
    captureResumed,
    grantsEnded,
} = promptsSlice.actions;
export const promptsReducer = promptsSlice.reducer;
