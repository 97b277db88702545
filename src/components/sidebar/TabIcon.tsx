import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectTabCaptureStatus } from '../../store/prompts/captureSelectors';
import type { BrowserTab } from '../../types/pages';
import { isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { CaptureBadge } from '../capture/CaptureBadge';
import { SiteIcon } from '../SiteIcon';

interface TabIconProps {
    tab: BrowserTab;
    size: number;
}

/** A saved page keeps the icon of its saved site, as it keeps its title. */
export function TabIcon({ tab, size }: TabIconProps): ReactNode {
    const savedUrl = isSavedTab(tab) ? tab.savedUrl : null;
    const captureStatus = useAppSelector(state => selectTabCaptureStatus(state, tab.id));
    return (
        <CaptureBadge status={captureStatus}>
            <SiteIcon spaceId={tab.spaceId} isPrivate={isPrivateTab(tab)} url={savedUrl ?? tab.url} size={size} />
        </CaptureBadge>
    );
}
