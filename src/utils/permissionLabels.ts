import { OPAQUE_ORIGIN } from '../constants/permissions';
import type { DevicePermissionKind } from '../types/pageRequests';
import type { PermissionKind, SiteChoices } from '../types/permissions';
import { listStoredChoices } from './permissions';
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
    const storedChoices = listStoredChoices(choices);
    const formatLine = (heading: string, lineValue: 'allow' | 'deny'): string[] => {
        const nouns = storedChoices.filter(({ value }) => value === lineValue).map(({ kind }) => NOUN_BY_KIND[kind]);
        return nouns.length === 0 ? [] : [`${heading}: ${nouns.join(', ')}`];
    };
    return [...formatLine('Allowed', 'allow'), ...formatLine('Denied', 'deny')].join('\n');
}
