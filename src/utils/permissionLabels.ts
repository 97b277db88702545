import { OPAQUE_ORIGIN, PERMISSION_KINDS } from '../constants/permissions';
import type { DevicePermissionKind } from '../types/pageRequests';
import type { PermissionKind, SiteChoices } from '../types/permissions';
import type { ContentMode } from '../types/webEngine';
import { formatOrigin } from './url/formatOrigin';

const NOUN_BY_KIND: Record<PermissionKind, string> = {
    camera: 'camera',
    mic: 'microphone',
    location: 'location',
    protectedMedia: 'protected content ID',
    notifications: 'notifications',
    popups: 'pop-ups',
    blocking: 'ads and trackers',
};

export const LABEL_BY_CONTENT_MODE: Record<ContentMode, string> = { mobile: 'Mobile site', desktop: 'Desktop site' };

/** Names the origin of a request at the start of a sentence. */
export function formatRequester(origin: string): string {
    return origin === OPAQUE_ORIGIN ? 'An unidentified page' : formatOrigin(origin);
}

/** For example, "camera and microphone". */
export function formatDeviceKinds(kinds: readonly DevicePermissionKind[]): string {
    return kinds.map(kind => NOUN_BY_KIND[kind]).join(' and ');
}

/** For example, "Allowed: camera, microphone" and "Denied: pop-ups" on two lines. */
export function summarizeChoices(choices: SiteChoices): string {
    const formatLine = (heading: string, lineValue: 'allow' | 'deny'): string[] => {
        const nouns = PERMISSION_KINDS.filter(kind => choices[kind] === lineValue).map(kind => NOUN_BY_KIND[kind]);
        return nouns.length === 0 ? [] : [`${heading}: ${nouns.join(', ')}`];
    };
    return [
        ...formatLine('Allowed', 'allow'),
        ...formatLine('Denied', 'deny'),
        ...(choices.contentMode ? [LABEL_BY_CONTENT_MODE[choices.contentMode]] : []),
        ...(choices.certificate ? ['Trusts an unverified certificate'] : []),
    ].join('\n');
}

/** Upper-case pairs, as a server's own settings show a fingerprint, eight to a line. */
export function formatFingerprint(fingerprint: string): string {
    const lines = fingerprint.toUpperCase().match(/.{1,16}/g) ?? [];
    return lines.map(line => line.replace(/..(?!$)/g, '$& ')).join('\n');
}
