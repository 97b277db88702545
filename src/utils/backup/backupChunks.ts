// After the header come chunks of encrypted text, each preceded by its length. An empty chunk ends the file.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Cryptography } from '../../types/cryptography';
import type { PickedFile } from '../../types/sharing';
import { concatBytes } from '../concatBytes';
import { BackupFileError } from './backupErrors';
import { createHeader, getChunkParameters, HEADER_BYTE_COUNT, type BackupKey } from './backupHeader';

const LENGTH_BYTE_COUNT = 4;
const MAX_CHUNK_BYTE_COUNT = 8 * 2 ** 20;

/** Each native read opens the file again. A larger one would block JavaScript while all its chunks are parsed. */
const READ_AHEAD_BYTE_COUNT = 256 * 1024;

export interface ChunkPosition {
    index: number;
    offset: number;
}

export interface Chunk {
    /** Empty at the end of the file. */
    text: string;
    nextPosition: ChunkPosition;
}

export type ChunkReader = (position: ChunkPosition) => Promise<Chunk>;

/** Calls must not overlap. */
export type ChunkWriter = (text: string) => Promise<void>;

export const FIRST_CHUNK_POSITION: ChunkPosition = { index: 1, offset: HEADER_BYTE_COUNT };

/** Passes a whole file to `appendBytes`: the header, the chunks that `writeContent` produces, and the empty chunk. */
export async function writeEncryptedFile(
    cryptography: Cryptography,
    passphrase: string,
    appendBytes: (bytes: Uint8Array) => Promise<void>,
    writeContent: (writeChunk: ChunkWriter) => Promise<void>,
): Promise<void> {
    const { header, backupKey } = await createHeader(cryptography, passphrase);
    let chunkIndex = FIRST_CHUNK_POSITION.index;
    async function writeChunk(text: string): Promise<void> {
        const parameters = getChunkParameters(backupKey, chunkIndex++);
        const ciphertext = await cryptography.encryptBytes(utf8fromStringLoose(text), parameters);
        if (ciphertext.length > MAX_CHUNK_BYTE_COUNT) {
            throw new Error(`ciphertext.length=${ciphertext.length}; the maximum is ${MAX_CHUNK_BYTE_COUNT}`);
        }
        const lengthBytes = new Uint8Array(LENGTH_BYTE_COUNT);
        new DataView(lengthBytes.buffer).setUint32(0, ciphertext.length);
        await appendBytes(concatBytes([lengthBytes, ciphertext]));
    }
    await appendBytes(header);
    await writeContent(writeChunk);
    await writeChunk('');
}

function createRangeReader(file: PickedFile): (offset: number, byteCount: number) => Promise<Uint8Array> {
    let buffer: Uint8Array = new Uint8Array();
    let bufferOffset = 0;
    return async (offset, byteCount) => {
        if (offset < bufferOffset || offset + byteCount > bufferOffset + buffer.length) {
            buffer = await file.readBytes(offset, Math.max(byteCount, READ_AHEAD_BYTE_COUNT));
            bufferOffset = offset;
        }
        const bytes = buffer.slice(offset - bufferOffset, offset - bufferOffset + byteCount);
        if (bytes.length < byteCount) {
            throw new BackupFileError('truncated');
        }
        return bytes;
    };
}

export function createChunkReader(cryptography: Cryptography, file: PickedFile, backupKey: BackupKey): ChunkReader {
    const readRange = createRangeReader(file);
    return async ({ index, offset }) => {
        const byteCount = new DataView((await readRange(offset, LENGTH_BYTE_COUNT)).buffer).getUint32(0);
        if (byteCount > MAX_CHUNK_BYTE_COUNT) {
            throw new BackupFileError('altered');
        }
        const ciphertext = await readRange(offset + LENGTH_BYTE_COUNT, byteCount);
        const parameters = getChunkParameters(backupKey, index);
        const plaintext = await cryptography.decryptBytes(ciphertext, parameters).catch(() => null);
        const endOffset = offset + LENGTH_BYTE_COUNT + byteCount;
        if (!plaintext || (plaintext.length === 0 && endOffset < file.byteCount)) {
            throw new BackupFileError('altered');
        }
        return { text: utf8toStringLoose(plaintext), nextPosition: { index: index + 1, offset: endOffset } };
    };
}
