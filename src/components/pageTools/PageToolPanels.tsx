import type { ReactNode } from 'react';
import { useReaderAppearance } from '../../hooks/browser/useReader';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { selectIsReaderOpen } from '../../store/pageTools/readerThunks';
import { selectCurrentTabId } from '../../store/tabs/tabSelectors';
import { FindBar } from './FindBar';
import { ReaderBar } from './ReaderBar';
import { TranslationBar } from './TranslationBar';
import { ZoomBar } from './ZoomBar';

/** The bars of the current page's tools, above the address bar. The find and zoom bars replace the others. */
export function PageToolPanels(): ReactNode {
    const tabId = useAppSelector(selectCurrentTabId);
    const pageId = useAppSelector(state => selectCurrentPage(state)?.id);
    const toolPanel = useAppSelector(state => state.pageToolPanel);
    const hasSystemFindBar = useAppSelector(state => state.launch.hasSystemFindBar);
    const isReaderOpen = useAppSelector(state => pageId !== undefined && selectIsReaderOpen(state, pageId));
    const translationRun = useAppSelector(state => (pageId ? state.translations[pageId] : undefined));
    useReaderAppearance(isReaderOpen ? pageId : undefined);

    if (!tabId || !pageId) {
        return null;
    }
    if (toolPanel?.kind === 'zoom') {
        return <ZoomBar tabId={tabId} />;
    }
    if (toolPanel?.kind === 'find' && !hasSystemFindBar) {
        return <FindBar pageId={pageId} query={toolPanel.query} findResult={toolPanel.findResult} />;
    }
    return (
        <>
            {translationRun && <TranslationBar run={translationRun} />}
            {isReaderOpen && <ReaderBar pageId={pageId} />}
        </>
    );
}
