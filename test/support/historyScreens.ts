import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { pressControl } from './renderApp';
import type { TestApp } from './testApp';

export async function openHistoryScreen() {
    await pressControl('Open sidebar');
    await pressControl('History');
}

export async function openSearchEnginesScreen() {
    await pressControl('Open sidebar');
    await pressControl('Settings');
    await pressControl('Search Engines');
}

/** The last URL that the engine was asked to load in the page on screen. */
export function getRequestedUrl(app: TestApp) {
    return app.engine.getPage(selectCurrentPage(app.getState())!.id).requestedUrls.at(-1);
}
