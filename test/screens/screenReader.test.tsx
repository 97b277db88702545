import { screen } from '@testing-library/react-native';
import { noticeShown } from '../../src/store/notice/noticeSlice';
import { LINK_URL, longPressLink } from '../fixtures/links';
import { installFakeClock } from '../support/fakeClock';
import { finishAnimations } from '../support/finishAnimations';
import { chooseFromMenu, renderWithPage } from '../support/pageMenu';
import { pressControls } from '../support/passwordScreens';
import { enterText, pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

installFakeClock();

async function renderWithSpies() {
    const { app, pageId } = await renderWithPage();
    const { screenReader } = app.services;
    return {
        app,
        pageId,
        moveFocus: jest.spyOn(screenReader, 'moveFocus'),
        announceMessage: jest.spyOn(screenReader, 'announceMessage'),
    };
}

describe('the focus', () => {
    it.each([
        ['a sheet', ['Menu'], 'Story'],
        ['the drawer', ['Open sidebar'], 'Personal'],
        ['a menu', ['Menu', 'Settings', 'Archive unused tabs'], 'Archive unused tabs'],
        ['a dialog', ['Open sidebar', 'Space menu', 'New Folder'], 'New Folder'],
    ])('moves to the title of %s', async (_panelKind, labels, title) => {
        const { moveFocus } = await renderWithSpies();

        await pressControls(...labels);
        await finishAnimations();

        expect(moveFocus.mock.lastCall[0].props).toMatchObject({ accessible: true, children: title });
    });

    it('moves to the address of Peek', async () => {
        const { app, pageId, moveFocus } = await renderWithSpies();
        await longPressLink(app, pageId, LINK_URL);

        await pressControl('Peek');
        await finishAnimations();

        expect(moveFocus.mock.lastCall[0].props.children.props.url).toBe(LINK_URL);
    });

    it('stays where it is if the sheet closes while it enters', async () => {
        const { moveFocus } = await renderWithSpies();

        await pressControls('Menu', 'Close');
        await finishAnimations();

        expect(moveFocus).not.toHaveBeenCalled();
    });

    it('does not move to a docked sidebar', async () => {
        const app = await startTestApp();
        const moveFocus = jest.spyOn(app.services.screenReader, 'moveFocus');

        await renderApp(app, TABLET_WINDOW);
        await finishAnimations();

        expect(screen.getByRole('button', { name: 'Space menu' })).toBeOnTheScreen();
        expect(moveFocus).not.toHaveBeenCalled();
    });
});

describe('an announcement', () => {
    it('gives the zoom after a step', async () => {
        const { announceMessage } = await renderWithSpies();
        await chooseFromMenu('Zoom');

        await pressControl('Zoom in');

        expect(announceMessage).toHaveBeenLastCalledWith('110%');
    });

    it.each([
        [3, '1 of 3'],
        [0, 'No matches'],
    ])('gives a find result of %d matches', async (matchCount, expectedMessage) => {
        const { app, pageId, announceMessage } = await renderWithSpies();
        await chooseFromMenu('Find');
        await enterText('Find in page', 'reef');

        await runAndSettle(() => app.engine.emitEvent({ type: 'findResult', pageId, matchCount, activeMatchIndex: 0 }));

        expect(announceMessage).toHaveBeenLastCalledWith(expectedMessage);
    });

    it('gives the status of a language pair', async () => {
        const { announceMessage } = await renderWithSpies();

        await chooseFromMenu('Translate');

        expect(announceMessage).toHaveBeenLastCalledWith('Ready');
    });

    it('gives a notice once, although a second screen shows it', async () => {
        const { app, announceMessage } = await renderWithSpies();

        await runAndSettle(() => app.dispatch(noticeShown({ message: 'Link copied' })));
        await pressControl('Menu');

        expect(announceMessage.mock.calls).toEqual([['Link copied']]);
    });
});
