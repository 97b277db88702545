import type { DevicePermissionKind } from './pageRequests';
import type { ContentMode } from './webEngine';

export type PermissionKind = DevicePermissionKind | 'notifications' | 'popups' | 'blocking';

export type PermissionValue = 'ask' | 'allow' | 'deny';

/** An answer that applies to one page, and is not stored. */
export type OneTimeAnswer = 'allow' | 'deny';

/** The values of one origin. A missing permission is `ask`. */
export interface SiteChoices extends Partial<Record<PermissionKind, PermissionValue>> {
    /** Applies to the origin's whole site, because a mobile site often has a host of its own. */
    contentMode?: ContentMode;
    /** The fingerprint of the untrusted certificate that the user accepted. */
    certificate?: string;
}

/** One of the `SiteChoices` of an origin. `ask` is the default, and has no row. */
export interface SitePermission {
    spaceId: string;
    origin: string;
    kind: keyof SiteChoices;
    value: string;
}

/** The choices of one Space, or of Private Browsing. */
export type ChoicesByOrigin = ReadonlyMap<string, SiteChoices>;

export interface PermissionQuery {
    kinds: readonly PermissionKind[];
    /** The origin of the requesting frame. */
    origin: string;
    /** The origin of the main frame. */
    topOrigin: string;
    hasUserGesture?: boolean;
}
