import type { DevicePermissionKind, PermissionRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { logError } from '../../utils/log';
import { formatDeviceKinds } from '../../utils/permissionLabels';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure } from '../notice/reportFailure';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { isPermissionPrompt, selectPrompt, selectPromptDecision } from './promptSelectors';
import { grantRecorded, systemPermissionRequested } from './promptsSlice';
import { sendAnswer } from './promptThunks';

/** A hidden page must neither raise the system's prompt nor start a capture unseen, but it can play its next track. */
function selectCanGrantNow(state: RootState, { pageId, request }: Prompt<PermissionRequest>): boolean {
    return selectIsPageVisible(state, pageId) || request.permissionKinds.every(kind => kind === 'protectedMedia');
}

function selectAllowedPrompt(state: RootState): Prompt<PermissionRequest> | undefined {
    return state.prompts.queue
        .filter(isPermissionPrompt)
        .filter(prompt => !prompt.isAwaitingSystem && selectCanGrantNow(state, prompt))
        .find(prompt => selectPromptDecision(state, prompt) === 'allow');
}

function reportSystemRefusal(kind: DevicePermissionKind): AppThunk {
    return (dispatch, getState, { services }) => {
        const message = `Your device doesn't let Atoll use your ${formatDeviceKinds([kind])}.`;
        const openSettings = (): Promise<void> =>
            services.systemPermissions
                .openSystemSettings()
                .catch(error => dispatch(reportFailure(error, "Couldn't open your device's settings.")));
        if (getState().notice?.message !== message) {
            dispatch(noticeShown({ message, action: { label: 'Open Settings', onPress: openSettings } }));
        }
    };
}

/** Asks the operating system for each kind in turn, and stops at a refusal or once the request is cancelled. */
function answerFromSystem(prompt: Prompt<PermissionRequest>): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const kinds = prompt.request.permissionKinds;
        const isQueued = (): boolean => selectPrompt(getState(), prompt.requestId) !== undefined;
        for (const kind of kinds) {
            if (isQueued() && !(await services.systemPermissions.requestPermission(kind))) {
                dispatch(sendAnswer(prompt, { isAccepted: false }));
                dispatch(reportSystemRefusal(kind));
            }
        }
        if (isQueued()) {
            dispatch(grantRecorded({ prompt, kinds, isOneTime: false }));
            dispatch(sendAnswer(prompt, { isAccepted: true }));
        }
    };
}

/** Grants each allowed request once the operating system has granted the app the same permissions. */
export function grantPermissions({ dispatch, onStateChange }: EffectContext): void {
    // Android refuses a permission request while it shows another.
    const enqueueTask = createSerialQueue();
    onStateChange(selectAllowedPrompt, prompt => {
        if (prompt) {
            enqueueTask(() => dispatch(answerFromSystem(prompt))).catch(error => {
                logError(`System permission request failed for requestId=${prompt.requestId}`, error);
                dispatch(sendAnswer(prompt, { isAccepted: false }));
            });
            dispatch(systemPermissionRequested(prompt.requestId));
        }
    });
}
