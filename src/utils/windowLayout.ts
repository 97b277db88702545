import type { Fold, Rect } from '../types/device';
import type { Insets, LayoutInput, Pane, Size, WindowLayout } from '../types/layout';

const MIN_DOCKING_WIDTH = 700;
const DOCKED_SIDEBAR_WIDTH = 300;
const MAX_DRAWER_WIDTH = 340;

/** The drawer leaves this much of the page uncovered, for a tap that closes it. */
const MIN_DRAWER_MARGIN = 44;

/** Five buttons and a legible address. */
const MIN_ONE_ROW_BAR_WIDTH = 440;

/** A window can overlap a fold by a few dp. A side that is smaller than this stays empty. */
const MIN_SIDE_LENGTH = 240;

/** Returns the distance from each edge of `frame` to the same edge of the window. */
function getFrameMargins({ x, y, width, height }: Rect, size: Size): Insets {
    return { top: y, right: size.width - x - width, bottom: size.height - y - height, left: x };
}

function createPane(frame: Rect, { size, insets }: LayoutInput): Pane {
    const margins = getFrameMargins(frame, size);
    const getInset = (edge: keyof Insets): number => Math.max(insets[edge] - margins[edge], 0);
    return {
        frame,
        insets: { top: getInset('top'), right: getInset('right'), bottom: getInset('bottom'), left: getInset('left') },
    };
}

/** Shrinks `area` to the safe area, except at the bottom, where bars and sheets extend under the home indicator. */
function createSafePane(area: Rect, input: LayoutInput): Pane {
    const { top, right, left } = createPane(area, input).insets;
    const frame = { x: area.x + left, y: area.y + top, width: area.width - left - right, height: area.height - top };
    return createPane(frame, input);
}

/** Returns the left and right, or top and bottom, sides of `fold` that are large enough to use. */
function findUsableSides(windowFrame: Rect, { orientation, bounds }: Fold): Rect[] {
    const [origin, length] = orientation === 'vertical' ? (['x', 'width'] as const) : (['y', 'height'] as const);
    const hingeEnd = bounds[origin] + bounds[length];
    const sides = [
        { ...windowFrame, [length]: Math.min(bounds[origin], windowFrame[length]) },
        { ...windowFrame, [origin]: hingeEnd, [length]: windowFrame[length] - hingeEnd },
    ];
    return sides.filter(side => side[length] >= MIN_SIDE_LENGTH);
}

/** A one-row bar has no toolbar to swipe, so it always comes with columns. */
function arrangeContent(area: Rect, content: Pane): Pick<WindowLayout, 'controlsPosition' | 'showsColumns'> {
    const isWide = area.width >= MIN_DOCKING_WIDTH;
    const hasOneRow = (isWide || area.width > area.height) && content.frame.width >= MIN_ONE_ROW_BAR_WIDTH;
    return { controlsPosition: hasOneRow ? 'oneRowBar' : 'twoRowBar', showsColumns: isWide || hasOneRow };
}

function computeUnfoldedLayout(area: Rect, input: LayoutInput): WindowLayout {
    const overlay = createSafePane(area, input);
    const { x: safeX, y: safeY, height: safeHeight } = overlay.frame;
    const leftInset = safeX - area.x;
    const isDocked = area.width >= MIN_DOCKING_WIDTH;
    const isSidebarShown = isDocked ? !input.isSidebarCollapsed : input.isSidebarOpen;
    // A docked sidebar starts below the status bar, whose text can be legible on one background only.
    const sidebarFrame = isDocked
        ? { x: area.x, y: safeY, width: leftInset + DOCKED_SIDEBAR_WIDTH, height: safeHeight }
        : { ...area, width: Math.min(leftInset + MAX_DRAWER_WIDTH, area.width - MIN_DRAWER_MARGIN) };
    const dockedWidth = isDocked && isSidebarShown ? sidebarFrame.width : 0;
    const content = createSafePane({ ...area, x: area.x + dockedWidth, width: area.width - dockedWidth }, input);
    return {
        ...arrangeContent(area, content),
        sidebarMode: isDocked ? 'docked' : 'drawer',
        isSidebarShown,
        canCloseSidebar: true,
        sidebar: createPane(sidebarFrame, input),
        content,
        overlay,
        hinge: null,
    };
}

function computeSideBySideLayout(left: Rect, right: Rect, fold: Fold, input: LayoutInput): WindowLayout {
    const showsColumns = input.hasSplitView && !input.isSidebarOpen;
    const overlay = createSafePane(right, input);
    const content = showsColumns ? createSafePane({ ...left, width: input.size.width }, input) : overlay;
    const isDualDisplay = fold.posture === 'flat' || fold.bounds.width > 0;
    return {
        sidebarMode: 'side',
        isSidebarShown: !showsColumns,
        canCloseSidebar: input.hasSplitView,
        sidebar: createPane({ ...left, y: overlay.frame.y, height: overlay.frame.height }, input),
        content,
        overlay,
        hinge: showsColumns ? { start: left.width - content.frame.x, end: right.x - content.frame.x } : null,
        controlsPosition: isDualDisplay ? 'sidebar' : 'twoRowBar',
        showsColumns,
    };
}

/** The keyboard covers the bottom side, so the pages and the address bar stay on the top one. */
function computeStackedLayout(top: Rect, bottom: Rect, input: LayoutInput): WindowLayout {
    const content = createSafePane(top, input);
    return {
        ...arrangeContent(top, content),
        sidebarMode: 'side',
        isSidebarShown: true,
        canCloseSidebar: false,
        sidebar: createPane(bottom, input),
        content,
        overlay: content,
        hinge: null,
    };
}

/** Maps the window's size, safe-area insets and posture to the frame of each part of the app. */
export function computeWindowLayout(input: LayoutInput): WindowLayout {
    const { fold, size } = input;
    const windowFrame = { x: 0, y: 0, width: size.width, height: size.height };
    const [firstSide = windowFrame, secondSide] = fold ? findUsableSides(windowFrame, fold) : [];
    if (!fold || !secondSide) {
        return computeUnfoldedLayout(firstSide, input);
    }
    return fold.orientation === 'vertical'
        ? computeSideBySideLayout(firstSide, secondSide, fold, input)
        : computeStackedLayout(firstSide, secondSide, input);
}
