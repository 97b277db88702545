import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { selectPageDecision } from '../../../src/store/permissions/permissionSelectors';
import { selectVisibleBlockedPopups } from '../../../src/store/popups/popupSelectors';
import {
    ACCEPTED,
    DENIED,
    getVisibleRequestId,
    openSite,
    OTHER_ORIGIN,
    SITE_ORIGIN,
    type TestSite,
} from '../../fixtures/prompts';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

describe.each([
    { scopeName: 'a Space', isPrivate: false },
    { scopeName: 'a private tab', isPrivate: true },
])('in $scopeName', ({ isPrivate }) => {
    let app: TestApp;
    let site: TestSite;

    beforeEach(async () => {
        app = await startTestApp();
        site = await openSite(app, { isPrivate });
    });

    describe.each(['camera', 'mic', 'location'] as const)('%s', kind => {
        it.each([
            { value: 'ask', outcome: 'prompts', isPrompted: true, expectedAnswers: [] },
            { value: 'allow', outcome: 'grants', isPrompted: false, expectedAnswers: ACCEPTED },
            { value: 'deny', outcome: 'denies', isPrompted: false, expectedAnswers: DENIED },
        ] as const)('$value $outcome', async ({ value, isPrompted, expectedAnswers }) => {
            await site.storeChoices({ [kind]: value });

            const request = await site.requestPermission([kind]);

            expect(request.getAnswers()).toEqual(expectedAnswers);
            expect(getVisibleRequestId(app) === request.requestId).toBe(isPrompted);
        });
    });

    it.each(['ask', 'allow', 'deny'] as const)('notifications keeps the value %s', async value => {
        await site.storeChoices({ notifications: value });

        const query = { kinds: ['notifications'], origin: SITE_ORIGIN, topOrigin: SITE_ORIGIN } as const;
        expect(selectPageDecision(app.getState(), site.pageId, query)).toBe(value);
    });

    it.each([
        { value: 'ask', hasUserGesture: true, outcome: 'opened' },
        { value: 'ask', hasUserGesture: false, outcome: 'blocked' },
        { value: 'allow', hasUserGesture: true, outcome: 'opened' },
        { value: 'allow', hasUserGesture: false, outcome: 'opened' },
        { value: 'deny', hasUserGesture: true, outcome: 'destroyed' },
        { value: 'deny', hasUserGesture: false, outcome: 'destroyed' },
    ] as const)('popups $value: a window with hasUserGesture=$hasUserGesture is $outcome', async row => {
        await site.storeChoices({ popups: row.value });

        const popupPageId = app.engine.requestPopup(site.pageId, OTHER_ORIGIN, row.hasUserGesture);
        await waitUntilIdle();

        expect({
            opened: selectCurrentPage(app.getState())?.id === popupPageId,
            blocked: selectVisibleBlockedPopups(app.getState())[0]?.popupPageId === popupPageId,
            destroyed: !app.engine.pages.has(popupPageId),
        }).toEqual({ opened: false, blocked: false, destroyed: false, [row.outcome]: true });
    });

    it.each([
        { value: 'ask', siteLevels: [] },
        { value: 'allow', siteLevels: [{ origin: SITE_ORIGIN, level: 'off' }] },
        { value: 'deny', siteLevels: [{ origin: SITE_ORIGIN, level: 'strict' }] },
    ] as const)('blocking $value reaches the engine', async ({ value, siteLevels }) => {
        await site.storeChoices({ blocking: value });

        expect(site.enginePage.blockingPolicy).toEqual({ level: 'standard', siteLevels });
    });
});
