import { screen } from '@testing-library/react-native';
import { openLoadedTab } from '../fixtures/browsing';
import { attachScriptedDocument } from '../fixtures/scriptedDocument';
import { pressControl, renderApp } from './renderApp';
import { startTestApp } from './testApp';

export const PAGE_URL = 'https://news.example/story';

/** Renders the app with one loaded tab. `documentOptions` go to `attachScriptedDocument`. */
export async function renderWithPage({ isPrivate = false, configureServices = undefined, ...documentOptions } = {}) {
    const app = await startTestApp({ configureServices });
    const { pageId } = await openLoadedTab(app, PAGE_URL, 'Story', { isPrivate });
    const document = attachScriptedDocument(app, documentOptions);
    await renderApp(app);
    return { app, pageId, document, enginePage: app.engine.getPage(pageId) };
}

export async function chooseFromMenu(title: string) {
    await pressControl('Menu');
    await pressControl(title);
}

export function queryButton(name: string) {
    return screen.queryByRole('button', { name });
}
