import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectCurrentPage, selectPage } from '../../src/store/pages/pageSelectors';
import { moveItems } from '../../src/store/sidebar/moveThunks';
import { archiveItems, closeItems } from '../../src/store/sidebar/removalThunks';
import { openRow } from '../../src/store/sidebar/rowThunks';
import { pinShownPage, pinTab } from '../../src/store/sidebar/savedPageThunks';
import type { FakeSyncClient } from '../fakes/fakeSyncClient';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { browseInTab, getUrl, readOutline } from '../fixtures/sidebar';
import { readTab, startSyncedDevices, syncInOrder } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { waitUntilIdle, type TestApp } from '../support/testApp';

const spaceId = FIRST_SPACE_ID;
const FORM_URL = getUrl('Form');
const NEWER_URL = getUrl('Newer');

let server: FakeSyncClient, phone: TestApp, tablet: TestApp;
/** Both devices have the tab, and the tablet shows its page. */
let tabId: string, pageId: string;

installFakeClock();
beforeEach(async () => {
    ({ server, phone, tablet } = await startSyncedDevices());
    ({ tabId, pageId } = await openLoadedTab(tablet, FORM_URL, 'Form'));
    await advanceClock(5000);
    await syncInOrder(tablet, phone);
});

async function advanceClock(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitUntilIdle();
}

const editField = () => tablet.engine.postScriptMessage(pageId, new URL(FORM_URL).origin, { type: 'fieldEdited' });

describe('a page with typed text', () => {
    beforeEach(() => {
        editField();
    });

    it('stays in its tab when another device pins that', async () => {
        await phone.dispatch(pinTab(tabId));

        await syncInOrder(phone, tablet);

        expect(readOutline(tablet)).toEqual({ pinned: ['Form'] });
        expect(selectCurrentPage(tablet.getState())).toMatchObject({ id: pageId, tabId, hasEditedFields: true });
    });

    describe.each([
        ['archives', () => phone.dispatch(archiveItems(spaceId, [tabId])), { state: 'archived' }],
        ['closes', () => phone.dispatch(closeItems(spaceId, [tabId])), { deleted: true }],
        [
            'moves away',
            async () =>
                phone.dispatch(moveItems(spaceId, [tabId], { kind: 'space', spaceId: await addSpace(phone, 'Work') })),
            { spaceId: expect.not.stringMatching(spaceId) },
        ],
    ])('whose tab another device %s', (_description, removeTab, expectedFields) => {
        beforeEach(async () => {
            await removeTab();
            await syncInOrder(phone, tablet, phone);
        });

        it('does not undo that change', async () => {
            expect(await readTab(tablet, tabId)).toMatchObject(expectedFields);
        });

        it('stays on screen', () => {
            expect(selectCurrentPage(tablet.getState())).toMatchObject({ id: pageId, spaceId, hasEditedFields: true });
        });

        it('is a new Today tab on both devices', () => {
            expect(readOutline(tablet, spaceId)).toEqual({ today: ['Form'] });
            expect(readOutline(phone, spaceId)).toEqual({ today: ['Form'] });
        });
    });

    it('goes on while hidden, without taking the selection', async () => {
        const visibleTab = await openLoadedTab(tablet, getUrl('Other'), 'Other');
        await phone.dispatch(closeItems(spaceId, [tabId]));

        await syncInOrder(phone, tablet);

        expect(selectPage(tablet.getState(), pageId)).toMatchObject({ hasEditedFields: true });
        expect(selectCurrentPage(tablet.getState())).toMatchObject({ id: visibleTab.pageId });
    });
});

it('closes a page with no typed text when another device closes its tab', async () => {
    await phone.dispatch(closeItems(spaceId, [tabId]));

    await syncInOrder(phone, tablet);

    expect(readOutline(tablet)).toEqual({});
});

describe('a page on screen that another device has browsed past', () => {
    beforeEach(async () => {
        await browseInTab(phone, tabId, NEWER_URL, 'Newer');
        await advanceClock(5000);
        await syncInOrder(phone, tablet);
    });

    it('loads the newer page when its row is tapped', () => {
        const loadUrl = jest.spyOn(tablet.engine, 'loadUrl');

        tablet.dispatch(openRow(tabId));

        expect(loadUrl).toHaveBeenCalledWith(pageId, NEWER_URL);
    });

    it('keeps its typed text when its row is tapped', () => {
        editField();
        const loadUrl = jest.spyOn(tablet.engine, 'loadUrl');

        tablet.dispatch(openRow(tabId));

        expect(loadUrl).not.toHaveBeenCalled();
    });

    it('sends nothing when it is reloaded', async () => {
        const push = jest.spyOn(server, 'push');

        tablet.engine.finishLoad(pageId, FORM_URL, 'Form', 'reload');
        await advanceClock(60_000);
        await syncInOrder(tablet);

        expect(push).not.toHaveBeenCalled();
    });

    it('is the page that Pin saves', async () => {
        await tablet.dispatch(pinShownPage(tabId));

        await syncInOrder(tablet, phone);

        expect(await readTab(phone, tabId)).toMatchObject({ savedUrl: FORM_URL, title: 'Form' });
    });
});

describe('the title of a page that is still loading', () => {
    const changeTitle = (title: string) => tablet.engine.emitEvent({ type: 'pageStateChanged', pageId, title });

    async function changeTitleRepeatedly(changeCount: number, intervalMs: number) {
        for (let index = 0; index < changeCount; index++) {
            changeTitle(`Timer ${Date.now()}`);
            await advanceClock(intervalMs);
        }
    }

    beforeEach(async () => {
        tablet.engine.finishLoad(pageId, NEWER_URL, 'Loading…');
        await waitUntilIdle();
        await advanceClock(4000);
    });

    it('is pushed without another edit when it arrives after 4 seconds', async () => {
        changeTitle('Inbox');
        await advanceClock(2000);
        await advanceClock(2000);

        await syncInOrder(phone);

        expect(readOutline(phone)).toEqual({ today: ['Inbox'] });
    });

    it('is pushed even if it never stops changing', async () => {
        await changeTitleRepeatedly(50, 300);

        await syncInOrder(phone);

        expect((await readTab(phone, tabId)).title).toMatch(/^Timer/);
    });

    it.each([1000, 5000])('is no longer pushed after changing every %i ms for a while', async intervalMs => {
        await changeTitleRepeatedly(40, intervalMs);
        const push = jest.spyOn(server, 'push');

        await changeTitleRepeatedly(40, intervalMs);

        expect(push).not.toHaveBeenCalled();
    });
});
