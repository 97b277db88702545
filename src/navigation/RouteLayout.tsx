import type { ReactNode } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { RenderErrorBoundary } from '../components/RenderErrorBoundary';
import { AccentProvider } from '../context/AccentProvider';
import { useAppSelector } from '../hooks/storeHooks';
import { useBrowserReset } from '../hooks/useBrowserReset';
import { selectCurrentColor, selectSpaceTheme } from '../store/spaces/spaceSelectors';
import type { BrowsingScope } from '../types/pages';

interface RouteLayoutProps {
    routeParams: Partial<BrowsingScope> | undefined;
    children: ReactNode;
}

/** Surrounds every screen. A screen about one Space takes that Space's color, whichever Space the browser shows. */
export function RouteLayout({ routeParams, children }: RouteLayoutProps): ReactNode {
    const spaceId = routeParams?.isPrivate ? undefined : routeParams?.spaceId;
    const color = useAppSelector(state =>
        spaceId ? selectSpaceTheme(state, spaceId).sidebarColor : selectCurrentColor(state),
    );
    const resetBrowser = useBrowserReset();
    return (
        <AccentProvider color={color}>
            <RenderErrorBoundary onReturn={resetBrowser}>
                <OverlayHost>{children}</OverlayHost>
            </RenderErrorBoundary>
        </AccentProvider>
    );
}
