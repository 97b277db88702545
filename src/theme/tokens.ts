export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const RADIUS = { small: 6, medium: 10, large: 14, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Lists, forms and sheets stop growing at this width. */
export const MAX_CONTENT_WIDTH = 620;

export const MOTION_DURATION_MS = 200;

/** Text in headers, footers and the browser's bars scales up to this factor, so that content keeps most of the screen. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const TEXT_VARIANTS = {
    title: { fontSize: 22, fontWeight: '700', letterSpacing: -0.4 },
    heading: { fontSize: 17, fontWeight: '700' },
    body: { fontSize: 15, fontWeight: '400' },
    label: { fontSize: 15, fontWeight: '500' },
    button: { fontSize: 15, fontWeight: '600' },
    caption: { fontSize: 13, fontWeight: '400' },
    overline: { fontSize: 12, fontWeight: '600', letterSpacing: 0.7, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
