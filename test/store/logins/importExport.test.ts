import { exportLogins } from '../../../src/store/logins/exportThunks';
import { importLogins, previewLoginImport } from '../../../src/store/logins/importThunks';
import { formatLoginCsv } from '../../../src/utils/logins/loginCsv';
import {
    ADA,
    BOB,
    buildCredentials,
    listKeystoreValues,
    previewEntries,
    readCredentials,
    startUnlocked,
} from '../../fixtures/logins';
import { captureWarnings } from '../../support/expectedWarnings';

const OTHER_ADA = { ...ADA, password: 'other' };

describe('importing logins', () => {
    it.each([
        ['a new account', [], [ADA], ['new']],
        ['a saved login', [ADA], [ADA], ['duplicate']],
        ['another password for a saved account', [ADA], [OTHER_ADA], ['conflict']],
        ['repeats within the file', [], [ADA, ADA, OTHER_ADA], ['new', 'duplicate', 'conflict']],
    ])('previews the status of %s', async (_case, savedLogins, fileLogins, expectedStatuses) => {
        const { app, spaceId } = await startUnlocked(savedLogins);

        const entries = await previewEntries(app, spaceId, fileLogins);

        expect(entries.map(entry => entry.status)).toEqual(expectedStatuses);
    });

    it.each([
        ['the Space', [ADA], [OTHER_ADA]],
        ['the file', [], [ADA, OTHER_ADA]],
    ])(
        'keeps the password from %s as the previous one when a conflict is chosen',
        async (_source, savedLogins, fileLogins) => {
            const { app, spaceId } = await startUnlocked(savedLogins);

            const summary = await app.dispatch(importLogins(spaceId, await previewEntries(app, spaceId, fileLogins)));

            expect(summary.replacedCount).toBe(1);
            expect(await readCredentials(app, spaceId)).toEqual([OTHER_ADA]);
            expect(listKeystoreValues(app)).toEqual([ADA.password, OTHER_ADA.password]);
        },
    );

    it('does not overwrite a login with an entry that was previewed as new', async () => {
        const { app, spaceId } = await startUnlocked([ADA]);

        await app.dispatch(importLogins(spaceId, [{ ...OTHER_ADA, status: 'new' }]));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('reports progress after each chunk', async () => {
        const { app, spaceId } = await startUnlocked();
        const onProgress = jest.fn();

        await app.dispatch(
            importLogins(spaceId, await previewEntries(app, spaceId, buildCredentials(100)), onProgress),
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

        const summary = await app.dispatch(
            importLogins(spaceId, await previewEntries(app, spaceId, buildCredentials(80))),
        );

        expect(summary).toEqual({ addedCount: 50, replacedCount: 0, failedCount: 30 });
        expect(app.disk.secrets.size).toBe(50);
    });

    it('refuses a file over 10 MB without reading it', async () => {
        const { app, spaceId } = await startUnlocked();
        const readText = jest.fn();
        jest.spyOn(app.services.files, 'pickFile').mockResolvedValue({ name: 'a.csv', byteCount: 11e6, readText });

        await expect(app.dispatch(previewLoginImport(spaceId))).rejects.toThrow('10 MB');

        expect(readText).not.toHaveBeenCalled();
    });
});

describe('exporting logins', () => {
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
