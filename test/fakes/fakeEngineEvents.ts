import type { EngineEvent, EngineEventOf, EngineEventType } from '../../src/types/engineEvents';

/** An event that names only the fields that matter to a test. */
export type PartialEngineEvent = {
    [Type in EngineEventType]: Partial<EngineEventOf<Type>> & { type: Type; pageId: string };
}[EngineEventType];

const DEFAULT_FIELDS: { [Type in EngineEventType]?: Partial<EngineEventOf<Type>> } = {
    navigationCommitted: {
        navigationType: 'newDocument',
        initiator: 'app',
        isReplacement: false,
        isFormSubmission: false,
        httpStatus: null,
        mimeType: null,
    },
    pageStateChanged: { title: '', canGoBack: false, canGoForward: false, isLoading: false, captureKinds: [] },
    loadFailed: { isFormSubmission: false, httpStatus: null, certificateFingerprint: null },
    linkLongPressed: { imageUrl: null },
};

/** Fills in the omitted fields, since the engine always sends every one. */
export function completeEvent(event: PartialEngineEvent) {
    return {
        ...DEFAULT_FIELDS[event.type],
        ...(event.type === 'navigationCommitted' && { requestedUrl: event.url }),
        ...(event.type === 'downloadEnded' && { filePath: null, failureReason: event.filePath ? null : 'failed' }),
        ...event,
    } as EngineEvent;
}
