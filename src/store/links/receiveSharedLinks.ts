import { logError } from '../../utils/log';
import { findSharedUrl } from '../../utils/url/sharedText';
import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { sharedLinkQueued } from './sharedLinksSlice';

/** Queues the links that other apps share, including those from before launch. It loads none of them. */
export function receiveSharedLinks({ dispatch, addCleanup, services: { incomingLinks } }: EffectContext): void {
    function queueLink(text: string): void {
        const url = findSharedUrl(text);
        dispatch(url ? sharedLinkQueued(url) : noticeShown({ message: 'What you shared has no web link to open.' }));
    }

    function drainQueue(): void {
        incomingLinks
            .takeQueuedTexts()
            .then(texts => texts.forEach(queueLink))
            .catch(error => logError('Failed to read the queue of incoming links', error));
    }

    addCleanup(incomingLinks.subscribe(drainQueue));
    drainQueue();
}
