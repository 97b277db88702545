import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectPage } from '../../../src/store/pages/pageSelectors';
import { selectIsUrlUnverified } from '../../../src/store/permissions/certificateExceptions';
import { updateSiteChoices } from '../../../src/store/permissions/permissionThunks';
import { resetAllSiteSettings, resetSiteSettings } from '../../../src/store/permissions/siteSettingsThunks';
import { selectCurrentScope } from '../../../src/store/spaces/spaceSelectors';
import { createBackupBytes, restoreBackupBytes, rewriteBackup } from '../../fixtures/backup/backupFiles';
import { addSpace } from '../../fixtures/browsing';
import { ADA, BOB, startOnLoginPage } from '../../fixtures/logins';
import { openSite, type TestSite } from '../../fixtures/prompts';
import { lowerKeyDerivationCost } from '../../support/fastKeyDerivation';
import { readStoredText, restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

const ORIGIN = 'https://nas.corp.internal:5001';
const FINGERPRINT = 'ab'.repeat(32);
const EXCEPTION = { host: 'nas.corp.internal', fingerprint: FINGERPRINT };

let app: TestApp;
let site: TestSite;

async function startWithException(isPrivate: boolean) {
    app = await startTestApp();
    site = await openSite(app, { isPrivate }, ORIGIN);
    await site.storeChoices({ certificate: FINGERPRINT });
}

function readChoiceRows({ database }: TestApp) {
    return database.selectFrom('sitePermissions').select(['kind', 'value']).execute();
}

afterEach(() => jest.restoreAllMocks());

describe('an exception in a Space', () => {
    beforeEach(() => startWithException(false));

    it('reaches neither another Space nor a private tab', async () => {
        const privateSite = await openSite(app, { isPrivate: true }, ORIGIN);
        const workSite = await openSite(app, { spaceId: await addSpace(app, 'Work'), isPrivate: false }, ORIGIN);

        expect(site.enginePage.certificateExceptions).toEqual([EXCEPTION]);
        expect(privateSite.enginePage.certificateExceptions).toEqual([]);
        expect(workSite.enginePage.certificateExceptions).toEqual([]);
    });

    it('survives a restart', async () => {
        const restartedSite = await openSite(await restartTestApp(app));

        expect(restartedSite.enginePage.certificateExceptions).toEqual([EXCEPTION]);
    });

    it('stays when another port of the host gets its own', async () => {
        await site.storeChoices({ certificate: 'cd'.repeat(32) }, 'https://nas.corp.internal:9443');

        expect(site.enginePage.certificateExceptions).toEqual([
            EXCEPTION,
            { ...EXCEPTION, fingerprint: 'cd'.repeat(32) },
        ]);
    });

    it.each([
        ['Reset', () => resetSiteSettings(site.scope, ORIGIN)],
        ['Reset All', () => resetAllSiteSettings(site.scope)],
    ])('is removed by %s', async (_name, createThunk) => {
        await app.dispatch(createThunk());

        expect(site.enginePage.certificateExceptions).toEqual([]);
    });

    it('unloads the pages of its own host only when it is revoked', async () => {
        const otherSite = await openSite(app);

        await site.storeChoices({ certificate: undefined });

        expect(selectPage(app.getState(), site.pageId)?.failure?.reason).toBe('exceptionRevoked');
        expect(selectPage(app.getState(), otherSite.pageId)?.failure).toBeNull();
    });

    it('leaves its host unverified after it is revoked, since a connection may still be open', async () => {
        await site.storeChoices({ certificate: undefined });

        expect(selectIsUrlUnverified(app.getState(), site.pageId, `${ORIGIN}/`)).toBe(true);
    });
});

describe('an exception in a private tab', () => {
    beforeEach(() => startWithException(true));

    it('applies without being stored', () => {
        expect(site.enginePage.certificateExceptions).toEqual([EXCEPTION]);
        expect(readStoredText(app)).not.toContain(FINGERPRINT);
    });

    it('ends with the last private tab', async () => {
        await app.dispatch(discardTab(site.tabId));

        const nextSite = await openSite(app, { isPrivate: true }, ORIGIN);

        expect(nextSite.enginePage.certificateExceptions).toEqual([]);
    });
});

describe('a backup', () => {
    let bytes: Uint8Array;
    let target: TestApp;

    beforeEach(async () => {
        lowerKeyDerivationCost();
        await startWithException(false);
        await site.storeChoices({ contentMode: 'desktop' });
        bytes = await createBackupBytes(app);
        target = await startTestApp();
    });

    it("restores a site's other choices without its exception", async () => {
        await restoreBackupBytes(target, bytes);

        expect(await readChoiceRows(target)).toEqual([{ kind: 'contentMode', value: 'desktop' }]);
    });

    it('adds no exception that was written into the file', async () => {
        const row = `"kind":"certificate","value":"${FINGERPRINT}"`;
        const editedBytes = await rewriteBackup(app, bytes, '"kind":"contentMode","value":"desktop"', row);

        await restoreBackupBytes(target, editedBytes);

        expect(await readChoiceRows(target)).toEqual([]);
    });
});

it("offers an unverified host its own logins, and none of the site's other hosts", async () => {
    const logins = [
        { ...ADA, origin: ORIGIN },
        { ...BOB, origin: 'https://sso.corp.internal' },
    ];
    const { app: loginApp, frame } = await startOnLoginPage(logins, ORIGIN);
    expect(await frame.listOffers()).toHaveLength(2);

    await loginApp.dispatch(
        updateSiteChoices(selectCurrentScope(loginApp.getState()), ORIGIN, { certificate: FINGERPRINT }),
    );

    expect(await frame.listOffers()).toMatchObject([{ username: ADA.username }]);
});
