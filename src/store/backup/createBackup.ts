import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';
import { updateBackupLog } from '../../storage/backupLog';
import { readPassword } from '../../storage/loginSecrets';
import type { TransferOptions } from '../../types/progress';
import type { Space } from '../../types/records';
import { writeEncryptedFile, type ChunkWriter } from '../../utils/backup/backupChunks';
import { throwIfAborted } from '../../utils/cancellation';
import { logError } from '../../utils/log';
import { RefusalError } from '../../utils/refusalError';
import { saveBinaryFile } from '../browsing/saveTextFile';
import type { AppThunk } from '../core/types';
import { enqueueLoginTask } from '../logins/loginQueue';
import { authenticateUser } from '../logins/passwordLock';
import type { SpaceContentCounts } from '../spaces/spaceDataOwner';
import { selectSpaces } from '../spaces/spaceSelectors';
import { requireSpace } from '../spaces/spaceThunks';
import { formatItemChunks } from './itemChunks';
import { buildManifest, type Manifest } from './manifest';
import { countSpaceContents } from './spaceDataOwners';
import { SPACE_TABLE_BACKUPS } from './tableBackups';

export interface BackupSummary {
    spaceCount: number;
    /** The secrets that this device could not read, and the rows that a restore would reject as invalid. */
    unreadableCount: number;
}

interface SpaceWriter {
    writeChunk: ChunkWriter;
    signal: AbortSignal | undefined;
    /** Receives the number of items, of those that `countSpaceContents` counts, in each batch. */
    onItemsWritten(itemCount: number): void;
    onUnreadableItem(): void;
}

/** Resolves false if the user cancels. A device without a passcode can back up everything but passwords. */
function authenticateBackup(hasLogins: boolean): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const result = await dispatch(authenticateUser('Back up your Spaces and their passwords'));
        if (result === 'failed') {
            throw new RefusalError("Atoll couldn't confirm that it's you. Try again.");
        }
        if (result === 'passcodeNotSet' && hasLogins) {
            throw new RefusalError('This backup holds passwords. Set a passcode for your device, then try again.');
        }
        return result !== 'cancelled';
    };
}

/** The login queue keeps the secrets from changing, and the transaction the rows, so the Space is one snapshot. */
function writeSpace(spaceId: string, writer: SpaceWriter): AppThunk<Promise<void>> {
    return enqueueLoginTask((_dispatch, getState, { database, services }) => {
        async function readSecret(secretRef: string): Promise<string | null> {
            throwIfAborted(writer.signal);
            const secret = await readPassword(services.secretStore, secretRef);
            if (secret === null) {
                writer.onUnreadableItem();
            }
            return secret;
        }
        return database.transaction().execute(async transaction => {
            requireSpace(getState(), spaceId);
            for (const [tableName, tableBackup] of SPACE_TABLE_BACKUPS) {
                await tableBackup.readItems({ spaceId, transaction, readSecret }, async items => {
                    throwIfAborted(writer.signal);
                    items.filter(item => !v.is(tableBackup.schema, item)).forEach(writer.onUnreadableItem);
                    for (const text of formatItemChunks(spaceId, tableName, items)) {
                        await writer.writeChunk(text);
                    }
                    writer.onItemsWritten(items.filter(item => tableBackup.getCountKey?.(item)).length);
                });
            }
        });
    });
}

function formatFileName({ spaces, createdAt }: Manifest): string {
    const date = formatISO(createdAt, { representation: 'date' });
    return `Atoll ${spaces.length === 1 ? spaces[0].name : 'Backup'} ${date}.atollbackup`;
}

function sumCounts(counts: readonly SpaceContentCounts[]): number {
    return counts.flatMap<number>(Object.values).reduce((sum, count) => sum + count, 0);
}

function saveBackupFile(
    spaces: readonly Space[],
    passphrase: string,
    observer: Pick<SpaceWriter, 'signal' | 'onItemsWritten'>,
): AppThunk<Promise<BackupSummary | null>> {
    return async (dispatch, _getState, { services }) => {
        const manifest = await dispatch(buildManifest(spaces));
        const spaceIds = spaces.map(({ id }) => id);
        const summary = { spaceCount: spaces.length, unreadableCount: 0 };
        const onUnreadableItem = (): number => summary.unreadableCount++;
        async function writeContent(writeChunk: ChunkWriter): Promise<void> {
            await writeChunk(JSON.stringify(manifest));
            for (const spaceId of spaceIds) {
                await dispatch(writeSpace(spaceId, { ...observer, writeChunk, onUnreadableItem }));
            }
            throwIfAborted(observer.signal);
        }
        const isSaved = await dispatch(
            saveBinaryFile(formatFileName(manifest), 'application/octet-stream', appendBytes =>
                writeEncryptedFile(services.cryptography, passphrase, appendBytes, writeContent),
            ),
        );
        if (!isSaved) {
            return null;
        }
        await updateBackupLog(services.keyValueStore, spaceIds, { backedUpAt: manifest.createdAt }).catch(error =>
            logError('Failed to record the time of a saved backup', error),
        );
        return summary;
    };
}

/** Writes an encrypted file and offers it in the save sheet. Resolves null if the user dismisses a system prompt. */
export function createBackup(
    spaceIds: readonly string[],
    passphrase: string,
    { signal, onProgress }: TransferOptions = {},
): AppThunk<Promise<BackupSummary | null>> {
    return async (dispatch, getState) => {
        const spaces = selectSpaces(getState()).filter(({ id }) => spaceIds.includes(id));
        const counts = await Promise.all(spaces.map(({ id }) => dispatch(countSpaceContents(id))));
        if (!(await dispatch(authenticateBackup(counts.some(({ loginCount }) => loginCount > 0))))) {
            return null;
        }
        const totalCount = sumCounts(counts);
        let writtenCount = 0;
        function onItemsWritten(itemCount: number): void {
            writtenCount += itemCount;
            onProgress?.(writtenCount / Math.max(totalCount, writtenCount, 1));
        }
        return dispatch(saveBackupFile(spaces, passphrase, { signal, onItemsWritten }));
    };
}
