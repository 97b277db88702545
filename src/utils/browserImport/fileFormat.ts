import { BACKUP_SIGNATURE } from '../backup/backupHeader';
import { readTextPrefix, type ByteSource } from '../files/byteSource';
import { hasPasswordHeader } from '../logins/loginCsvTable';

const PREFIX_BYTE_COUNT = 4096;

/** The first match decides. A quotation mark inside a JSON string is escaped, so `"name":` matches only a key. */
const SIGNATURES = [
    ['empty', /^\s*$/],
    ['zip', /^PK[^ -~]/],
    ['gzip', /^[^ -~]\uFFFD[\b]/],
    ['utf16', /^\uFFFD\uFFFD(.\0|\0.)|^(.\0){3}|^(\0.){3}/],
    ['atollBackup', new RegExp(`^${BACKUP_SIGNATURE}`)],
    ['pgp', /^\s*-----BEGIN PGP MESSAGE/],
    ['bookmarkHtml', /^\s*(<[^]*)?<!DOCTYPE\s+NETSCAPE-Bookmark-file/i],
    ['otherHtml', /^\s*</],
    ['paymentCards', /^\s*\{[^]*"payment_cards"\s*:/],
    ['historyJson', /^\s*\{[^]*("Browser History"\s*:|"data_type"\s*:\s*"history"|"history"\s*:[^]*"time_usec"\s*:)/],
    // A decrypted export of Proton Pass can still say `"encrypted": true`.
    ['protonPassJson', /^\s*\{[^]*"vaults"\s*:\s*\{/],
    ['encryptedJson', /^\s*\{[^]*"encrypted"\s*:\s*true/],
    ['bitwardenJson', /^\s*\{(\s*"(encrypted|folders|collections)"\s*:|\s*"items"\s*:[^]*"(login|favorite)"\s*:)/],
    ['otherJson', /^\s*(\{\s*["}]|\[\s*[{\]])/],
    ['binary', /^[^\r\n]*\0|^\uFFFDPNG|^%PDF/],
] as const;

export type FileFormat = (typeof SIGNATURES)[number][0] | 'passwordCsv' | 'otherText';

/** Safari and Google Takeout translate their file names, so only the first bytes decide. */
export async function detectFileFormat(source: ByteSource): Promise<FileFormat> {
    const prefix = await readTextPrefix(source, PREFIX_BYTE_COUNT);
    const format = SIGNATURES.find(([, signature]) => signature.test(prefix))?.[0];
    return format ?? (hasPasswordHeader(prefix) ? 'passwordCsv' : 'otherText');
}
