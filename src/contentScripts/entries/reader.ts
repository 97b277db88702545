// Reader hides the page's body and shows the article beside it, so that images load in the tab's own data store.
// Its style sheets are constructed ones, which no Content-Security-Policy blocks.
import type { ReaderColors } from '../../types/pageTools';
import { chooseFigureBackground } from '../figureBackground';
import { extractArticle } from '../readerArticle';
import { formatArticleStyles, formatDocumentStyles } from '../readerStyles';

interface ReaderSession {
    documentSheet: CSSStyleSheet;
    articleSheet: CSSStyleSheet;
    host: Element;
    viewport: HTMLMetaElement;
    listeners: AbortController;
    originalScrollY: number;
}

/** The layout that phones give a page without a viewport element. */
const DESKTOP_VIEWPORT = 'width=980';

/** Each call evaluates this bundle again, so the session is a global. */
const sessionScope = globalThis as { atollReaderSession?: ReaderSession };

/** Scrolls to the target of a footnote link, which the browser does not look for inside a shadow root. */
function followFragmentLink(event: Event, root: ShadowRoot): void {
    const link = (event.target as Element).closest('a');
    if (link?.hash && link.href.split('#')[0] === location.href.split('#')[0]) {
        event.preventDefault();
        root.getElementById(decodeURIComponent(link.hash.slice(1)))?.scrollIntoView();
    }
}

/** An engine keeps the last viewport that was set, even after its element is removed, so this sets the page's first. */
function removeViewport(viewport: HTMLMetaElement): void {
    const viewports = [...document.querySelectorAll<HTMLMetaElement>('meta[name=viewport i]')];
    viewport.content = viewports.filter(element => element !== viewport).at(-1)?.content ?? DESKTOP_VIEWPORT;
    viewport.remove();
}

function startSession(article: HTMLElement): ReaderSession {
    const host = document.createElement('atoll-reader');
    // The last viewport element wins, so a desktop page also reflows to the screen.
    const viewport = Object.assign(document.createElement('meta'), {
        name: 'viewport',
        content: 'width=device-width, initial-scale=1',
    });
    const session: ReaderSession = {
        documentSheet: new CSSStyleSheet(),
        articleSheet: new CSSStyleSheet(),
        host,
        viewport,
        listeners: new AbortController(),
        originalScrollY: scrollY,
    };
    const root = host.attachShadow({ mode: 'open' });
    root.adoptedStyleSheets = [session.articleSheet];
    root.append(article);
    root.addEventListener('click', event => followFragmentLink(event, root));
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, session.documentSheet];
    document.head.append(viewport);
    document.documentElement.append(host);

    const options = { capture: true, signal: session.listeners.signal };
    // The back/forward cache would otherwise restore the document with Reader open.
    addEventListener('pagehide', closeReader, options);
    // A page with infinite scrolling would otherwise advance to its next article.
    addEventListener('scroll', event => event.stopImmediatePropagation(), options);
    return session;
}

export function setReaderColors(colors: ReaderColors): void {
    sessionScope.atollReaderSession?.documentSheet.replaceSync(formatDocumentStyles(colors));
    sessionScope.atollReaderSession?.articleSheet.replaceSync(formatArticleStyles(colors));
}

/** Returns false, and leaves the page as it is, if the document has no article. */
export function openReader(colors: ReaderColors): boolean {
    closeReader();
    const article = extractArticle();
    if (article) {
        article.style.setProperty('--figure-background', chooseFigureBackground());
        sessionScope.atollReaderSession = startSession(article);
        setReaderColors(colors);
        scrollTo({ top: 0, behavior: 'instant' });
    }
    return article !== null;
}

export function closeReader(): void {
    const session = sessionScope.atollReaderSession;
    if (session) {
        delete sessionScope.atollReaderSession;
        session.listeners.abort();
        session.host.remove();
        removeViewport(session.viewport);
        document.adoptedStyleSheets = document.adoptedStyleSheets.filter(sheet => sheet !== session.documentSheet);
        scrollTo({ top: session.originalScrollY, behavior: 'instant' });
    }
}
