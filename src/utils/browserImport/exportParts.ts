import type { ParsedBookmarks } from '../../types/bookmarks';
import type { ParsedHistory } from '../../types/history';
import type { TransferOptions } from '../../types/progress';
import { parseBookmarkHtml } from '../bookmarks/bookmarkHtml';
import { readTextChunks, type ByteSource } from '../files/byteSource';
import { readDetectedColumns, type ImportSource, type UnconfirmedSource } from '../logins/importSource';
import { assertLoginCsvSize, readCsvTable } from '../logins/loginCsvTable';
import { RefusalError } from '../refusalError';
import type { FileFormat } from './fileFormat';
import { extractProfileName, parseHistoryJson } from './historyJson';
import { parseVaultJson } from './vaultJson';

export interface BookmarkPart {
    kind: 'bookmarks';
    fileName: string;
    bookmarks: ParsedBookmarks;
}

/** Holds passwords, so it belongs in component state only. */
export interface LoginPart {
    kind: 'logins';
    fileName: string;
    source: ImportSource | UnconfirmedSource;
}

export interface HistoryPart {
    kind: 'history';
    fileName: string;
    profileName: string | null;
    history: ParsedHistory;
}

/** The content of one file of an export. */
export type ExportPart = BookmarkPart | LoginPart | HistoryPart;

interface PartContext {
    /** The parts that precede this one in its archive. */
    earlierParts: readonly ExportPart[];
    now: number;
}

/** The file belongs to Restore. */
export class BackupChosenError extends RefusalError {}

/** Two password files could disagree on an account, which the preview of neither would show. */
const MAX_PART_COUNT_BY_KIND = { bookmarks: 3, logins: 1, history: 20 };

const UNKNOWN_FORMAT_MESSAGE =
    "Atoll doesn't know this kind of file. Choose a ZIP from Safari, Google Takeout or Proton Pass, Bitwarden's JSON, bookmarks as HTML, or passwords as CSV.";

const REFUSAL_MESSAGES: Partial<Record<FileFormat, string>> = {
    empty: 'This file is empty. Export it again.',
    gzip: "This is a .tgz or .gz archive, which Atoll can't open. In Google Takeout, choose .zip as the file type.",
    utf16: 'This file is saved as UTF-16. Save it as UTF-8, or export it again.',
    pgp: 'This export is encrypted with PGP. In Proton Pass, export it again as a ZIP without encryption.',
    encryptedJson: 'This export is encrypted. In Bitwarden, export it again as .json, not .json (Encrypted).',
    paymentCards: "This file holds payment cards, which Atoll doesn't read. Choose another file of the export.",
};

function assertPartCount(kind: ExportPart['kind'], { earlierParts }: PartContext): void {
    if (earlierParts.filter(part => part.kind === kind).length >= MAX_PART_COUNT_BY_KIND[kind]) {
        throw new RefusalError('The archive has several files like this. Unzip it, and import this one by itself.');
    }
}

async function readCsvSource(source: ByteSource, options: TransferOptions): Promise<LoginPart['source']> {
    assertLoginCsvSize(source.byteCount);
    const texts: string[] = [];
    await readTextChunks(source, text => texts.push(text), options);
    return readDetectedColumns(readCsvTable(texts.join('')));
}

function countHistoryPages(parts: readonly ExportPart[]): number {
    return parts.reduce((count, part) => count + (part.kind === 'history' ? part.history.pages.length : 0), 0);
}

/** Rejects with a `RefusalError` that names the cause if the file cannot be used. */
export async function readExportPart(
    source: ByteSource,
    format: FileFormat,
    context: PartContext,
    options: TransferOptions,
): Promise<ExportPart> {
    const fileName = source.name;
    switch (format) {
        case 'bookmarkHtml':
        case 'otherHtml':
            assertPartCount('bookmarks', context);
            return { kind: 'bookmarks', fileName, bookmarks: await parseBookmarkHtml(source, options) };
        case 'passwordCsv':
        case 'otherText':
            assertPartCount('logins', context);
            return { kind: 'logins', fileName, source: await readCsvSource(source, options) };
        case 'bitwardenJson':
        case 'protonPassJson':
            assertPartCount('logins', context);
            return { kind: 'logins', fileName, source: { records: await parseVaultJson(source, format, options) } };
        case 'historyJson': {
            assertPartCount('history', context);
            const limits = { now: context.now, earlierPageCount: countHistoryPages(context.earlierParts) };
            const history = await parseHistoryJson(source, limits, options);
            return { kind: 'history', fileName, profileName: extractProfileName(fileName), history };
        }
        case 'atollBackup':
            throw new BackupChosenError(
                'This is an Atoll backup. Open it with Restore, which asks for its passphrase.',
            );
        default:
            throw new RefusalError(REFUSAL_MESSAGES[format] ?? UNKNOWN_FORMAT_MESSAGE);
    }
}
