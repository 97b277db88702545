import type { TransferOptions } from '../../types/progress';
import type { PickedFile } from '../../types/sharing';
import { CancellationError } from '../cancellation';
import { createFileSource, type ByteSource } from '../files/byteSource';
import { DamagedZipError } from '../files/zipDirectory';
import { listZipSources } from '../files/zipSources';
import { splitProgress } from '../progress';
import { RefusalError } from '../refusalError';
import { createYielder } from '../timeSlicing';
import { readExportPart, type ExportPart } from './exportParts';
import { detectFileFormat, type FileFormat } from './fileFormat';

/** The files of an archive that give no part. */
export interface SkippedFiles {
    /** Files of a known format that cannot be used. `message` is user-facing text. */
    refusals: { fileName: string; message: string }[];
    hasPaymentCards: boolean;
    otherFileNames: string[];
}

export interface ExportFile {
    name: string;
    parts: ExportPart[];
    skippedFiles: SkippedFiles;
}

/** An archive can hold any HTML or text, so only a format with a signature is read there. */
const ARCHIVED_FORMATS: FileFormat[] = [
    'bookmarkHtml',
    'passwordCsv',
    'bitwardenJson',
    'protonPassJson',
    'historyJson',
    'encryptedJson',
    'pgp',
    'atollBackup',
];

const PART_KINDS: ExportPart['kind'][] = ['bookmarks', 'logins', 'history'];

/** Orders by kind, and then puts the history without a profile name first. */
function getPartRank(part: ExportPart): number {
    return PART_KINDS.indexOf(part.kind) + (part.kind === 'history' && part.profileName ? 1 : 0);
}

async function readArchive(file: PickedFile, now: number, options: TransferOptions): Promise<ExportFile> {
    const skippedFiles: SkippedFiles = { refusals: [], hasPaymentCards: false, otherFileNames: [] };
    const entries: { source: ByteSource; format: FileFormat }[] = [];
    const yieldIfDue = createYielder(options.signal);
    for (const source of await listZipSources(file)) {
        await yieldIfDue();
        const format = await detectFileFormat(source);
        if (ARCHIVED_FORMATS.includes(format)) {
            entries.push({ source, format });
        } else if (format === 'paymentCards') {
            skippedFiles.hasPaymentCards = true;
        } else {
            skippedFiles.otherFileNames.push(source.name);
        }
    }

    const parts: ExportPart[] = [];
    const byteCounts = entries.map(({ source }) => source.byteCount);
    const entryOptions = splitProgress(options, byteCounts);
    for (const [index, { source, format }] of entries.entries()) {
        try {
            parts.push(await readExportPart(source, format, { earlierParts: parts, now }, entryOptions[index]));
        } catch (error) {
            const concernsArchive = error instanceof CancellationError || error instanceof DamagedZipError;
            if (concernsArchive || !(error instanceof RefusalError)) {
                throw error;
            }
            skippedFiles.refusals.push({ fileName: source.name, message: error.message });
        }
    }
    if (parts.length === 0) {
        const reasons = skippedFiles.refusals.map(({ fileName, message }) => `${fileName}: ${message}`);
        throw new RefusalError(
            reasons.at(0) ??
                'This ZIP archive has no bookmarks, passwords or history that Atoll can read. Export them again.',
        );
    }
    parts.sort(
        (first, second) => getPartRank(first) - getPartRank(second) || first.fileName.localeCompare(second.fileName),
    );
    return { name: file.name, parts, skippedFiles };
}

/**
 * Reads whatever another browser or a password manager exported. Visits after `now` are moved to `now`. Rejects with a
 * `RefusalError` that names the cause if no part of the file can be used.
 */
export async function readExportFile(
    file: PickedFile,
    now: number,
    options: TransferOptions = {},
): Promise<ExportFile> {
    const source = createFileSource(file);
    const format = await detectFileFormat(source);
    if (format === 'zip') {
        return readArchive(file, now, options);
    }
    const part = await readExportPart(source, format, { earlierParts: [], now }, options);
    return {
        name: file.name,
        parts: [part],
        skippedFiles: { refusals: [], hasPaymentCards: false, otherFileNames: [] },
    };
}
