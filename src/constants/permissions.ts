import type { DevicePermissionKind } from '../types/pageRequests';
import type { PermissionKind, SiteChoices } from '../types/permissions';

export const DEVICE_PERMISSION_KINDS: readonly DevicePermissionKind[] = ['camera', 'mic', 'location', 'protectedMedia'];

/** In display order. */
export const PERMISSION_KINDS: readonly PermissionKind[] = [
    ...DEVICE_PERMISSION_KINDS,
    'notifications',
    'popups',
    'blocking',
];

export const SITE_CHOICE_KINDS: readonly (keyof SiteChoices)[] = [...PERMISSION_KINDS, 'contentMode', 'certificate'];

/** The serialization of an origin without a host, such as a sandboxed frame's. */
export const OPAQUE_ORIGIN = 'null';

/** A prompt ignores taps for this long after it appears. */
export const TAP_GUARD_DURATION_MS = 500;

/** After a site withdraws this many displayed prompts of one kind, its tab shows no more of them. */
export const MAX_PROMPT_WITHDRAWAL_COUNT = 3;

/** An origin with pop-ups allowed opens this many without a tap in each window. The rest are blocked. */
export const MAX_AUTOMATIC_POPUP_COUNT = 5;
export const AUTOMATIC_POPUP_WINDOW_MS = 30_000;

/** A page keeps its first blocked pop-ups, up to this many. */
export const MAX_BLOCKED_POPUP_COUNT = 3;

/** iOS holds eight pending windows for all pages together, and a window that the user taps open needs one. */
export const MAX_TOTAL_BLOCKED_POPUP_COUNT = 6;
