import type { LoginAccount } from '../../types/logins';
import { formatCount } from '../formatCount';
import { formatOrigin } from '../url/formatOrigin';
import type { ParsedLoginCsv } from './loginCsv';

export function formatUsername(username: string): string {
    return username || 'No username';
}

export function describeAccount({ origin, username }: LoginAccount): string {
    return `${formatUsername(username)} on ${formatOrigin(origin)}`;
}

/** Describes the notes and one-time-code secrets that an import omits, or returns an empty string. */
export function describeOmissions({ noteCount, oneTimeCodeCount }: Omit<ParsedLoginCsv, 'logins'>): string {
    const omissions = [
        noteCount > 0 && formatCount(noteCount, 'note'),
        oneTimeCodeCount > 0 && formatCount(oneTimeCodeCount, 'one-time-code secret'),
    ].filter(Boolean);
    return omissions.length > 0 ? `Not imported: ${omissions.join(' and ')}. Keep a copy in your other app.` : '';
}
