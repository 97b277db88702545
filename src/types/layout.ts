import type { Fold, Rect } from './device';

export type Size = Pick<Rect, 'width' | 'height'>;

export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** A horizontal range. */
export interface Span {
    start: number;
    end: number;
}

/** A part of the window. `insets` are the parts of the window's safe-area insets that fall inside `frame`. */
export interface Pane {
    frame: Rect;
    insets: Insets;
}

export interface LayoutInput {
    size: Size;
    insets: Insets;
    fold: Fold | null;
    hasSplitView: boolean;
    isSidebarOpen: boolean;
    /** Replaces `isSidebarOpen` for a docked sidebar. */
    isSidebarCollapsed: boolean;
}

export interface WindowLayout {
    /** A `drawer` covers the page, a `docked` sidebar narrows it, and a `side` one fills one side of a fold. */
    sidebarMode: 'drawer' | 'docked' | 'side';
    isSidebarShown: boolean;
    /** False where no page could use the sidebar's side of a fold. */
    canCloseSidebar: boolean;
    sidebar: Pane;
    /** Holds the pages and the bars beneath them. */
    content: Pane;
    /** Holds sheets, dialogs and full screens. */
    overlay: Pane;
    /** The hinge in dp from the left edge of `content`, or null unless `content` spans it. */
    hinge: Span | null;
    controlsPosition: 'twoRowBar' | 'oneRowBar' | 'sidebar';
    /** Whether Split View shows its pages side by side, or one at a time. */
    showsColumns: boolean;
}
