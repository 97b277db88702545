import { Inflate, ZipPassThrough } from 'fflate';
import type { PickedFile } from '../../types/sharing';
import { concatBytes } from '../concatBytes';
import { RefusalError } from '../refusalError';
import { createRangeReader, limitChunkSize, type ByteSource, type ChunkReader } from './byteSource';
import { DamagedZipError, readDataOffset, readZipDirectory, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands by up to 1,032 times, so one step yields at most about 1 MB. */
const INFLATE_BYTE_COUNT = 2 ** 10;

/** What macOS adds to an archive: resource forks and `.DS_Store`. */
const HIDDEN_PATH = /^__MACOSX\/|(^|\/)\.[^/]*$/;

function createInflatingReader(readCompressedChunk: ChunkReader): ChunkReader {
    const readInput = limitChunkSize(readCompressedChunk, INFLATE_BYTE_COUNT);
    const outputs: Uint8Array[] = [];
    const inflater = new Inflate(bytes => outputs.push(bytes));
    let isEnded = false;
    return async () => {
        if (isEnded) {
            return null;
        }
        const input = await readInput();
        isEnded = input === null;
        try {
            inflater.push(input ?? new Uint8Array(), isEnded);
        } catch {
            throw new DamagedZipError();
        }
        return concatBytes(outputs.splice(0));
    };
}

async function openEntry(file: PickedFile, entry: ZipEntry): Promise<ChunkReader> {
    if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
        throw new RefusalError("Atoll can't unpack this kind of ZIP archive. Unzip it, then choose a file inside.");
    }
    const dataOffset = await readDataOffset(file, entry);
    const readChunk = createRangeReader(file, dataOffset, dataOffset + entry.compressedByteCount);
    return entry.compressionMethod === DEFLATE_METHOD ? createInflatingReader(readChunk) : readChunk;
}

/** Rejects as soon as the content exceeds its declared size, and at the end if the size or the checksum differs. */
function createEntryReader(file: PickedFile, entry: ZipEntry): ChunkReader {
    // fflate offers its CRC-32 only through this stream, as a signed integer.
    const checksumStream = new ZipPassThrough(entry.path);
    checksumStream.ondata = () => {};
    let readChunk: ChunkReader | undefined;
    let byteCount = 0;
    return async () => {
        readChunk ??= await openEntry(file, entry);
        const bytes = await readChunk();
        byteCount += bytes?.length ?? 0;
        checksumStream.push(bytes ?? new Uint8Array(), bytes === null);
        const isIntact = bytes
            ? byteCount <= entry.byteCount
            : byteCount === entry.byteCount && Uint32Array.of(checksumStream.crc)[0] === entry.crc32;
        if (!isIntact) {
            throw new DamagedZipError();
        }
        return bytes;
    };
}

/** Lists the files of a ZIP archive, named without their directories. */
export async function listZipSources(file: PickedFile): Promise<ByteSource[]> {
    const entries = await readZipDirectory(file);
    return entries
        .filter(({ path }) => !path.endsWith('/') && !HIDDEN_PATH.test(path))
        .map(entry => ({
            name: entry.path.replace(/^.*[/\\]/, '').normalize(),
            byteCount: entry.byteCount,
            createReader: () => createEntryReader(file, entry),
        }));
}
