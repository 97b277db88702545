import { addSpace } from '../../fixtures/browsing';
import { ACCEPTED, answerVisiblePermission, DENIED, getVisibleRequestId, openSite } from '../../fixtures/prompts';
import { restartTestApp, startTestApp } from '../../support/testApp';

async function startWithAllowedSite() {
    const app = await startTestApp();
    const site = await openSite(app);
    await site.requestPermission(['protectedMedia']);
    await answerVisiblePermission(app, 'allow', { shouldRemember: true });
    return { app, site };
}

describe('protected media that one Space has allowed', () => {
    it('is granted after a restart', async () => {
        const { app } = await startWithAllowedSite();
        const site = await openSite(await restartTestApp(app));

        const request = await site.requestPermission(['protectedMedia']);

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it('is granted while the page is hidden', async () => {
        const { app, site } = await startWithAllowedSite();
        await addSpace(app, 'Work');

        const request = await site.requestPermission(['protectedMedia']);

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it('prompts in another Space', async () => {
        const { app } = await startWithAllowedSite();
        await addSpace(app, 'Work');
        const workSite = await openSite(app);

        const request = await workSite.requestPermission(['protectedMedia']);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it('is denied without a prompt in a private tab', async () => {
        const { app } = await startWithAllowedSite();
        const privateSite = await openSite(app, { isPrivate: true });

        const request = await privateSite.requestPermission(['protectedMedia']);

        expect(request.getAnswers()).toEqual(DENIED);
    });
});
