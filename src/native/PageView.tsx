import type { ReactElement, SyntheticEvent } from 'react';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from '../types/webEngine';
import { emitLoadProgress } from './engineEvents';

/** The library opens any URL outside this list in another app, without asking. */
const ORIGIN_WHITELIST = ['*'];

/** Without an `onError` that prevents the default, the library logs the URL and covers the page with its error view. */
function suppressErrorView(event: Pick<SyntheticEvent, 'preventDefault'>): void {
    event.preventDefault();
}

/**
 * The library's web view, which the native engine binds to the data store of `pageId` and loads.
 *
 * Never pass `source`, `profile`, `incognito`, `sharedCookiesEnabled`, `basicAuthCredential`, `onOpenWindow`,
 * `onMessage` or an `injected*` prop: each bypasses the engine or shares data between Spaces. Never use the library's
 * ref either, whose `reload` shows a loading overlay.
 */
export function PageView({ pageId, hasEditedFields }: PageViewProps): ReactElement {
    return (
        <WebView<{ pageId: string }>
            // The data store is fixed at mount, so another page needs another view.
            key={pageId}
            pageId={pageId}
            originWhitelist={ORIGIN_WHITELIST}
            onLoadProgress={({ nativeEvent }) => emitLoadProgress(pageId, nativeEvent.progress)}
            onError={suppressErrorView}
            webviewDebuggingEnabled={__DEV__}
            // The remaining props apply to iOS. WebKit reports a link long-press only with allowsLinkPreview.
            allowsLinkPreview
            autoManageStatusBarEnabled={false}
            decelerationRate="normal"
            pullToRefreshEnabled={!hasEditedFields}
        />
    );
}
