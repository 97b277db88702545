// What dev/pageScript posts to the host. It shares the page's globals, so any site can post these too.
import * as v from 'valibot';

const navigationCauseSchema = v.object({ initiator: v.picklist(['app', 'user', 'page']), isReplacement: v.boolean() });

/** The engine events that DevTools cannot observe. None of them names an origin. */
const engineEventSchema = v.variant('type', [
    v.object({ type: v.literal('externalNavigation'), url: v.string(), hasUserGesture: v.boolean() }),
    v.object({ type: v.literal('findResult'), matchCount: v.number(), activeMatchIndex: v.number() }),
    v.object({ type: v.literal('imageLongPressed'), imageUrl: v.string() }),
    v.object({ type: v.literal('linkIntercepted'), url: v.string() }),
    v.object({
        type: v.literal('linkLongPressed'),
        url: v.string(),
        text: v.string(),
        imageUrl: v.nullable(v.string()),
    }),
    v.object({ type: v.literal('scrollDirectionChanged'), direction: v.picklist(['up', 'down']) }),
    v.object({ type: v.literal('webSearchRequested'), text: v.string() }),
]);

export const pageMessageSchema = v.variant('kind', [
    v.object({ kind: v.literal('scriptEvent'), body: v.string() }),
    v.object({ kind: v.literal('scriptRequest'), body: v.string() }),
    v.object({
        kind: v.literal('permissionRequest'),
        callId: v.number(),
        permissionKinds: v.array(v.picklist(['camera', 'mic', 'location', 'protectedMedia'])),
    }),
    v.object({
        kind: v.literal('documentState'),
        changes: v.partial(v.object({ title: v.string(), captureKinds: v.array(v.picklist(['camera', 'mic'])) })),
    }),
    v.object({ kind: v.literal('navigationStarted'), cause: navigationCauseSchema }),
    v.object({ kind: v.literal('scrollEnded'), scrollY: v.number() }),
    v.object({ kind: v.literal('windowTargeted'), windowName: v.string() }),
    v.object({ kind: v.literal('engineEvent'), event: engineEventSchema }),
]);

export type NavigationCause = v.InferOutput<typeof navigationCauseSchema>;
export type PageMessage = v.InferOutput<typeof pageMessageSchema>;
