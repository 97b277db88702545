import { screen, within } from '@testing-library/react-native';
import { NoticeBar } from '../../src/components/NoticeBar';
import { noticeShown } from '../../src/store/notice/noticeSlice';
import { enterText, pressControl, renderApp, runAndSettle, typeInAddressBar } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function typeInNewTabSearch(text: string) {
    await pressControl('Search tabs, history or the web');
    await enterText('Search or enter address', text);
}

it.each([
    { name: 'New Tab Search', typeText: typeInNewTabSearch },
    { name: 'the address bar', typeText: typeInAddressBar },
])('keeps the search row of $name out of the area that a notice covers', async ({ typeText }) => {
    const app = await startTestApp();
    await renderApp(app);
    await typeText('coral');

    await runAndSettle(() => app.dispatch(noticeShown({ message: 'Exporting', isInProgress: true })));

    const noticeBar = screen.UNSAFE_getAllByType(NoticeBar).find(bar => within(bar).queryByText('Exporting'));
    expect(within(noticeBar.parent).queryByText('Search with DuckDuckGo')).not.toBeOnTheScreen();
    expect(screen.getByText('Search with DuckDuckGo')).toBeOnTheScreen();
});
