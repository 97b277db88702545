import * as v from 'valibot';
import { MAX_SCRIPT_MESSAGE_LENGTH, MAX_SCRIPT_MESSAGES_PER_SECOND } from '../../constants/scriptMessageLimits';
import type { EngineEvent, EngineEventOf, EngineEventType } from '../../types/engineEvents';
import type { Page } from '../../types/pages';
import { parseUntrustedJson } from '../../utils/json';
import { logError } from '../../utils/log';
import { createRateLimiter } from '../../utils/rateLimiter';

/** The source of a content script message, as the engine reported it. */
export interface ScriptMessageSender {
    page: Page;
    origin: string;
    isMainFrame: boolean;
    messageId: string | null;
}

interface PageEventRouter {
    routeEvent(event: EngineEvent): void;
    addEventHandler<Type extends EngineEventType>(
        type: Type,
        handler: (event: EngineEventOf<Type>, page: Page) => unknown,
    ): void;
    addScriptMessageHandler<Message>(
        schema: v.GenericSchema<unknown, Message>,
        handler: (message: Message, sender: ScriptMessageSender) => unknown,
    ): void;
}

async function runHandler(eventType: EngineEventType, handler: () => unknown): Promise<void> {
    try {
        await handler();
    } catch (error) {
        logError(`Handler failed for engine event type=${eventType}`, error);
    }
}

/**
 * Resolves the page of each engine event from its `pageId`, and drops the events of unknown pages. Events are not
 * Redux actions, because a script message can contain a password.
 */
export function createPageEventRouter(getPage: (pageId: string) => Page | undefined): PageEventRouter {
    const eventHandlers: ((event: EngineEvent, page: Page) => unknown)[] = [];
    const messageHandlers: ((payload: unknown, sender: ScriptMessageSender) => unknown)[] = [];
    const acquirePermit = createRateLimiter(MAX_SCRIPT_MESSAGES_PER_SECOND, 1000);

    function routeScriptMessage(
        { body, origin, isMainFrame, messageId }: EngineEventOf<'scriptMessage'>,
        page: Page,
    ): void {
        if (body.length <= MAX_SCRIPT_MESSAGE_LENGTH && acquirePermit(page.id, Date.now())) {
            const payload = parseUntrustedJson(body);
            const sender = { page, origin, isMainFrame, messageId };
            messageHandlers.forEach(handler => runHandler('scriptMessage', () => handler(payload, sender)));
        }
    }

    return {
        routeEvent(event) {
            const page = getPage(event.pageId);
            if (page && event.type === 'scriptMessage') {
                routeScriptMessage(event, page);
            } else if (page) {
                eventHandlers.forEach(handler => runHandler(event.type, () => handler(event, page)));
            }
        },
        addEventHandler(type, handler) {
            eventHandlers.push(
                (event, page) => event.type === type && handler(event as EngineEventOf<typeof type>, page),
            );
        },
        addScriptMessageHandler(schema, handler) {
            messageHandlers.push((payload, sender) => {
                const result = v.safeParse(schema, payload);
                return result.success && handler(result.output, sender);
            });
        },
    };
}
