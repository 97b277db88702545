import { readWaitingUrls } from '../../storage/waitingLinks';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import { parseIncomingText } from '../../utils/url/incomingText';
import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { sharedLinkQueued } from './sharedLinksSlice';
import { receiveLink } from './sharedLinkThunks';
import { showShortcutSpace } from './spaceShortcuts';

/** Handles what other apps and the icon's shortcuts send, in order, after the links that were waiting at launch. */
export function receiveSharedLinks({ dispatch, addCleanup, database, services }: EffectContext): void {
    const enqueueTask = createSerialQueue();

    async function restoreWaitingLinks(): Promise<void> {
        for (const url of await readWaitingUrls(database)) {
            dispatch(sharedLinkQueued({ url }));
        }
    }

    async function receiveQueuedTexts(): Promise<void> {
        for (const text of await services.incomingLinks.takeQueuedTexts()) {
            const request = parseIncomingText(text);
            if (!request) {
                dispatch(noticeShown({ message: 'What you shared has no web link to open.' }));
            } else if (request.kind === 'showSpace') {
                dispatch(showShortcutSpace(request.dataStoreId));
            } else {
                await dispatch(receiveLink(request.url));
            }
        }
    }

    function drainQueue(): void {
        enqueueTask(receiveQueuedTexts).catch(error => logError('Failed to read the queue of incoming links', error));
    }

    enqueueTask(restoreWaitingLinks).catch(error => logError('Failed to read waitingLinks', error));
    addCleanup(services.incomingLinks.subscribe(drainQueue));
    drainQueue();
}
