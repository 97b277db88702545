import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { addLogin, deleteLogins } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { addSpace } from '../../fixtures/browsing';
import { finishRecovery, recoverData, restartWithDamage } from '../../fixtures/damagedFiles';
import { ADA, BOB, listKeystoreValues, readCredentials, readLoginRows } from '../../fixtures/logins';
import { readLoginSecrets, startEncryptedApp, TOTP_URI } from '../../fixtures/secrets';
import { zeroLeafPage } from '../../fixtures/zeroLeafPage';
import { captureWarnings } from '../../support/expectedWarnings';
import { moveToBackground, restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

let app: TestApp;
let workId: string;

async function loseFirstPage() {
    return restartWithDamage(app, path => writeFileSync(path, readFileSync(path).fill(0, 0, 4096)));
}

/** A launch does not read `logins`. The app meets the damage when it next copies them. */
async function loseLoginTable() {
    const damagedApp = await restartWithDamage(app, path => zeroLeafPage(path, 'logins'));
    await moveToBackground(damagedApp);
    return restartTestApp(damagedApp);
}

beforeEach(async () => {
    captureWarnings();
    app = await startTestApp();
    workId = await addSpace(app, 'Work');
    await app.dispatch(addLogin(FIRST_SPACE_ID, ADA));
    await app.dispatch(addLogin(workId, BOB));
    await moveToBackground(app);
    app.services.appLifecycle.changeState('active');
});

it.each([
    ['its first page', loseFirstPage],
    ['the root page of logins', loseLoginTable],
    ['its file', () => restartWithDamage(app, rmSync)],
])('returns each login to its Space after the database loses %s', async (_description, loseData) => {
    const recoveredApp = await finishRecovery(await loseData());

    expect(await readCredentials(recoveredApp, FIRST_SPACE_ID)).toEqual([ADA]);
    expect(await readCredentials(recoveredApp, workId)).toEqual([BOB]);
});

it("returns a login's note and code from the encrypted store", async () => {
    app = await startEncryptedApp();
    await app.dispatch(addLogin(FIRST_SPACE_ID, { ...ADA, note: 'PIN 1234', totpUri: TOTP_URI }));
    await moveToBackground(app);

    const recoveredApp = await finishRecovery(await loseFirstPage());

    expect(await readLoginSecrets(recoveredApp, FIRST_SPACE_ID)).toMatchObject([
        { password: ADA.password, note: 'PIN 1234', totpUri: TOTP_URI },
    ]);
});

it('reports the returned logins as kept', async () => {
    const damagedApp = await loseLoginTable();

    await recoverData(damagedApp);

    const { counts } = damagedApp.getState().launch.recoveryReport!;
    expect(counts).toContainEqual({ kind: 'logins', keptCount: 2, lostCount: 0 });
});

it('returns a login that was added after the first copy', async () => {
    await app.dispatch(addLogin(workId, ADA));
    await moveToBackground(app);

    const recoveredApp = await finishRecovery(await loseFirstPage());

    expect(await readCredentials(recoveredApp, workId)).toEqual([ADA, BOB]);
});

it('does not return a login that was deleted after the last copy', async () => {
    const [login] = await readLoginRows(app, workId);
    await app.dispatch(unlockPasswords(workId));
    await app.dispatch(deleteLogins(workId, [login.id]));

    const recoveredApp = await finishRecovery(await loseFirstPage());

    expect(await readCredentials(recoveredApp, workId)).toEqual([]);
});

it('keeps no username of a deleted Space', async () => {
    expect(listKeystoreValues(app).join()).toContain(`"${BOB.username}"`);

    await app.dispatch(deleteSpace(workId));

    expect(listKeystoreValues(app).join()).not.toContain(BOB.username);
});
