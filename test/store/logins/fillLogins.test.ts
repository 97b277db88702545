import { fillLogin } from '../../../src/store/logins/fillThunks';
import { selectVisibleFillRequest } from '../../../src/store/logins/loginSelectors';
import { openLoadedTab } from '../../fixtures/browsing';
import { ADA, BOB, createLoginFrame, ORIGIN, readLoginRows, startOnLoginPage } from '../../fixtures/logins';

const ADA_REPLY = { type: 'fillLogin', username: ADA.username, password: ADA.password };

describe('offered logins', () => {
    it.each([
        ['https://example.com', 'https://login.example.com', true],
        ['https://example.com:8443', 'https://example.com', true],
        ['http://example.com', 'https://example.com', true],
        ['https://example.com', 'http://example.com', false],
        ['https://example.com', 'https://example.com.other.org', false],
        ['https://a.co.uk', 'https://b.co.uk', false],
        ['https://ada.github.io', 'https://bob.github.io', false],
        ['http://192.0.2.1', 'http://198.0.2.1', false],
    ])('a login for %s on a page at %s is offered: %s', async (loginOrigin, pageOrigin, isOffered) => {
        const { frame } = await startOnLoginPage([{ ...ADA, origin: loginOrigin }], pageOrigin);

        expect(await frame.listOffers()).toHaveLength(isOffered ? 1 : 0);
    });

    it('ranks the exact origin first', async () => {
        const { frame } = await startOnLoginPage([{ ...ADA, origin: 'https://a.example.com' }, BOB]);

        expect(await frame.listOffers()).toMatchObject([{ username: 'bob' }, { username: 'ada' }]);
    });

    it('lists the account chosen in step one first in step two', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA, { ...ADA, origin: 'https://www.example.com' }]);

        await app.dispatch(fillLogin(await frame.focusField({ role: 'username' }), loginIds[1]));
        await frame.submitForm({ username: 'ada' });
        app.engine.finishLoad(frame.pageId, `${ORIGIN}/password`);

        expect(await frame.listOffers()).toMatchObject([{ id: loginIds[1] }, { id: loginIds[0] }]);
    });

    it('reads and sends no password when a field only gets focus', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        const readSecret = jest.spyOn(app.services.secretStore, 'readSecret');

        await frame.listOffers();

        expect(readSecret).not.toHaveBeenCalled();
        expect(frame.listReplies()).toEqual([]);
    });

    it('ignores an origin that the message itself claims', async () => {
        const { frame } = await startOnLoginPage([ADA], 'https://other.org');

        expect(await frame.focusField({ origin: ORIGIN })).toMatchObject({ origin: 'https://other.org' });
    });

    it('ends the request when the field loses focus', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        await frame.focusField();

        app.engine.postScriptMessage(frame.pageId, ORIGIN, { type: 'loginFieldBlurred' });

        expect(selectVisibleFillRequest(app.getState())).toBeNull();
    });
});

describe('frames', () => {
    it.each([
        [ORIGIN, ORIGIN, 1],
        [ORIGIN, 'https://login.example.com', 1],
        ['https://other.org', ORIGIN, 1],
        [ORIGIN, 'https://other.org', 0],
    ])('on a page at %s, a frame from %s is offered %i logins', async (pageOrigin, frameOrigin, loginCount) => {
        const { app, frame } = await startOnLoginPage([ADA], pageOrigin);

        expect(await createLoginFrame(app, frame.pageId, frameOrigin, false).listOffers()).toHaveLength(loginCount);
    });

    it('offers nothing to a frame with an opaque origin', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);

        expect(await createLoginFrame(app, frame.pageId, 'null', false).focusField()).toBeNull();
    });

    it("keeps a frame's request when another frame reports its blur late", async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        const request = await createLoginFrame(app, frame.pageId, 'https://other.org', false).focusField();

        await frame.postSignal('loginFieldBlurred');

        expect(selectVisibleFillRequest(app.getState())).toBe(request);
    });
});

describe('fillLogin', () => {
    it('replies to the message of the focused field', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA, BOB]);

        await app.dispatch(fillLogin(await frame.focusField(), loginIds[0]));

        expect(frame.listReplies()).toEqual([ADA_REPLY]);
    });

    it('still replies if the field renews its request after the tap', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA]);
        const request = await frame.focusField();

        await frame.focusField();
        await app.dispatch(fillLogin(request, loginIds[0]));

        expect(frame.listReplies()).toEqual([ADA_REPLY]);
    });

    it('still replies after a same-document navigation', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA]);
        const request = await frame.focusField();

        app.engine.finishLoad(frame.pageId, `${ORIGIN}/login#password`, '', 'sameDocument');
        await app.dispatch(fillLogin(request, loginIds[0]));

        expect(frame.listReplies()).toEqual([ADA_REPLY]);
    });

    it.each([
        ['the page navigates', (app, pageId) => app.engine.finishLoad(pageId, 'https://other.org/')],
        ['the page reloads', (app, pageId) => app.engine.finishLoad(pageId, `${ORIGIN}/login`, '', 'reload')],
        [
            'a cross-origin frame takes focus',
            (app, pageId) => createLoginFrame(app, pageId, 'https://other.org', false).focusField(),
        ],
        ['another tab is shown', app => openLoadedTab(app, 'https://other.org/')],
    ])('sends nothing if %s between the tap and the reply', async (_event, interruptFill) => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA]);
        const replyToMessage = jest.spyOn(app.engine, 'replyToMessage');
        jest.spyOn(app.services.secretStore, 'readSecret').mockImplementation(async () => {
            await interruptFill(app, frame.pageId);
            return ADA.password;
        });

        await app.dispatch(fillLogin(await frame.focusField(), loginIds[0]));

        expect(replyToMessage).not.toHaveBeenCalled();
    });

    it('refuses a login that is not offered to the origin', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA], 'http://mail.example.com');

        await expect(app.dispatch(fillLogin(await frame.focusField(), loginIds[0]))).rejects.toThrow('no longer saved');
    });

    it('keeps the row of an unreadable password and says what to do', async () => {
        const { app, spaceId, frame, loginIds } = await startOnLoginPage([ADA]);
        app.disk.secrets.clear();

        await expect(app.dispatch(fillLogin(await frame.focusField(), loginIds[0]))).rejects.toThrow('Type it in');
        expect(await readLoginRows(app, spaceId)).toHaveLength(1);
    });
});
