import { setTimeout as waitForDuration } from 'node:timers/promises';
import { fireEvent, screen } from '@testing-library/react-native';
import { SidebarRow } from '../../src/components/sidebar/SidebarRow';
import { ROW_HEIGHT } from '../../src/constants/sidebar';
import { loadProgressed } from '../../src/store/pages/pagesSlice';
import { openRow } from '../../src/store/sidebar/rowThunks';
import { browseInTab, startAppWithOutline } from '../fixtures/sidebar';
import { renderApp, runAndSettle, TABLET_WINDOW } from './renderApp';

const LIST_LAYOUT = { x: 0, y: 0, width: 300, height: 600 };

/** Longer than the 50 ms that a virtualized list waits between two batches of rows. */
const BATCH_POLL_INTERVAL_MS = 120;

function listRowProps(): object[] {
    return screen.UNSAFE_getAllByType(SidebarRow).map(row => row.props);
}

/** A row that renders passes a new props object to its `SidebarRow`. */
async function countRenderedRows(action: () => unknown) {
    const previousProps = new Set(listRowProps());
    await runAndSettle(action);
    return listRowProps().filter(props => !previousProps.has(props)).length;
}

/** Reports the list's size, as the native view would, and polls until the list has stopped mounting rows. */
async function countMountedRows(tabCount: number) {
    await runAndSettle(() => {
        const list = screen.getByTestId('sidebarList');
        fireEvent(list, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
        fireEvent(list, 'contentSizeChange', LIST_LAYOUT.width, tabCount * ROW_HEIGHT);
    });
    let rowCount = 0;
    while (rowCount !== listRowProps().length) {
        rowCount = listRowProps().length;
        await runAndSettle(() => waitForDuration(BATCH_POLL_INTERVAL_MS));
    }
    return rowCount;
}

/** Renders the app with a docked sidebar of `tabCount` tabs, and counts the rows that mount and render. */
export async function measureSidebarRendering(tabCount: number) {
    const { app } = await startAppWithOutline({ today: Array.from({ length: tabCount }, (_, index) => `tab${index}`) });
    const pageId = await browseInTab(app, 'tab0');
    await renderApp(app, TABLET_WINDOW);
    return {
        mountedRowCount: await countMountedRows(tabCount),
        progressRenderCount: await countRenderedRows(() => app.dispatch(loadProgressed({ pageId, progress: 0.5 }))),
        selectionRenderCount: await countRenderedRows(() => app.dispatch(openRow('tab5'))),
    };
}
