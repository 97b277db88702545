import type { Fold } from '../../src/types/device';
import type { LayoutInput } from '../../src/types/layout';
import { computeWindowLayout } from '../../src/utils/windowLayout';

function createRect(x: number, y: number, width: number, height: number) {
    return { x, y, width, height };
}

function createPane(x: number, y: number, width: number, height: number) {
    return { frame: createRect(x, y, width, height) };
}

function createInput(width: number, height: number, fields: Partial<LayoutInput> = {}): LayoutInput {
    const insets = { top: 24, right: 0, bottom: 20, left: 0 };
    const flags = { hasSplitView: false, isSidebarOpen: false, isSidebarCollapsed: false };
    return { size: { width, height }, insets, fold: null, ...flags, ...fields };
}

const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const BOOK: Fold = { posture: 'book', orientation: 'vertical', bounds: createRect(420, 0, 0, 700) };
const DUAL_DISPLAY: Fold = { posture: 'flat', orientation: 'vertical', bounds: createRect(540, 0, 34, 720) };
const TABLETOP: Fold = { posture: 'book', orientation: 'horizontal', bounds: createRect(0, 420, 700, 0) };

it.each([
    {
        name: 'a small phone',
        input: createInput(320, 568),
        expected: { sidebar: createPane(0, 0, 276, 568), content: createPane(0, 24, 320, 544) },
    },
    {
        name: 'a window just under the docking width',
        input: createInput(699, 1000),
        expected: { sidebarMode: 'drawer', isSidebarShown: false, controlsPosition: 'twoRowBar', showsColumns: false },
    },
    {
        name: 'a window at the docking width',
        input: createInput(700, 1000),
        expected: { sidebarMode: 'docked', isSidebarShown: true, controlsPosition: 'twoRowBar', showsColumns: true },
    },
    {
        name: 'a small phone in landscape',
        input: createInput(667, 375),
        expected: { sidebarMode: 'drawer', controlsPosition: 'oneRowBar', showsColumns: true },
    },
    {
        name: 'a notched phone in landscape',
        input: createInput(844, 390, { insets: LANDSCAPE_INSETS }),
        expected: {
            sidebar: { ...createPane(0, 0, 347, 390), insets: { left: 47, right: 0 } },
            content: createPane(347, 0, 450, 390),
            overlay: createPane(47, 0, 750, 390),
            controlsPosition: 'oneRowBar',
        },
    },
    {
        name: 'a tablet',
        input: createInput(1024, 768),
        expected: {
            sidebar: createPane(0, 24, 300, 744),
            content: createPane(300, 24, 724, 744),
            controlsPosition: 'oneRowBar',
        },
    },
    {
        name: 'a tablet with the sidebar collapsed',
        input: createInput(1024, 768, { isSidebarCollapsed: true }),
        expected: { isSidebarShown: false, content: createPane(0, 24, 1024, 744) },
    },
    {
        name: 'book posture with one page',
        input: createInput(840, 700, { fold: BOOK, isSidebarCollapsed: true }),
        expected: {
            isSidebarShown: true,
            canCloseSidebar: false,
            sidebar: createPane(0, 24, 420, 676),
            content: createPane(420, 24, 420, 676),
            controlsPosition: 'twoRowBar',
        },
    },
    {
        name: 'book posture with Split View',
        input: createInput(840, 700, { fold: BOOK, hasSplitView: true }),
        expected: {
            isSidebarShown: false,
            content: createPane(0, 24, 840, 676),
            overlay: createPane(420, 24, 420, 676),
            hinge: { start: 420, end: 420 },
            showsColumns: true,
        },
    },
    {
        name: 'a dual display with one page',
        input: createInput(1114, 720, { fold: DUAL_DISPLAY }),
        expected: {
            sidebar: createPane(0, 24, 540, 696),
            content: createPane(574, 24, 540, 696),
            overlay: createPane(574, 24, 540, 696),
            controlsPosition: 'sidebar',
        },
    },
    {
        name: 'a dual display with Split View and side insets',
        input: createInput(1114, 720, { fold: DUAL_DISPLAY, hasSplitView: true, insets: LANDSCAPE_INSETS }),
        expected: { content: createPane(47, 0, 1020, 720), hinge: { start: 493, end: 527 } },
    },
    {
        name: 'a dual display with Split View and the sidebar open',
        input: createInput(1114, 720, { fold: DUAL_DISPLAY, hasSplitView: true, isSidebarOpen: true }),
        expected: { canCloseSidebar: true, content: createPane(574, 24, 540, 696), hinge: null, showsColumns: false },
    },
    {
        name: 'a horizontal fold',
        input: createInput(700, 840, { fold: TABLETOP }),
        expected: {
            content: { ...createPane(0, 24, 700, 396), insets: { bottom: 0 } },
            overlay: createPane(0, 24, 700, 396),
            sidebar: { ...createPane(0, 420, 700, 420), insets: { top: 0, bottom: 20 } },
            controlsPosition: 'oneRowBar',
        },
    },
    {
        name: 'a window that overlaps the hinge by a few dp',
        input: createInput(640, 720, { fold: DUAL_DISPLAY }),
        expected: { sidebarMode: 'drawer', content: createPane(0, 24, 540, 696), overlay: createPane(0, 24, 540, 696) },
    },
    {
        name: 'a fold that lies outside the window',
        input: createInput(390, 844, { fold: DUAL_DISPLAY }),
        expected: { sidebarMode: 'drawer', content: createPane(0, 24, 390, 820) },
    },
])('lays out $name', ({ input, expected }) => {
    expect(computeWindowLayout(input)).toMatchObject(expected);
});
