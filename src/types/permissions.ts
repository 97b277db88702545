import type { DevicePermissionKind } from './pageRequests';

export type PermissionKind = DevicePermissionKind | 'notifications' | 'popups' | 'blocking';

export type PermissionValue = 'ask' | 'allow' | 'deny';

/** An answer that applies to one page, and is not stored. */
export type OneTimeAnswer = 'allow' | 'deny';

/** `ask` is the default, and has no row. */
export interface SitePermission {
    spaceId: string;
    origin: string;
    kind: PermissionKind;
    value: Exclude<PermissionValue, 'ask'>;
}

/** The values of one origin. A missing kind is `ask`. */
export type SiteChoices = Partial<Record<PermissionKind, PermissionValue>>;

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
