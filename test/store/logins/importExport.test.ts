import { exportLogins } from '../../../src/store/logins/exportThunks';
import { pickLoginCsv } from '../../../src/store/logins/importPreview';
import { importLogins } from '../../../src/store/logins/importThunks';
import { addLogin } from '../../../src/store/logins/manageThunks';
import { formatLoginCsv } from '../../../src/utils/logins/loginCsv';
import { parseCsvRecords, previewEntries } from '../../fixtures/loginImport';
import { ADA, BOB, buildCredentials, readCredentials, startUnlocked } from '../../fixtures/logins';
import { OTHER_TOTP_URI, readLoginSecrets, TOTP_URI } from '../../fixtures/secrets';
import { captureWarnings } from '../../support/expectedWarnings';

const OTHER_ADA = { ...ADA, password: 'other' };
const FULL_ADA = { ...ADA, note: 'Recovery codes:\n"1234", 5678', totpUri: TOTP_URI };

async function importFile(app, spaceId, fileLogins) {
    return app.dispatch(importLogins(spaceId, await previewEntries(app, spaceId, fileLogins)));
}

describe('importing logins', () => {
    it.each([
        ['a new account', [], [ADA], ['new']],
        ['a saved login', [ADA], [ADA], ['duplicate']],
        ['another password for a saved account', [ADA], [OTHER_ADA], ['conflict']],
        ['repeats within the file', [], [ADA, ADA, OTHER_ADA], ['new', 'new', 'duplicate']],
        ['a code for a saved login', [ADA], [FULL_ADA], ['extension']],
        ['a row with less than the saved login', [FULL_ADA], [ADA], ['duplicate']],
        ['another code for a saved login', [FULL_ADA], [{ ...ADA, totpUri: OTHER_TOTP_URI }], ['conflict']],
    ])('previews the status of %s', async (_case, savedLogins, fileLogins, expectedStatuses) => {
        const { app, spaceId } = await startUnlocked(savedLogins);

        const entries = await previewEntries(app, spaceId, fileLogins);

        expect(entries.map(entry => entry.status)).toEqual(expectedStatuses);
    });

    it('keeps the saved password as the previous one, however many rows replace it', async () => {
        const { app, spaceId } = await startUnlocked([ADA]);

        await importFile(app, spaceId, [OTHER_ADA, { ...ADA, password: 'third' }]);

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([
            { password: 'other', previousPassword: ADA.password },
        ]);
    });

    it.each([
        ['a new login', [], [FULL_ADA]],
        ['a saved login', [ADA], [FULL_ADA]],
        [
            'rows that repeat a login',
            [],
            [
                { ...ADA, note: FULL_ADA.note },
                { ...ADA, totpUri: TOTP_URI },
            ],
        ],
        ['a login whose password is replaced', [FULL_ADA], [OTHER_ADA]],
    ])('ends with the note and the TOTP secret of %s', async (_case, savedLogins, fileLogins) => {
        const { app, spaceId } = await startUnlocked(savedLogins);

        await importFile(app, spaceId, fileLogins);

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ note: FULL_ADA.note, totpUri: TOTP_URI }]);
    });

    it('appends a different note to the saved one', async () => {
        const { app, spaceId } = await startUnlocked([{ ...ADA, note: 'saved' }]);

        await importFile(app, spaceId, [{ ...ADA, note: 'imported' }]);

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ note: 'saved\n\nimported' }]);
    });

    it('does not overwrite a login with an entry that was previewed as new', async () => {
        const { app, spaceId } = await startUnlocked();
        const entries = await previewEntries(app, spaceId, [OTHER_ADA]);
        await app.dispatch(addLogin(spaceId, ADA));

        await app.dispatch(importLogins(spaceId, entries));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('reports progress after each chunk', async () => {
        const { app, spaceId } = await startUnlocked();
        const onProgress = jest.fn();

        await app.dispatch(
            importLogins(spaceId, await previewEntries(app, spaceId, buildCredentials(100)), { onProgress }),
        );

        expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
    });

    it('counts what a failing keystore left out, and keeps no secret without a row', async () => {
        const { app, spaceId } = await startUnlocked();
        const { writeSecret } = app.services.secretStore;
        jest.spyOn(app.services.secretStore, 'writeSecret').mockImplementation((secretRef, secret) =>
            app.disk.secrets.size < 60 ? writeSecret(secretRef, secret) : Promise.reject(new Error('Keystore full')),
        );
        captureWarnings();

        const summary = await importFile(app, spaceId, buildCredentials(80));

        expect(summary).toEqual({ addedCount: 50, updatedCount: 0, failedCount: 30 });
        expect(app.disk.secrets.size).toBe(50);
    });

    it('refuses a file over 10 MB without reading it', async () => {
        const { app } = await startUnlocked();
        const readText = jest.fn();
        jest.spyOn(app.services.files, 'pickFile').mockResolvedValue({ name: 'a.csv', byteCount: 11e6, readText });

        await expect(app.dispatch(pickLoginCsv())).rejects.toThrow('10 MB');

        expect(readText).not.toHaveBeenCalled();
    });
});

describe('exporting logins', () => {
    it('writes the note and the TOTP secret', async () => {
        const { app, spaceId } = await startUnlocked([FULL_ADA]);

        await app.dispatch(exportLogins(spaceId));

        const [text] = app.services.files.savedFiles.values();
        expect(parseCsvRecords(text)).toMatchObject([{ note: FULL_ADA.note, totp: TOTP_URI }]);
    });

    it('leaves out and counts an unreadable password', async () => {
        const { app, spaceId } = await startUnlocked([ADA, BOB]);
        jest.spyOn(app.services.secretStore, 'readSecret').mockRejectedValueOnce(new Error('Keystore failure'));
        captureWarnings();

        expect(await app.dispatch(exportLogins(spaceId))).toEqual({ exportedCount: 1, unreadableCount: 1 });
        expect([...app.services.files.savedFiles.values()]).toEqual([formatLoginCsv([BOB])]);
    });

    it.each([
        ['succeeds', async () => true],
        ['is cancelled', async () => false],
        ['fails', () => Promise.reject(new Error('Disk full'))],
    ])('deletes the temporary file when saving %s', async (_outcome, saveFile) => {
        const { app, spaceId } = await startUnlocked([ADA]);
        const saveFileSpy = jest.spyOn(app.services.files, 'saveFile').mockImplementation(saveFile);

        await Promise.allSettled([app.dispatch(exportLogins(spaceId))]);

        expect(saveFileSpy).toHaveBeenCalledTimes(1);
        expect(app.services.files.temporaryFiles.size).toBe(0);
    });
});
