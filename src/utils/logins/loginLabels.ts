import type { RowLabel } from '../../types/loginImport';
import type { LoginAccount } from '../../types/logins';
import { formatOrigin } from '../url/formatOrigin';

const MAX_SHOWN_TITLE_LENGTH = 80;

export function formatUsername(username: string): string {
    return username || 'No username';
}

export function describeAccount({ origin, username }: LoginAccount): string {
    return `${formatUsername(username)} on ${formatOrigin(origin)}`;
}

export function describeRow({ rowNumber, title }: RowLabel): string {
    return title ? `Row ${rowNumber}: ${title.slice(0, MAX_SHOWN_TITLE_LENGTH)}` : `Row ${rowNumber}`;
}

/** Splits a code into two halves, which are easier to read and retype. */
export function formatOneTimeCode(code: string): string {
    const middleIndex = Math.floor(code.length / 2);
    return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
