import type { ReactNode } from 'react';
import type { BrowserTab } from '../../types/pages';
import { isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { SiteIcon } from '../SiteIcon';

interface TabIconProps {
    tab: BrowserTab;
    size: number;
}

/** A saved page keeps the icon of its saved site, as it keeps its title. */
export function TabIcon({ tab, size }: TabIconProps): ReactNode {
    const savedUrl = isSavedTab(tab) ? tab.savedUrl : null;
    return <SiteIcon spaceId={tab.spaceId} isPrivate={isPrivateTab(tab)} url={savedUrl ?? tab.url} size={size} />;
}
