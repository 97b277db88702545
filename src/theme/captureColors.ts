/** The same in every palette, so that no Space's color can pass for it. The pair has a contrast of 5.4:1. */
export const CAPTURE_COLORS = { background: '#CE2420', foreground: '#FFFFFF' };
