import { archiveExpiredTabs } from '../../../src/store/archive/autoArchiveTabs';
import { showTab } from '../../../src/store/browsing/tabThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { sidebarOpened } from '../../../src/store/ui/browserSlice';
import { backdateVisits, expireTabs, readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { browseInTab, startAppWithOutline } from '../../fixtures/sidebar';
import { restartTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

describe('archiveExpiredTabs', () => {
    it.each([
        ['12h', 11, []],
        ['12h', 12, ['News']],
        ['24h', 23, []],
        ['24h', 24, ['News']],
        ['7d', 167, []],
        ['7d', 168, ['News']],
        ['never', 100_000, []],
    ] as const)('with the limit %s and a visit %i hours ago archives %j', async (limit, hourCount, expectedTitles) => {
        const { app } = await startAppWithOutline({ today: ['News'] });
        app.dispatch(settingsChanged({ autoArchiveLimit: limit }));
        await backdateVisits(app, ['News'], hourCount);

        await app.dispatch(archiveExpiredTabs());

        expect(await readArchivedTitles(app)).toEqual(expectedTitles);
    });

    it('exempts pinned and foldered tabs', async () => {
        const { app } = await startAppWithOutline({ pinned: ['Mail'], folders: [{ Work: ['Wiki'] }], today: ['News'] });

        await expireTabs(app, ['Mail', 'Wiki', 'News']);

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });

    it('exempts the visible tab', async () => {
        const { app } = await startAppWithOutline({ today: ['Mail', 'News'] });
        await browseInTab(app, 'Mail');

        await expireTabs(app, ['Mail', 'News']);

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });

    it('exempts a tab that is shown while the commit is queued', async () => {
        const { app } = await startAppWithOutline({ today: ['Mail', 'News'] });
        await backdateVisits(app, ['Mail', 'News']);

        await Promise.all([app.dispatch(archiveExpiredTabs()), app.dispatch(showTab('Mail'))]);

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });

    it.each([{ type: 'fieldEdited' }, { type: 'audioChanged', isPlaying: true }])(
        'exempts a hidden tab whose page reported %j',
        async message => {
            const { app } = await startAppWithOutline({ pinned: ['Wiki'], today: ['Mail', 'News'] });
            app.engine.postScriptMessage(await browseInTab(app, 'Mail'), 'https://mail.example', message);
            await browseInTab(app, 'Wiki');

            await expireTabs(app, ['Mail', 'News']);

            expect(await readArchivedTitles(app)).toEqual(['News']);
        },
    );

    it('counts leaving a tab as a visit', async () => {
        const { app } = await startAppWithOutline({ today: ['Mail', 'News'] });
        await browseInTab(app, 'Mail');
        await backdateVisits(app, ['Mail']);

        app.dispatch(showTab('News'));
        await app.dispatch(archiveExpiredTabs());

        expect(await readArchivedTitles(app)).toEqual([]);
    });

    it('covers a Space that is not on screen', async () => {
        const { app } = await startAppWithOutline({ today: ['News'] });
        await addSpace(app, 'Work');

        await expireTabs(app, ['News']);

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });

    it.each([
        [
            'archives a group whose tabs have all expired',
            { today: ['Mail', 'News'] },
            ['Mail', 'News'],
            ['Mail', 'News'],
        ],
        ['keeps a group that has a recent tab', { today: ['Mail', 'News'] }, ['Mail'], []],
        ['keeps a group that has a pinned tab', { pinned: ['Mail'], today: ['News'] }, ['Mail', 'News'], []],
    ])('%s', async (_description, outline, expiredTabIds, expectedTitles) => {
        const { app } = await startAppWithOutline({ ...outline, grouped: ['Mail', 'News'] });

        await expireTabs(app, expiredTabIds);

        expect(await readArchivedTitles(app)).toEqual(expectedTitles);
    });
});

describe('the auto-archive check', () => {
    it('runs at launch, and keeps the restored tab', async () => {
        const { app } = await startAppWithOutline({ today: ['Mail', 'News'] });
        await browseInTab(app, 'Mail');
        await backdateVisits(app, ['Mail', 'News']);

        expect(await readArchivedTitles(await restartTestApp(app))).toEqual(['News']);
    });

    it.each<[string, (app: TestApp) => unknown]>([
        ['on foreground', app => app.services.appLifecycle.changeState('active')],
        ['when the sliding sidebar opens', app => app.dispatch(sidebarOpened())],
        ['when the docked sidebar expands', app => app.dispatch(settingsChanged({ isSidebarCollapsed: false }))],
    ])('runs %s', async (_description, triggerCheck) => {
        const { app } = await startAppWithOutline({ today: ['News'] });
        app.dispatch(settingsChanged({ isSidebarCollapsed: true }));
        await backdateVisits(app, ['News']);

        triggerCheck(app);
        await waitUntilIdle();

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });
});

describe('a Space switch', () => {
    it('archives expired tabs', async () => {
        const { app } = await startAppWithOutline({ today: ['News'] });
        await backdateVisits(app, ['News']);

        await addSpace(app, 'Work');
        await waitUntilIdle();

        expect(await readArchivedTitles(app)).toEqual(['News']);
    });

    it('keeps the tab that was on screen', async () => {
        const { app } = await startAppWithOutline({ today: ['News'] });
        await browseInTab(app, 'News');
        await backdateVisits(app, ['News']);

        await addSpace(app, 'Work');
        await waitUntilIdle();

        expect(await readArchivedTitles(app)).toEqual([]);
    });
});
