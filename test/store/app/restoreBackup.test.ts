import { readFileSync } from 'node:fs';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { readLinkRules, writeLinkRule } from '../../../src/storage/linkRules';
import { writeSiteChoices } from '../../../src/storage/permissions';
import { MAX_BATCH_ROW_COUNT } from '../../../src/storage/tableBatches';
import { restoreBackup } from '../../../src/store/app/restoreBackup';
import { finishSpaceDeletions } from '../../../src/store/app/spaceDeletion';
import { readBackupStatus } from '../../../src/store/backup/backupStatus';
import { countSpaceContents } from '../../../src/store/backup/spaceDataOwners';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { selectCurrentSpace } from '../../../src/store/spaces/spaceSelectors';
import type { ChunkReader } from '../../../src/utils/backup/backupChunks';
import { BackupFileError } from '../../../src/utils/backup/backupErrors';
import {
    createBackupBytes,
    openBackupBytes,
    restoreBackupBytes,
    rewriteBackup,
} from '../../fixtures/backup/backupFiles';
import { startFilledApp } from '../../fixtures/backup/filledApp';
import { readUserData } from '../../fixtures/backup/userData';
import version1Data from '../../fixtures/backup/version1.json';
import { openLoadedTab } from '../../fixtures/browsing';
import { findSpace, insertTab, listSpaceNames, updateTab } from '../../fixtures/syncDevices';
import { captureWarnings } from '../../support/expectedWarnings';
import { lowerKeyDerivationCost } from '../../support/fastKeyDerivation';
import { interruptAtEveryStep, startTestApp, type TestApp } from '../../support/testApp';

afterEach(() => jest.restoreAllMocks());

it('restores the version 1 file', async () => {
    // Nothing in the file has expired at this time.
    jest.spyOn(Date, 'now').mockReturnValue(version1Data.tables.retentionPolicies[0].checkedAt + 60_000);
    const app = await startTestApp();

    await restoreBackupBytes(app, readFileSync(path.join(__dirname, '../../fixtures/backup/version1.atollbackup')));

    expect(await readUserData(app)).toMatchObject(version1Data);
});

