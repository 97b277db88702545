import type { PermissionKind } from '../types/permissions';

/** In display order. */
export const PERMISSION_KINDS: readonly PermissionKind[] = [
    'camera',
    'mic',
    'location',
    'notifications',
    'popups',
    'blocking',
];

/** The serialization of an origin without a host, such as a sandboxed frame's. */
export const OPAQUE_ORIGIN = 'null';

/** A prompt ignores taps for this long after it appears. */
export const TAP_GUARD_DURATION_MS = 500;

/** After a site withdraws this many displayed prompts of one kind, its tab shows no more of them. */
export const MAX_PROMPT_WITHDRAWAL_COUNT = 3;

/** An origin with pop-ups allowed opens this many without a tap in each window. The rest are blocked. */
export const MAX_AUTOMATIC_POPUP_COUNT = 5;
export const AUTOMATIC_POPUP_WINDOW_MS = 30_000;
