// Offsets are those of PKWARE's APPNOTE.TXT, section 4.3. fflate reads a directory only from a whole archive in memory.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { MAX_UNPACKED_MEGABYTES, MAX_ZIP_ENTRY_COUNT } from '../../constants/browserImport';
import type { PickedFile } from '../../types/sharing';
import { formatCount } from '../formatCount';
import { RefusalError } from '../refusalError';

export interface ZipEntry {
    path: string;
    isEncrypted: boolean;
    compressionMethod: number;
    crc32: number;
    byteCount: number;
    compressedByteCount: number;
    headerOffset: number;
}

interface DirectoryLocation {
    entryCount: number;
    byteCount: number;
    offset: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_FIXED_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_END_RECORD_BYTE_COUNT = 56;
const ZIP64_FIELD_ID = 1;
/** Stands for a value that is in the entry's Zip64 field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_DIRECTORY_BYTE_COUNT = 2 ** 20;

const SMALLER_EXPORT_ADVICE = "Export only your browser's data, or unzip it and choose one file.";

export class DamagedZipError extends RefusalError {
    constructor() {
        super('This ZIP archive is damaged or cut off. Download or export it again.');
    }
}

async function readView(file: PickedFile, offset: number, byteCount: number): Promise<DataView> {
    if (offset + byteCount > file.byteCount) {
        throw new DamagedZipError();
    }
    const bytes = await file.readBytes(offset, byteCount);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads an unsigned little-endian integer. */
function readInteger(view: DataView, offset: number, byteCount: 2 | 4 | 8): number {
    if (offset + byteCount > view.byteLength) {
        throw new DamagedZipError();
    }
    if (byteCount === 8) {
        return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
    }
    return byteCount === 4 ? view.getUint32(offset, true) : view.getUint16(offset, true);
}

function findEndRecordOffset(tail: DataView): number {
    for (let offset = tail.byteLength - END_RECORD_BYTE_COUNT; offset >= 0; offset--) {
        if (readInteger(tail, offset, 4) === END_RECORD_SIGNATURE) {
            return offset;
        }
    }
    throw new DamagedZipError();
}

async function locateDirectory(file: PickedFile): Promise<DirectoryLocation> {
    const maxTailByteCount = ZIP64_LOCATOR_BYTE_COUNT + END_RECORD_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT;
    const tailByteCount = Math.min(file.byteCount, maxTailByteCount);
    const tail = await readView(file, file.byteCount - tailByteCount, tailByteCount);
    const recordOffset = findEndRecordOffset(tail);
    const locatorOffset = recordOffset - ZIP64_LOCATOR_BYTE_COUNT;
    if (locatorOffset < 0 || readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR_SIGNATURE) {
        return {
            entryCount: readInteger(tail, recordOffset + 10, 2),
            byteCount: readInteger(tail, recordOffset + 12, 4),
            offset: readInteger(tail, recordOffset + 16, 4),
        };
    }
    const zip64Record = await readView(file, readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_BYTE_COUNT);
    return {
        entryCount: readInteger(zip64Record, 32, 8),
        byteCount: readInteger(zip64Record, 40, 8),
        offset: readInteger(zip64Record, 48, 8),
    };
}

/** Reads the value at `index` of the Zip64 field, which is among the extra fields between the two offsets. */
function readZip64Value(directory: DataView, startOffset: number, endOffset: number, index: number): number {
    for (let offset = startOffset; offset < endOffset; offset += 4 + readInteger(directory, offset + 2, 2)) {
        if (readInteger(directory, offset, 2) === ZIP64_FIELD_ID) {
            return readInteger(directory, offset + 4 + 8 * index, 8);
        }
    }
    throw new DamagedZipError();
}

function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; endOffset: number } {
    const readField = (fieldOffset: number, byteCount: 2 | 4): number =>
        readInteger(directory, offset + fieldOffset, byteCount);
    const pathOffset = offset + ENTRY_FIXED_BYTE_COUNT;
    const extraOffset = pathOffset + readField(28, 2);
    const commentOffset = extraOffset + readField(30, 2);
    if (readField(0, 4) !== ENTRY_SIGNATURE || commentOffset > directory.byteLength) {
        throw new DamagedZipError();
    }
    let zip64Index = 0;
    const [byteCount, compressedByteCount, headerOffset] = [readField(24, 4), readField(20, 4), readField(42, 4)].map(
        value =>
            value === ZIP64_PLACEHOLDER ? readZip64Value(directory, extraOffset, commentOffset, zip64Index++) : value,
    );
    const pathBytes = new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, extraOffset - pathOffset);
    const entry = {
        path: utf8toStringLoose(pathBytes),
        isEncrypted: readField(8, 2) % 2 === 1,
        compressionMethod: readField(10, 2),
        crc32: readField(16, 4),
        byteCount,
        compressedByteCount,
        headerOffset,
    };
    return { entry, endOffset: commentOffset + readField(32, 2) };
}

/** Lists an archive's entries without unpacking any. Refuses an archive that is encrypted or exceeds a limit. */
export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
    const location = await locateDirectory(file);
    if (location.entryCount > MAX_ZIP_ENTRY_COUNT) {
        const limit = formatCount(MAX_ZIP_ENTRY_COUNT, 'file');
        throw new RefusalError(`This ZIP archive has more than ${limit}. ${SMALLER_EXPORT_ADVICE}`);
    }
    const directory = await readView(file, location.offset, Math.min(location.byteCount, MAX_DIRECTORY_BYTE_COUNT));
    const entries: ZipEntry[] = [];
    for (let offset = 0; offset < location.byteCount && entries.length <= location.entryCount;) {
        const { entry, endOffset } = parseEntry(directory, offset);
        entries.push(entry);
        offset = endOffset;
    }
    if (entries.length !== location.entryCount) {
        throw new DamagedZipError();
    }
    if (entries.some(entry => entry.isEncrypted)) {
        throw new RefusalError('This ZIP archive is protected with a password. Unzip it, then choose a file inside.');
    }
    if (entries.reduce((sum, entry) => sum + entry.byteCount, 0) > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
        throw new RefusalError(
            `This ZIP archive unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. ${SMALLER_EXPORT_ADVICE}`,
        );
    }
    return entries;
}

/** The local header's path and extra fields can differ in length from those in the directory. */
export async function readDataOffset(file: PickedFile, { headerOffset }: ZipEntry): Promise<number> {
    const header = await readView(file, headerOffset, LOCAL_HEADER_BYTE_COUNT);
    return headerOffset + LOCAL_HEADER_BYTE_COUNT + readInteger(header, 26, 2) + readInteger(header, 28, 2);
}
