import { fireEvent, screen } from '@testing-library/react-native';
import { sidebarOpened } from '../../src/store/ui/browserSlice';
import { startAppWithOutline, type Outline } from '../fixtures/sidebar';
import { pressControl, renderApp, runAndSettle } from './renderApp';
import type { TestApp } from './testApp';

export const OUTLINE = {
    pinned: ['Mail'],
    folders: [{ Projects: ['Roadmap', { Research: ['Paper'] }] }],
    today: ['News', 'Shop'],
};

export async function renderSidebar(outline: Outline = OUTLINE, arrangeApp?: (app: TestApp) => unknown) {
    const { app } = await startAppWithOutline(outline);
    await arrangeApp?.(app);
    app.dispatch(sidebarOpened());
    await renderApp(app);
    return app;
}

export async function checkRows(firstName: string, ...otherNames: string[]) {
    await runAndSettle(() => fireEvent(screen.getByRole('button', { name: firstName }), 'longPress'));
    for (const name of otherNames) {
        await pressControl(name, 'checkbox');
    }
}

export async function chooseRowAction(rowName: string, actionName: string) {
    await checkRows(rowName);
    await pressControl('More');
    await pressControl(actionName);
}
