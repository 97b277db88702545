import { documentStartScript } from '../../../src/generated/documentStartScript';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp } from '../../support/testApp';
import type { ProxySite } from './proxySite';
import type { WebKitView } from './webkitView';

export const SITE_ORIGIN = 'http://site.test';

/** Starts the real store with one tab whose page is `view`. */
export async function openWebKitTab(view: WebKitView, site: ProxySite) {
    const app = await startTestApp();
    const { pageId } = await openLoadedTab(app, `${SITE_ORIGIN}/`);
    // WebKitGTK does not report which frame posted a message, so every message counts as the main frame's.
    const mainFrame = { origin: SITE_ORIGIN, isMainFrame: true };

    view.events.subscribe(event => {
        app.engine.emitEvent({ ...event, pageId, ...(event.type === 'scriptMessage' && mainFrame) });
    });
    app.engine.runContentScript = (_pageId, source) => view.runContentScript(source);
    app.engine.replyToMessage = (_pageId, messageId, body) => view.runCommand('replyToMessage', messageId, body);
    await view.runCommand('addDocumentStartScript', documentStartScript);

    return {
        app,
        pageId,
        async loadHtml(html: string, headers: Record<string, string> = {}) {
            site.setResponse(`${SITE_ORIGIN}/start`, `<!doctype html>${html}`, headers);
            await view.loadUrl(`${SITE_ORIGIN}/start`);
        },
    };
}

export type WebKitTab = Awaited<ReturnType<typeof openWebKitTab>>;
