import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DevicePermissionKind, PageRequest } from '../../types/pageRequests';
import type { DocumentGrant, Prompt } from '../../types/prompts';
import { reloadRequested, pagesRemoved } from '../pages/pagesSlice';

/** What a site can be refused: one device permission, or a whole kind of request. */
type RefusableKind = DevicePermissionKind | PageRequest['kind'];

/** How the prompts of one site have ended in one page. It survives navigation, so a reload by script resets nothing. */
interface PromptHistory {
    answeredKinds: Partial<Record<PageRequest['kind'], true>>;
    refusedKinds: Partial<Record<RefusableKind, true>>;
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
function getSiteKey({ site }: Prompt): string {
    return `site:${site}`;
}

export function findPromptHistory(state: PromptsState, prompt: Prompt): PromptHistory | undefined {
    return state.historyByPageId[prompt.pageId]?.[getSiteKey(prompt)];
}

function getOrCreateHistory(state: PromptsState, prompt: Prompt): PromptHistory {
    const historyBySite = (state.historyByPageId[prompt.pageId] ??= {});
    return (historyBySite[getSiteKey(prompt)] ??= { answeredKinds: {}, refusedKinds: {}, withdrawalCounts: {} });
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
        grantsEnded(state, { payload: pageId }: PayloadAction<string>) {
            delete state.grantsByPageId[pageId];
        },
    },
    extraReducers: builder =>
        builder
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
    grantsEnded,
} = promptsSlice.actions;
export const promptsReducer = promptsSlice.reducer;
