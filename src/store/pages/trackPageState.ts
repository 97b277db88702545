import * as v from 'valibot';
import { MAX_TITLE_LENGTH } from '../../constants/pageLimits';
import type { EngineEventOf } from '../../types/engineEvents';
import type { Page } from '../../types/pages';
import type { EffectContext } from '../core/effectContext';
import { selectIsPageVisible } from './pageSelectors';
import { loadProgressed, pageReclaimed, pageUpdated } from './pagesSlice';

const audioMessageSchema = v.object({ type: v.literal('audioChanged'), isPlaying: v.boolean() });
const fieldEditMessageSchema = v.object({ type: v.literal('fieldEdited') });

const NEW_DOCUMENT_FIELDS = { failure: null, isRestoring: false, isPlayingAudio: false, hasEditedFields: false };

export const UNLOADED_VIEW_FIELDS = {
    ...NEW_DOCUMENT_FIELDS,
    canGoBack: false,
    canGoForward: false,
    isLoading: false,
    captureKinds: [],
};

function getDocumentFields(
    { url, navigationType, initiator }: EngineEventOf<'navigationCommitted'>,
    page: Page,
): Partial<Page> {
    if (navigationType === 'sameDocument') {
        // A document keeps running behind an error page, and its own scripts must not uncover it.
        return initiator === 'app' ? { failure: null } : {};
    }
    // Back from an error page reports the covered document again, with its typed text intact.
    const isUncovered = navigationType === 'restore' && page.failure !== null && url === page.url;
    return { ...NEW_DOCUMENT_FIELDS, title: '', hasEditedFields: isUncovered && page.hasEditedFields };
}

/** Keeps each page's state in step with the engine. */
export function trackPageState({ dispatch, getState, onPageEvent, onScriptMessage, services }: EffectContext): void {
    onPageEvent('navigationCommitted', (commit, page) =>
        dispatch(pageUpdated({ id: page.id, url: commit.url, hasCommitted: true, ...getDocumentFields(commit, page) })),
    );
    onPageEvent('pageStateChanged', ({ title, canGoBack, canGoForward, isLoading, captureKinds }, { id }) => {
        const truncatedTitle = title.slice(0, MAX_TITLE_LENGTH);
        dispatch(pageUpdated({ id, title: truncatedTitle, canGoBack, canGoForward, isLoading, captureKinds }));
    });
    onPageEvent('loadProgressed', ({ pageId, progress }) => dispatch(loadProgressed({ pageId, progress })));
    onPageEvent('loadFailed', ({ url, reason, isFormSubmission, httpStatus, certificateFingerprint }, page) => {
        const failure = { url: url || page.url, reason, isFormSubmission, httpStatus, certificateFingerprint };
        dispatch(pageUpdated({ id: page.id, isLoading: false, failure }));
    });
    onPageEvent('rendererCrashed', (_event, { id, url }) => {
        const isOnScreen = selectIsPageVisible(getState(), id) && services.appLifecycle.getState() === 'active';
        dispatch(pageUpdated({ ...UNLOADED_VIEW_FIELDS, id }));
        dispatch(isOnScreen ? pageUpdated({ id, failure: { url, reason: 'crashed' } }) : pageReclaimed(id));
    });
    onScriptMessage(audioMessageSchema, ({ isPlaying }, { page }) =>
        dispatch(pageUpdated({ id: page.id, isPlayingAudio: isPlaying })),
    );
    onScriptMessage(fieldEditMessageSchema, (_message, { page }) =>
        dispatch(pageUpdated({ id: page.id, hasEditedFields: true })),
    );
}
