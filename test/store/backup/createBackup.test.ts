import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { readBackupStatus } from '../../../src/store/backup/backupStatus';
import { createBackup } from '../../../src/store/backup/createBackup';
import { addLogin } from '../../../src/store/logins/manageThunks';
import { createBackupBytes, listSpaceIds, PASSPHRASE, readChunkTexts } from '../../fixtures/backup/backupFiles';
import { startFilledApp } from '../../fixtures/backup/filledApp';
import { openLoadedTab } from '../../fixtures/browsing';
import { BOB } from '../../fixtures/logins';
import { insertTab } from '../../fixtures/syncDevices';
import { captureWarnings } from '../../support/expectedWarnings';
import { lowerKeyDerivationCost } from '../../support/fastKeyDerivation';
import { moveToBackground, startTestApp, type TestApp } from '../../support/testApp';

let app: TestApp;
let workId: string;

beforeEach(async () => {
    lowerKeyDerivationCost();
    ({ app, workId } = await startFilledApp());
});

afterEach(() => jest.restoreAllMocks());

function backUpAllSpaces(options = {}) {
    return app.dispatch(createBackup(listSpaceIds(app), PASSPHRASE, options));
}

async function readPlaintext(spaceIds?: string[]) {
    return (await readChunkTexts(app, await createBackupBytes(app, spaceIds))).join();
}

describe('content', () => {
    it('writes no readable text', async () => {
        const bytes = await createBackupBytes(app);

        expect(bytes.toString('latin1')).not.toMatch(/example|Personal|JBSWY3DP/);
    });

    it('holds nothing of a Space that was not chosen', async () => {
        const plaintext = await readPlaintext([FIRST_SPACE_ID]);

        expect(plaintext).toContain('home.example');
        expect(plaintext).not.toMatch(new RegExp(`work\\.example|Work|${workId}`));
    });

    it('holds no private tab', async () => {
        await openLoadedTab(app, 'https://normal.example/');
        await openLoadedTab(app, 'https://private.example/', '', { isPrivate: true });

        const plaintext = await readPlaintext();

        expect(plaintext).toContain('normal.example');
        expect(plaintext).not.toContain('private.example');
    });

    it('reports a secret that the device cannot read', async () => {
        app.disk.secrets.delete([...app.disk.secrets.keys()][0]);

        await expect(backUpAllSpaces()).resolves.toEqual({ spaceCount: 2, unreadableCount: 1 });
    });

    it('reports a row that a restore would reject', async () => {
        await insertTab(app, { url: 'file:///notes.txt' });

        await expect(backUpAllSpaces()).resolves.toMatchObject({ unreadableCount: 1 });
    });
});

describe('device authentication', () => {
    it.each(['cancelled', 'failed', 'passcodeNotSet'] as const)('reads no password when it is %s', async result => {
        app.services.deviceAuthenticator.authenticateUser = async () => result;
        const readSecret = jest.spyOn(app.services.secretStore, 'readSecret');

        await Promise.allSettled([backUpAllSpaces()]);

        expect(readSecret).not.toHaveBeenCalled();
        expect(app.services.files.savedDiskPaths).toEqual([]);
    });

    it('names the cause when the prompt rejects', async () => {
        captureWarnings();
        app.services.deviceAuthenticator.authenticateUser = () => Promise.reject(new Error('No current activity'));

        await expect(backUpAllSpaces()).rejects.toThrow("couldn't confirm that it's you");
    });

    it('needs no passcode for Spaces without logins', async () => {
        app = await startTestApp();
        app.services.deviceAuthenticator.authenticateUser = async () => 'passcodeNotSet';

        await expect(backUpAllSpaces()).resolves.toMatchObject({ spaceCount: 1 });
    });
});

describe('the save sheet', () => {
    it('saves the file although the sheet sends the app to the background', async () => {
        const { saveFile } = app.services.files;
        app.services.files.saveFile = filePath => moveToBackground(app).then(() => saveFile(filePath));

        expect(await readPlaintext()).toContain('generated for work.example');
    });

    it.each([
        ['saves', async () => true],
        ['is dismissed', async () => false],
        ['fails', () => Promise.reject(new Error('No space left on device'))],
    ])('leaves no temporary file when it %s', async (_outcome, saveFile) => {
        app.services.files.saveFile = saveFile;

        await Promise.allSettled([backUpAllSpaces()]);

        expect(app.services.files.temporaryFiles.size).toBe(0);
    });
});

describe('progress', () => {
    it('ends at 1', async () => {
        const onProgress = jest.fn();

        await backUpAllSpaces({ onProgress });

        expect(onProgress.mock.calls[0][0]).toBeLessThan(0.5);
        expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    it('leaves no file after a cancellation', async () => {
        const controller = new AbortController();

        const result = backUpAllSpaces({ signal: controller.signal, onProgress: () => controller.abort() });

        await expect(result).rejects.toThrow('Cancelled');
        expect(app.services.files).toMatchObject({ savedDiskPaths: [], temporaryFiles: new Map() });
    });
});

describe('status', () => {
    it('has no date after a dismissed save sheet', async () => {
        app.services.files.saveFile = async () => false;

        await backUpAllSpaces();

        await expect(app.dispatch(readBackupStatus())).resolves.toEqual({
            lastBackupAt: null,
            changedPasswordCount: 4,
        });
    });

    it('counts a password that was added after the backup', async () => {
        const lastBackupAt = Date.now();
        const getTime = jest.spyOn(Date, 'now').mockReturnValue(lastBackupAt);
        await backUpAllSpaces();
        getTime.mockReturnValue(lastBackupAt + 1);

        await app.dispatch(addLogin(workId, BOB));

        await expect(app.dispatch(readBackupStatus())).resolves.toEqual({ lastBackupAt, changedPasswordCount: 1 });
    });

    it('counts the passwords of a Space that the backup left out', async () => {
        await createBackupBytes(app, [workId]);

        await expect(app.dispatch(readBackupStatus())).resolves.toMatchObject({ changedPasswordCount: 2 });
    });
});
