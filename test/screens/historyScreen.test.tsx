import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { addVisits, listHistory } from '../fixtures/history';
import { captureWarnings } from '../support/expectedWarnings';
import { getRequestedUrl, openHistoryScreen } from '../support/historyScreens';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function renderHistory() {
    const app = await startTestApp();
    await addVisits(app, [
        { url: 'https://news.example/', title: 'Page: news', ageMs: Date.now() - subDays(Date.now(), 1).getTime() },
        { url: 'https://mail.example/sent', title: 'Page: sent' },
        { url: 'https://mail.example/inbox', title: 'Page: inbox' },
    ]);
    await renderApp(app);
    await openHistoryScreen();
    return app;
}

function listShownTexts() {
    return screen.queryAllByText(/^(Page: |Today$|Yesterday$)/).map(({ props }) => props.children);
}

describe('the History screen', () => {
    it('groups pages by day, the newest first', async () => {
        await renderHistory();

        expect(listShownTexts()).toEqual(['Today', 'Page: inbox', 'Page: sent', 'Yesterday', 'Page: news']);
    });

    it('filters by a query', async () => {
        await renderHistory();

        await enterText('Search history', 'sent MAIL');

        expect(listShownTexts()).toEqual(['Today', 'Page: sent']);
    });

    it('opens a page in a tab', async () => {
        const app = await renderHistory();

        await pressControl('Page: news');

        expect(getRequestedUrl(app)).toBe('https://news.example/');
    });

    it('deletes one entry', async () => {
        await renderHistory();

        await pressControl('Actions for Page: news');
        await pressControl('Delete from History');

        expect(listShownTexts()).toEqual(['Today', 'Page: inbox', 'Page: sent']);
    });

    it('deletes a site after a confirmation', async () => {
        await renderHistory();

        await pressControl('Actions for Page: sent');
        await pressControl('Delete All from mail.example');
        await pressControl('Delete');

        expect(listShownTexts()).toEqual(['Yesterday', 'Page: news']);
    });

    it('clears a time range', async () => {
        await renderHistory();

        await pressControl('Clear…');
        await pressControl('Last 7 days', 'radio');
        await pressControl('Clear History');

        expect(screen.getByText('No history yet')).toBeOnTheScreen();
    });

    it('offers to try a failed read again', async () => {
        captureWarnings();
        const app = await renderHistory();
        app.services.faults.failAfterSteps(0);
        await enterText('Search history', 'news');
        app.services.faults.failAfterSteps(Infinity);

        await pressControl('Try Again');

        expect(listShownTexts()).toEqual(['Yesterday', 'Page: news']);
    });
});

it("shows days and times in the device's locale and clock", async () => {
    const app = await startTestApp();
    jest.spyOn(app.services.deviceLocale, 'getSettings').mockReturnValue({
        languageTag: 'en-GB',
        uses24HourClock: true,
    });
    await addVisits(app, [
        { url: 'https://news.example/', ageMs: Date.now() - new Date('2020-03-04T14:05').getTime() },
    ]);
    await renderApp(app);

    await openHistoryScreen();

    expect(screen.getByText('4 March 2020')).toBeOnTheScreen();
    expect(screen.getByText(/14:05/)).toBeOnTheScreen();
});

describe('choosing 30 days in Space Settings', () => {
    async function chooseThirtyDays() {
        const app = await startTestApp();
        await addVisits(app, [{ url: 'https://news.example/', ageMs: 40 * millisecondsInDay }]);
        await renderApp(app);
        await pressControl(/^Spaces, now in/);
        await pressControl('Settings for Personal');
        await pressControl('Keep history and archived tabs');
        await pressControl('30 days', 'radio');
        return app;
    }

    it('says what it would delete', async () => {
        await chooseThirtyDays();

        expect(screen.getByText(/^This deletes 1 visited page now/)).toBeOnTheScreen();
    });

    it.each([
        { answer: 'Delete', expectedPeriod: '30 days', expectedEntryCount: 0 },
        { answer: 'Cancel', expectedPeriod: 'Forever', expectedEntryCount: 1 },
    ])('keeps $expectedPeriod after $answer', async ({ answer, expectedPeriod, expectedEntryCount }) => {
        const app = await chooseThirtyDays();

        await pressControl(answer);

        expect(screen.getByText(expectedPeriod)).toBeOnTheScreen();
        expect(await listHistory(app)).toHaveLength(expectedEntryCount);
    });
});
