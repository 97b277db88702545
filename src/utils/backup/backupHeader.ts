// docs/development/backup-format.md describes the layout.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { AUTH_TAG_BYTE_COUNT, KEY_BYTE_COUNT, NONCE_BYTE_COUNT } from '../../constants/cryptography';
import type { CipherParameters, Cryptography, ScryptParameters } from '../../types/cryptography';
import type { PickedFile } from '../../types/sharing';
import { concatBytes } from '../concatBytes';
import { BackupFileError } from './backupErrors';

const BACKUP_FORMAT_VERSION = 1;

export const BACKUP_SIGNATURE = 'ATOLLBAK';

const MAGIC = utf8fromStringLoose(BACKUP_SIGNATURE);
const SALT_BYTE_COUNT = 16;

const VERSION_OFFSET = MAGIC.length;
const SCRYPT_OFFSET = VERSION_OFFSET + 1;
const SALT_OFFSET = SCRYPT_OFFSET + 3;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;
const CHECKSUM_OFFSET = KEY_CHECK_OFFSET + AUTH_TAG_BYTE_COUNT;
export const HEADER_BYTE_COUNT = CHECKSUM_OFFSET + AUTH_TAG_BYTE_COUNT;

/** scrypt's log2(N), r and p. They take as long as [17, 8, 1], in 64 MiB instead of 128. */
const SCRYPT_VALUES = [16, 8, 2];
const MAX_SCRYPT_VALUES = [17, 8, 4];

export type BackupKey = Omit<CipherParameters, 'nonce'>;

/** Each file has its own salt, and so its own key: the index is a unique nonce. Index 0 is the key check's. */
export function getChunkParameters(backupKey: BackupKey, chunkIndex: number): CipherParameters {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    new DataView(nonce.buffer).setUint32(NONCE_BYTE_COUNT - 4, chunkIndex);
    return { ...backupKey, nonce };
}

function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
    return prefix.every((byte, index) => byte === bytes[index]);
}

function computeTag(cryptography: Cryptography, backupKey: BackupKey): Promise<Uint8Array> {
    return cryptography.encryptBytes(new Uint8Array(), getChunkParameters(backupKey, 0));
}

/** Its key is public, so it proves nothing. Without it, a damaged salt would look like a wrong passphrase. */
function computeChecksum(cryptography: Cryptography, bytes: Uint8Array): Promise<Uint8Array> {
    return computeTag(cryptography, { key: new Uint8Array(KEY_BYTE_COUNT), associatedData: bytes });
}

async function deriveBackupKey(cryptography: Cryptography, header: Uint8Array, passphrase: string): Promise<BackupKey> {
    const [costExponent, blockSize, parallelization] = header.subarray(SCRYPT_OFFSET);
    const salt = header.slice(SALT_OFFSET, KEY_CHECK_OFFSET);
    const parameters: ScryptParameters = { salt, cost: 2 ** costExponent, blockSize, parallelization };
    // Keyboards differ in how they compose an accented letter.
    const key = await cryptography.deriveKey(utf8fromStringLoose(passphrase.normalize('NFC')), parameters);
    return { key, associatedData: header.slice(0, KEY_CHECK_OFFSET) };
}

export async function createHeader(
    cryptography: Cryptography,
    passphrase: string,
): Promise<{ header: Uint8Array; backupKey: BackupKey }> {
    const salt = await cryptography.generateRandomBytes(SALT_BYTE_COUNT);
    const parameters = concatBytes([MAGIC, Uint8Array.of(BACKUP_FORMAT_VERSION, ...SCRYPT_VALUES), salt]);
    const backupKey = await deriveBackupKey(cryptography, parameters, passphrase);
    const fields = concatBytes([parameters, await computeTag(cryptography, backupKey)]);
    return { header: concatBytes([fields, await computeChecksum(cryptography, fields)]), backupKey };
}

/** Makes every check that needs no passphrase. */
export async function readHeader(cryptography: Cryptography, file: PickedFile): Promise<Uint8Array> {
    const header = await file.readBytes(0, HEADER_BYTE_COUNT);
    if (!hasPrefix(MAGIC, header.subarray(0, MAGIC.length))) {
        throw new BackupFileError('notBackup');
    }
    if (header[VERSION_OFFSET] > BACKUP_FORMAT_VERSION) {
        throw new BackupFileError('newerFormat');
    }
    if (header.length < HEADER_BYTE_COUNT) {
        throw new BackupFileError('truncated');
    }
    const checksum = await computeChecksum(cryptography, header.slice(0, CHECKSUM_OFFSET));
    const scryptValues = header.subarray(SCRYPT_OFFSET, SALT_OFFSET);
    const isInRange = scryptValues.every((value, index) => value >= 1 && value <= MAX_SCRYPT_VALUES[index]);
    if (!isInRange || !hasPrefix(header.subarray(CHECKSUM_OFFSET), checksum)) {
        throw new BackupFileError('altered');
    }
    return header;
}

/** `header` is a result of `readHeader`. */
export async function unlockHeader(
    cryptography: Cryptography,
    header: Uint8Array,
    passphrase: string,
): Promise<BackupKey> {
    const backupKey = await deriveBackupKey(cryptography, header, passphrase);
    if (!hasPrefix(header.subarray(KEY_CHECK_OFFSET), await computeTag(cryptography, backupKey))) {
        throw new BackupFileError('wrongPassphrase');
    }
    return backupKey;
}
