import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileDown from 'lucide-react-native/icons/file-down';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useIsArticle } from '../../hooks/browser/useIsArticle';
import { useReaderColors } from '../../hooks/browser/useReader';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { copyUrl, shareCurrentPage } from '../../store/browsing/shareUrl';
import { selectIsInlineFile } from '../../store/downloads/downloadSelectors';
import { saveShownFile } from '../../store/downloads/pageFileThunks';
import { openAppLink } from '../../store/links/externalAppThunks';
import { exportPdf } from '../../store/pageTools/exportPdf';
import { printPage } from '../../store/pageTools/printPage';
import { closeReader, openReader, selectIsReaderOpen } from '../../store/pageTools/readerThunks';
import { openToolPanel } from '../../store/pageTools/toolPanelThunks';
import type { Page } from '../../types/pages';
import { getHttpOrigin } from '../../utils/url/url';
import { ActionGrid, type GridAction } from './ActionGrid';
import { useContentModeAction } from './useContentModeAction';

interface PageToolGridProps {
    page: Page;
}

type SystemSheet = 'share' | 'export' | 'print' | 'save';

/** The page menu's tools. Those that need a document are disabled on an error page. */
export function PageToolGrid({ page }: PageToolGridProps): ReactNode {
    const navigation = useAppNavigation();
    const closeAndDispatch = useSheetDispatch();
    const isArticle = useIsArticle(page);
    const isReaderOpen = useAppSelector(state => selectIsReaderOpen(state, page.id));
    const isInlineFile = useAppSelector(state => selectIsInlineFile(state, page.id));
    const readerColors = useReaderColors();
    const { pendingSheet, presentSystemSheet } = useSystemSheet<SystemSheet>();
    const { id: pageId, spaceId, isPrivate, failure } = page;
    const url = failure?.url ?? page.url;
    const origin = getHttpOrigin(url);
    const isDisabled = failure !== null;
    const contentModeAction = useContentModeAction(page, origin);

    const actions: GridAction[] = [
        { title: 'Find', icon: Search, isDisabled, onPress: () => closeAndDispatch(openToolPanel('find', pageId)) },
        {
            title: 'Zoom',
            icon: ALargeSmall,
            isDisabled,
            onPress: () => closeAndDispatch(openToolPanel('zoom', pageId)),
        },
        { title: 'Translate', icon: Languages, isDisabled, onPress: () => navigation.replace('Translate', { pageId }) },
        {
            title: 'Site Settings',
            icon: SlidersHorizontal,
            isDisabled: origin === null,
            onPress: () => origin && navigation.replace('SiteSettings', { spaceId, isPrivate, origin }),
        },
        {
            title: 'Share',
            icon: Share,
            isPending: pendingSheet === 'share',
            onPress: () => presentSystemSheet('share', shareCurrentPage()),
        },
        { title: 'Copy Link', icon: Link, onPress: () => closeAndDispatch(copyUrl(url)) },
        {
            title: 'Export PDF',
            icon: FileDown,
            isDisabled,
            isPending: pendingSheet === 'export',
            onPress: () => presentSystemSheet('export', exportPdf(page)),
        },
        { title: 'Open in App', icon: ExternalLink, onPress: () => closeAndDispatch(openAppLink(url)) },
        contentModeAction,
        {
            title: 'Print',
            icon: Printer,
            isDisabled,
            isPending: pendingSheet === 'print',
            onPress: () => presentSystemSheet('print', printPage(page)),
        },
    ];
    if (isInlineFile && !isDisabled) {
        actions.push({
            title: 'Save File',
            icon: Save,
            isPending: pendingSheet === 'save',
            onPress: () => presentSystemSheet('save', saveShownFile(pageId, url)),
        });
    }
    const readerAction: GridAction = {
        title: isReaderOpen ? 'Hide Reader' : 'Reader',
        icon: BookOpenText,
        onPress: () => closeAndDispatch(isReaderOpen ? closeReader(pageId) : openReader(pageId, readerColors)),
    };
    // Reader is last, so that no other tool moves when the page turns out to be an article.
    return <ActionGrid actions={isArticle || isReaderOpen ? [...actions, readerAction] : actions} />;
}
