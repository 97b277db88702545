import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { OPAQUE_ORIGIN } from '../../../src/constants/permissions';
import { MAX_SCRIPT_MESSAGE_LENGTH } from '../../../src/constants/scriptMessageLimits';
import type { DevicePermissionKind } from '../../../src/types/pageRequests';
import { logError } from '../../../src/utils/log';
import { getHttpOrigin } from '../../../src/utils/url/url';
import { pageMessageSchema, type PageMessage } from '../../pageMessages';
import type { NavigationEvents } from './navigationEvents';
import type { PageSession } from './pageSession';
import type { PageState } from './pageState';
import type { Requests } from './requests';
import type { Scripts } from './scripts';

export interface Messages {
    replyToMessage(messageId: string, body: string): Promise<boolean>;
}

/** The document that posted a message, as Chromium identifies it. */
interface Sender {
    uniqueContextId: string;
    origin: string;
    isMainFrame: boolean;
}

const CHROMIUM_PERMISSIONS = { camera: ['camera'], mic: ['microphone'], location: ['geolocation'], protectedMedia: [] };

/** Receives what dev/pageScript posts. */
export function routeMessages(
    { page, cdp, mainFrameId, emitEvent, focusPopup, saveState }: PageSession,
    {
        events,
        pageState,
        requests,
        scripts,
    }: { events: NavigationEvents; pageState: PageState; requests: Requests; scripts: Scripts },
): Messages {
    const senderByContextId = new Map<number, Sender>();
    let pendingRequest: { messageId: string; sender: Sender } | null = null;

    function emitScriptMessage({ origin, isMainFrame }: Sender, messageId: string | null, body: string): void {
        if (body.length <= MAX_SCRIPT_MESSAGE_LENGTH) {
            emitEvent({ type: 'scriptMessage', messageId, origin, isMainFrame, body });
        }
    }

    function requestPermissions(sender: Sender, callId: number, permissionKinds: DevicePermissionKind[]): void {
        const { origin, uniqueContextId } = sender;
        const permissions = permissionKinds.flatMap(kind => CHROMIUM_PERMISSIONS[kind]);
        requests.openRequest({ kind: 'permission', origin, permissionKinds }, async ({ isAccepted }) => {
            if (isAccepted) {
                await page.context().grantPermissions(permissions, { origin });
            }
            await scripts.callPageScript('receivePermissionAnswer', [callId, isAccepted], uniqueContextId);
        });
    }

    function handleMessage(message: PageMessage, sender: Sender): void {
        switch (message.kind) {
            case 'scriptEvent':
                return emitScriptMessage(sender, null, message.body);
            case 'scriptRequest':
                pendingRequest = { messageId: randomUUID(), sender };
                return emitScriptMessage(sender, pendingRequest.messageId, message.body);
            case 'permissionRequest':
                return requestPermissions(sender, message.callId, message.permissionKinds);
            case 'documentState':
                return pageState.updateState(message.changes);
            case 'navigationStarted':
                return events.expectNavigation(message.cause);
            case 'scrollEnded':
                return saveState({ scrollY: message.scrollY });
            case 'windowTargeted':
                return focusPopup(message.windowName);
            case 'engineEvent':
                return emitEvent(message.event);
        }
    }

    cdp.on('Runtime.executionContextCreated', ({ context }) => {
        senderByContextId.set(context.id, {
            uniqueContextId: context.uniqueId,
            origin: getHttpOrigin(context.origin) ?? OPAQUE_ORIGIN,
            isMainFrame: context.auxData?.frameId === mainFrameId,
        });
    });
    cdp.on('Runtime.bindingCalled', ({ executionContextId, payload }) => {
        const sender = senderByContextId.get(executionContextId);
        try {
            if (sender) {
                handleMessage(v.parse(pageMessageSchema, JSON.parse(payload)), sender);
            }
        } catch (error) {
            logError('Malformed page message', error);
        }
    });

    return {
        async replyToMessage(messageId, body) {
            if (pendingRequest?.messageId !== messageId) {
                return false;
            }
            const { uniqueContextId } = pendingRequest.sender;
            pendingRequest = null;
            // The call rejects if the document is gone.
            return scripts.callPageScript('receiveReply', [body], uniqueContextId).then(
                () => true,
                () => false,
            );
        },
    };
}
