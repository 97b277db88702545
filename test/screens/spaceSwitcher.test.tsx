import { screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { addLogin } from '../../src/store/logins/manageThunks';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { selectSpaceTheme } from '../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { countTaps, listTabUrls, startWithTwoSpaces } from '../support/spaceScreens';

const TICKET_URL = 'https://tracker.example/issues/7';

async function renderWithTicket() {
    const fixture = await startWithTwoSpaces();
    const { pageId } = await openLoadedTab(fixture.app, TICKET_URL, 'Ticket');
    await renderApp(fixture.app);
    return { ...fixture, pageId };
}

async function openPageInWork() {
    await pressControl('Spaces, now in Personal');
    await pressControl('Open this page in Work');
}

describe('the address bar', () => {
    it("names the Space on a chip in the Space's color", async () => {
        const { app, personalId } = await renderWithTicket();

        const chip = screen.getByTestId('spaceChip');

        expect(within(chip).getByText('Personal')).toBeOnTheScreen();
        expect(chip).toHaveStyle({ backgroundColor: selectSpaceTheme(app.getState(), personalId).sidebarColor });
    });
});

describe('the Space Switcher', () => {
    it('lists each Space once', async () => {
        await renderWithTicket();

        await pressControl('Spaces, now in Personal');

        expect(screen.getAllByText('Work')).toHaveLength(1);
    });

    it('scrolls to the current Space when it is the last of twelve', async () => {
        const { app } = await startWithTwoSpaces();
        for (let index = 2; index < 12; index++) {
            await addSpace(app, `Client ${index}`);
        }
        await renderApp(app);
        const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementationOnce(() => {});

        await pressControl('Spaces, now in Client 11');

        await waitFor(() => expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 11 })));
    });

    it('opens this page as another account in 2 taps', async () => {
        const { app, workId } = await renderWithTicket();

        const tapCount = await countTaps(openPageInWork);

        expect(tapCount).toBe(2);
        expect(selectCurrentPage(app.getState())).toMatchObject({ url: TICKET_URL, spaceId: workId });
        expect(screen.getByRole('button', { name: 'Spaces, now in Work' })).toBeOnTheScreen();
    });

    it.each([
        ['a server redirect', { requestedUrl: TICKET_URL, initiator: 'app' }],
        ['a script redirect', { requestedUrl: 'https://id.example/login?state=1', initiator: 'page' }],
    ] as const)('opens the requested URL after %s', async (_name, commitFields) => {
        const { app, pageId, workId } = await renderWithTicket();
        await runAndSettle(() =>
            app.engine.finishLoad(pageId, 'https://id.example/login?state=1', 'Sign in', 'newDocument', commitFields),
        );

        await openPageInWork();

        expect(listTabUrls(app, workId)).toEqual([TICKET_URL]);
    });

    it('shows an account only on the row of the Space that saved it', async () => {
        const { app, workId } = await renderWithTicket();
        const login = { origin: 'https://tracker.example', username: 'ada@acme.example', password: 'secret' };
        await runAndSettle(() => app.dispatch(addLogin(workId, login)));

        await pressControl('Spaces, now in Personal');

        expect(screen.getByRole('radio', { value: { text: /ada@acme.example/ } })).toHaveAccessibleName('Work');
    });

    it('offers no Space for a private page', async () => {
        const { app } = await renderWithTicket();
        await runAndSettle(() => openLoadedTab(app, TICKET_URL, 'Ticket', { isPrivate: true }));

        await pressControl('Spaces, now in Private Browsing');

        expect(screen.queryByRole('button', { name: /^Open this page in/ })).toBeNull();
    });
});
