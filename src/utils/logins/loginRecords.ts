import { MAX_NOTE_LENGTH, MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type { FileLogin, LoginRecord, PartialReason, RowOmissions, SkipReason } from '../../types/loginImport';
import { createYielder } from '../timeSlicing';
import { parseLoginOrigin } from './loginOrigin';
import { parseTotpSecret } from './totp';

export interface ValidatedRecords extends RowOmissions {
    /** One for each origin of each usable record. */
    logins: FileLogin[];
}

/** Decoding as UTF-8 puts this character in place of bytes from another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

function findSkipReason({ isMalformed, username, password }: LoginRecord, origins: string[]): SkipReason | null {
    if (isMalformed) {
        return 'malformed';
    }
    if (origins.length === 0) {
        return password ? 'noWebAddress' : 'notLogin';
    }
    if (!password) {
        return 'noPassword';
    }
    if (username.trim().length > MAX_USERNAME_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
        return 'tooLong';
    }
    return `${username}${password}`.includes(REPLACEMENT_CHARACTER) ? 'invalidEncoding' : null;
}

/** Returns the note and the TOTP secret of `record`, each empty if it is unusable, and what that leaves behind. */
function readOptionalFields(record: LoginRecord): { note: string; totpUri: string; reasons: PartialReason[] } {
    const note = record.note.replace(/\r{1,2}\n?/g, '\n').trim();
    const isNoteValid = note.length <= MAX_NOTE_LENGTH && !note.includes(REPLACEMENT_CHARACTER);
    const totpUri = record.totp.trim() && parseTotpSecret(record.totp);
    const reasons: (PartialReason | false)[] = [
        record.hasCustomFields && 'customFields',
        totpUri === null && 'unsupportedCode',
        !isNoteValid && 'invalidNote',
        ...(record.omissions ?? []),
    ];
    return {
        note: isNoteValid ? note : '',
        totpUri: totpUri ?? '',
        reasons: reasons.filter(reason => reason !== false),
    };
}

function addRecord(result: ValidatedRecords, record: LoginRecord): void {
    const { rowNumber, password } = record;
    const label = { rowNumber, title: record.title.trim() };
    const origins = [...new Set(record.addresses.flatMap(address => parseLoginOrigin(address) ?? []))];
    const skipReason = record.skipReason ?? findSkipReason(record, origins);
    const { note, totpUri, reasons } = readOptionalFields(record);
    if (skipReason) {
        const hasSecret =
            Boolean(record.skipReason || record.isMalformed || password || note || totpUri) || reasons.length > 0;
        result.skippedRows.push({ ...label, reasons: [skipReason], hasSecret });
        return;
    }
    const username = record.username.trim();
    origins.forEach(origin => result.logins.push({ origin, username, password, note, totpUri, ...label }));
    if (reasons.length > 0) {
        result.partialRows.push({ ...label, reasons, hasSecret: true });
    }
}

/** Turns the records of an export into logins, and reports whatever a login cannot hold. */
export async function validateLoginRecords(records: readonly LoginRecord[]): Promise<ValidatedRecords> {
    const result: ValidatedRecords = { logins: [], skippedRows: [], partialRows: [] };
    const yieldIfDue = createYielder();
    for (const record of records) {
        await yieldIfDue();
        addRecord(result, record);
    }
    return result;
}