describe('a new backup', () => {
    let source: TestApp;
    let target: TestApp;
    let workId: string;
    let bytes: Buffer;

    beforeEach(async () => {
        lowerKeyDerivationCost();
        ({ app: source, workId } = await startFilledApp());
        bytes = await createBackupBytes(source);
        target = await startTestApp();
    });

    it('keeps every row of tables that span several batches', async () => {
        for (let index = 0; index < 2 * MAX_BATCH_ROW_COUNT; index++) {
            await insertTab(source, { url: `https://example.com/${index}`, title: 'Long title '.repeat(90) });
            await writeSiteChoices(source.database, workId, `https://site${index}.example`, { mic: 'deny' });
        }

        await restoreBackupBytes(target, await createBackupBytes(source));

        expect(await readUserData(target)).toEqual(await readUserData(source));
    });

    it('keeps both a tab and its restored copy that was moved beside it', async () => {
        const { spaceIds } = await restoreBackupBytes(source, await createBackupBytes(source, [workId]));
        const [copy] = [...source.getState().records.tabs.values()].filter(({ spaceId }) => spaceId === spaceIds[0]);
        await updateTab(source, copy.id, { spaceId: workId });

        await restoreBackupBytes(target, await createBackupBytes(source, [workId]));

        expect(await target.dispatch(countSpaceContents(findSpace(target, 'Work').id))).toEqual(
            await source.dispatch(countSpaceContents(workId)),
        );
    });

    it('shows the Space that was on screen, in place of the unused first one', async () => {
        await restoreBackupBytes(target, bytes);

        expect(selectCurrentSpace(target.getState()).name).toBe('Work');
    });

    it('lists the Today tabs of a file that is older than the auto-archive limit', async () => {
        source.dispatch(settingsChanged({ autoArchiveLimit: '12h' }));
        const oldBytes = await createBackupBytes(source);
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + millisecondsInDay);

        await restoreBackupBytes(target, oldBytes);

        expect(await target.dispatch(countSpaceContents(findSpace(target, 'Work').id))).toMatchObject({ tabCount: 2 });
    });

    it('applies the restored permissions without a restart', async () => {
        await restoreBackupBytes(target, bytes);

        const choices = target.getState().permissions.get(findSpace(target, 'Work').dataStoreId);
        expect(choices.get('https://work.example')).toEqual({ camera: 'allow', popups: 'deny' });
    });

    it('records no last backup in the future', async () => {
        await restoreBackupBytes(target, await rewriteBackup(source, bytes, '"createdAt":1', '"createdAt":2'));

        const { lastBackupAt } = await target.dispatch(readBackupStatus());

        expect(lastBackupAt).toBeLessThanOrEqual(Date.now());
    });

    describe('on a device in use', () => {
        it('writes no item into the Space that the item names', async () => {
            await insertTab(target);
            const counts = await target.dispatch(countSpaceContents(FIRST_SPACE_ID));
            const content = await rewriteBackup(
                source,
                bytes,
                '"items":[{',
                `"items":[{"spaceId":"${FIRST_SPACE_ID}",`,
            );

            const { spaceIds } = await restoreBackupBytes(target, content);

            expect(spaceIds).toHaveLength(2);
            expect(await target.dispatch(countSpaceContents(FIRST_SPACE_ID))).toEqual(counts);
        });

        it('keeps a first Space that has been used', async () => {
            await openLoadedTab(target, 'https://mine.example/');

            await restoreBackupBytes(target, bytes);

            expect(listSpaceNames(target)).toEqual(['Personal', 'Personal (2)', 'Work']);
        });

        it('leaves the original of a restored copy unchanged', async () => {
            const { tables } = await readUserData(source);

            await restoreBackupBytes(source, bytes);

            const supersets = Object.entries(tables).map(([name, rows]) => [name, expect.arrayContaining(rows)]);
            expect((await readUserData(source)).tables).toEqual(Object.fromEntries(supersets));
        });

        it('gives a restored copy a data store of its own', async () => {
            await restoreBackupBytes(source, bytes);

            expect(findSpace(source, 'Work (2)').dataStoreId).not.toBe(findSpace(source, 'Work').dataStoreId);
        });

        it('reuses a search engine with the same address', async () => {
            await restoreBackupBytes(source, bytes);

            expect([...source.getState().records.searchEngines.keys()]).toEqual([
                findSpace(source, 'Work (2)').searchEngineId,
            ]);
        });

        it('takes only the settings that are still at their default', async () => {
            target.dispatch(settingsChanged({ defaultZoom: 200 }));

            await restoreBackupBytes(target, bytes);

            expect(target.getState().settings).toMatchObject({ defaultZoom: 200, borders: true });
        });

        it("keeps another Space's rule for the same links, and reports the conflict", async () => {
            const rule = { spaceId: FIRST_SPACE_ID, host: 'work.example', pathPrefix: '/docs' };
            await writeLinkRule(target.database, rule);

            const summary = await restoreBackupBytes(target, bytes);

            expect(summary.conflictCount).toBe(1);
            expect(await readLinkRules(target.database)).toContainEqual(rule);
        });
    });

    describe('when interrupted', () => {
        it('leaves the Space whole or absent, wherever the process dies', async () => {
            captureWarnings();
            const workBytes = await createBackupBytes(source, [workId]);
            const backup = await openBackupBytes(target, workBytes);
            const absentTables = (await readUserData(target)).tables;
            await restoreBackupBytes(target, workBytes);
            const wholeTables = (await readUserData(target)).tables;

            await interruptAtEveryStep({
                arrange: async () => {},
                act: app => app.dispatch(restoreBackup(backup, backup.spaces)),
                async verify(app) {
                    const isPresent = listSpaceNames(app).includes('Work');
                    // A launch updates `checkedAt`.
                    const retentionPolicies = isPresent ? [expect.objectContaining({ period: 'year' })] : [];
                    const expectedTables = { ...(isPresent ? wholeTables : absentTables), retentionPolicies };
                    expect((await readUserData(app)).tables).toEqual(expectedTables);
                    expect(app.disk.secrets.size).toBe(isPresent ? target.disk.secrets.size : 0);
                },
            });
        });

        it.each([0.1, 0.45])('changes nothing when cancelled at progress=%d, in the first Space', async threshold => {
            const initialData = await readUserData(target);
            const controller = new AbortController();
            const onProgress = (progress: number) => progress >= threshold && controller.abort();

            await restoreBackupBytes(target, bytes, { signal: controller.signal, onProgress });

            expect(await readUserData(target)).toEqual(initialData);
            expect(target.disk.secrets.size).toBe(0);
        });

        it('names the cause when the file changes after its preview', async () => {
            const backup = await openBackupBytes(target, bytes);
            const { position: tabsPosition } = backup.spaces[0].chunks.find(({ tableName }) => tableName === 'tabs');
            const readChunk: ChunkReader = position =>
                position === tabsPosition ? Promise.reject(new BackupFileError('altered')) : backup.readChunk(position);

            const summary = await target.dispatch(restoreBackup({ ...backup, readChunk }, backup.spaces));

            expect(summary).toMatchObject({ spaceIds: [], stopMessage: expect.stringContaining('altered') });
        });

        it('keeps the finished Space when cancelled in the second', async () => {
            const controller = new AbortController();
            const onProgress = (progress: number) => progress > 0.6 && controller.abort();

            const summary = await restoreBackupBytes(target, bytes, { signal: controller.signal, onProgress });

            expect(summary).toMatchObject({
                spaceIds: [findSpace(target, 'Personal').id],
                stopMessage: 'You cancelled the restore.',
            });
        });

        it('is not undone by a cleanup of deleted Spaces that runs meanwhile', async () => {
            const cleanups: Promise<boolean>[] = [];

            await restoreBackupBytes(target, bytes, {
                onProgress: () => cleanups.push(target.dispatch(finishSpaceDeletions())),
            });
            await Promise.all(cleanups);

            expect(await readUserData(target)).toEqual(await readUserData(source));
        });
    });
});
