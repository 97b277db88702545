import { TOTP, URI } from 'otpauth';
import { MAX_TOTP_URI_LENGTH } from '../../constants/loginLimits';
import type { EngineEventOf } from '../../types/engineEvents';
import type { OneTimeCode } from '../../types/logins';
import type { Page } from '../../types/pages';
import { getHttpOrigin } from '../url/url';

/** Captures the label, which is optional here but not in `URI.parse`, and the query. */
const TOTP_URI_PATTERN = /^(?:apple-)?otpauth:\/\/totp\/?([^?]*)\?(.+)$/i;

/** 80 bits, the shortest key in common use. Any shorter word would also be valid base32. */
const SETUP_KEY_PATTERN = /^[a-z2-7]{16,}=*$/i;

/** KeePassXC marks Steam Guard secrets with this parameter. Their codes are not decimal. */
const STEAM_PARAMETER = 'encoder=steam';

function removeKeySeparators(key: string): string {
    return key.replace(/[\s+-]|%20/g, '');
}

/** Rewrites a setup key, or a link as sites and password managers write it, into the form that `URI.parse` accepts. */
function toStrictUri(text: string): string | null {
    const match = TOTP_URI_PATTERN.exec(text);
    if (!match) {
        const key = removeKeySeparators(text);
        return SETUP_KEY_PATTERN.test(key) ? `otpauth://totp/${TOTP.defaults.label}?secret=${key}` : null;
    }
    const [, label, query] = match;
    const parameters = query
        .split('&')
        .filter(parameter => /[=]./.test(parameter))
        .map(parameter => (/^secret=/i.test(parameter) ? removeKeySeparators(parameter) : parameter));
    return parameters.includes(STEAM_PARAMETER)
        ? null
        : `otpauth://totp/${label || TOTP.defaults.label}?${parameters.join('&')}`;
}

/** Returns the normalized `otpauth:` URI of a setup key or link, or null if it is not a TOTP secret. */
export function parseTotpSecret(text: string): string | null {
    const uri = text.length <= MAX_TOTP_URI_LENGTH ? toStrictUri(text.trim()) : null;
    try {
        return uri && URI.parse(uri).toString();
    } catch {
        return null;
    }
}

/** True for a link whose secret can go to a login. Any other `otpauth:` link is treated as one for another app. */
export function isTappedTotpLink({ url, hasUserGesture }: EngineEventOf<'externalNavigation'>, page: Page): boolean {
    return hasUserGesture && !page.isPrivate && parseTotpSecret(url) !== null && getHttpOrigin(page.url) !== null;
}

/** True if two results of `parseTotpSecret` give the same codes, whatever their labels. */
export function isSameTotpSecret(firstUri: string, secondUri: string): boolean {
    const formatParameters = (totpUri: string): string => {
        const { secret, algorithm, digits, period } = URI.parse(totpUri) as TOTP;
        return [secret.base32, algorithm, digits, period].join();
    };
    return firstUri === secondUri || formatParameters(firstUri) === formatParameters(secondUri);
}

/** Returns the account that the site named in `totpUri`, or an empty string. */
export function getTotpAccountName(totpUri: string): string {
    const { label } = URI.parse(totpUri);
    return label === TOTP.defaults.label ? '' : label;
}

/** `totpUri` is a result of `parseTotpSecret`. */
export function generateOneTimeCode(totpUri: string, timestamp: number): OneTimeCode {
    const totp = URI.parse(totpUri) as TOTP;
    return {
        code: totp.generate({ timestamp }),
        expiresAt: timestamp + totp.remaining({ timestamp }),
        periodMs: totp.period * 1000,
    };
}
