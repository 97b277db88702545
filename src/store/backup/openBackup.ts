import { countLogins } from '../../storage/logins';
import type { TransferOptions } from '../../types/progress';
import type { PickedFile } from '../../types/sharing';
import {
    createChunkReader,
    FIRST_CHUNK_POSITION,
    type ChunkPosition,
    type ChunkReader,
} from '../../utils/backup/backupChunks';
import { BackupFileError } from '../../utils/backup/backupErrors';
import { readHeader, unlockHeader } from '../../utils/backup/backupHeader';
import { throwIfAborted } from '../../utils/cancellation';
import { indexById } from '../../utils/collections';
import { parseJsonAs } from '../../utils/json';
import type { AppThunk } from '../core/types';
import type { SpaceContentCounts } from '../spaces/spaceDataOwner';
import { selectDisplayedSpaces } from '../spaces/spaceSelectors';
import { pickFile } from '../ui/pickFile';
import { parseItemChunk, type ItemChunk } from './itemChunks';
import { manifestSchema, type Manifest, type ManifestSpace } from './manifest';
import { readSpaceIdentities } from './spaceIdentities';
import { SPACE_TABLE_BACKUPS } from './tableBackups';

interface LocalSpace {
    name: string;
    loginCount: number;
    identities: string[];
}

export interface BackupSpace extends ManifestSpace {
    counts: Partial<SpaceContentCounts>;
    /** The same Space on this device, or null if it is not here. One that sync brought has no logins. */
    localSpace: LocalSpace | null;
    chunks: { tableName: string; position: ChunkPosition }[];
}

/** A file that has been verified from end to end. `readChunk` holds its key, so it belongs in component state only. */
export interface OpenedBackup extends Manifest {
    spaces: BackupSpace[];
    /** The items that a restore leaves out, because they are invalid or of an unknown kind. */
    skippedCount: number;
    readChunk: ChunkReader;
}

/** Lets the user pick a file, and checks its header. Resolves null if the user cancels. The caller closes the file. */
export function pickBackupFile(): AppThunk<Promise<PickedFile | null>> {
    return async (dispatch, _getState, { services }) => {
        const file = await dispatch(pickFile());
        if (!file) {
            return null;
        }
        try {
            await readHeader(services.cryptography, file);
            return file;
        } catch (error) {
            await file.close();
            throw error;
        }
    };
}

function listBackupSpaces(manifest: Manifest): AppThunk<Promise<BackupSpace[]>> {
    return async (dispatch, getState, { database }) => {
        const localSpaces = await Promise.all(
            selectDisplayedSpaces(getState()).map(async space => ({
                name: space.name,
                loginCount: await countLogins(database, space.id),
                identities: await dispatch(readSpaceIdentities(space)),
            })),
        );
        // Of a Space and its restored copy, the one with more logins is the closer match.
        localSpaces.sort((first, second) => second.loginCount - first.loginCount);
        return manifest.spaces.map(space => {
            const localSpace = localSpaces.find(({ identities }) =>
                identities.some(id => space.identities.includes(id)),
            );
            return { ...space, counts: {}, chunks: [], localSpace: localSpace ?? null };
        });
    };
}

function addChunk(space: BackupSpace | undefined, { tableName, items }: ItemChunk, position: ChunkPosition): void {
    if (!space) {
        throw new BackupFileError('altered');
    }
    space.chunks.push({ tableName, position });
    const tableBackup = SPACE_TABLE_BACKUPS.get(tableName);
    for (const item of items) {
        const countKey = tableBackup?.getCountKey?.(item);
        if (countKey) {
            space.counts[countKey] = (space.counts[countKey] ?? 0) + 1;
        }
    }
}

/** Decrypts, validates and counts the whole file, one chunk at a time. Stores nothing. */
export function openBackup(
    file: PickedFile,
    passphrase: string,
    { signal, onProgress }: TransferOptions = {},
): AppThunk<Promise<OpenedBackup>> {
    return async (dispatch, _getState, { services: { cryptography } }) => {
        const backupKey = await unlockHeader(cryptography, await readHeader(cryptography, file), passphrase);
        const readChunk = createChunkReader(cryptography, file, backupKey);
        const firstChunk = await readChunk(FIRST_CHUNK_POSITION);
        const manifest = parseJsonAs(manifestSchema, firstChunk.text);
        if (!manifest) {
            throw new BackupFileError('altered');
        }
        const spacesById = indexById(await dispatch(listBackupSpaces(manifest)));
        let skippedCount = 0;
        let position = firstChunk.nextPosition;
        for (let chunk = await readChunk(position); chunk.text !== ''; chunk = await readChunk(position)) {
            throwIfAborted(signal);
            const itemChunk = parseItemChunk(chunk.text);
            addChunk(spacesById.get(itemChunk.spaceId), itemChunk, position);
            skippedCount += itemChunk.skippedCount;
            position = chunk.nextPosition;
            onProgress?.(position.offset / file.byteCount);
        }
        throwIfAborted(signal);
        return { ...manifest, spaces: [...spacesById.values()], skippedCount, readChunk };
    };
}
