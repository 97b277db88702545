import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { TransferOptions } from '../../types/progress';
import type { PickedFile } from '../../types/sharing';
import { concatBytes } from '../concatBytes';
import { RefusalError } from '../refusalError';
import { createYielder } from '../timeSlicing';

/** Resolves the next bytes, which may be none, or null at the end. */
export type ChunkReader = () => Promise<Uint8Array | null>;

/** A file or an archive's entry, which is never held in memory as a whole. */
export interface ByteSource {
    name: string;
    byteCount: number;
    createReader(): ChunkReader;
}

const READ_BYTE_COUNT = 2 ** 18;

/** The slowest parser handles this many bytes in about one frame. */
const PARSE_BYTE_COUNT = 2 ** 14;

/** `advice` is user-facing text. */
export function assertFileSize(byteCount: number, maxMegabytes: number, advice: string): void {
    if (byteCount > maxMegabytes * 2 ** 20) {
        throw new RefusalError(`This file is larger than ${maxMegabytes} MB. ${advice}`);
    }
}

/** Ends early if the file does. */
export function createRangeReader(file: PickedFile, startOffset: number, endOffset: number): ChunkReader {
    let offset = startOffset;
    return async () => {
        if (offset >= endOffset) {
            return null;
        }
        const bytes = await file.readBytes(offset, Math.min(READ_BYTE_COUNT, endOffset - offset));
        offset += bytes.length;
        return bytes.length > 0 ? bytes : null;
    };
}

export function limitChunkSize(readChunk: ChunkReader, maxByteCount: number): ChunkReader {
    let unreadBytes: Uint8Array = new Uint8Array();
    return async () => {
        const bytes = unreadBytes.length > 0 ? unreadBytes : await readChunk();
        if (!bytes) {
            return null;
        }
        unreadBytes = bytes.subarray(maxByteCount);
        return bytes.subarray(0, maxByteCount);
    };
}

export function createFileSource(file: PickedFile): ByteSource {
    const { name, byteCount } = file;
    return { name, byteCount, createReader: () => createRangeReader(file, 0, byteCount) };
}

export async function readChunks(
    source: ByteSource,
    onChunk: (bytes: Uint8Array) => void,
    { signal, onProgress }: TransferOptions,
): Promise<void> {
    const readChunk = limitChunkSize(source.createReader(), PARSE_BYTE_COUNT);
    const yieldIfDue = createYielder(signal);
    let readByteCount = 0;
    for (let bytes = await readChunk(); bytes; bytes = await readChunk()) {
        await yieldIfDue();
        onChunk(bytes);
        readByteCount += bytes.length;
        onProgress?.(readByteCount / source.byteCount);
    }
}

/** Decodes UTF-8, without a byte order mark. Invalid bytes become U+FFFD. */
export async function readTextChunks(
    source: ByteSource,
    onText: (text: string) => void,
    options: TransferOptions,
): Promise<void> {
    const decoder = new TextDecoder();
    await readChunks(source, bytes => onText(decoder.decode(bytes, { stream: true })), options);
    onText(decoder.decode());
}

/** Decodes at most the first `maxByteCount` bytes, as `readTextChunks` does. */
export async function readTextPrefix(source: ByteSource, maxByteCount: number): Promise<string> {
    const readChunk = source.createReader();
    let prefix: Uint8Array = new Uint8Array();
    while (prefix.length < maxByteCount) {
        const bytes = await readChunk();
        if (!bytes) {
            break;
        }
        prefix = concatBytes([prefix, bytes.subarray(0, maxByteCount - prefix.length)]);
    }
    return new TextDecoder().decode(prefix);
}
