import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleBlockedPopups } from '../../store/popups/popupSelectors';
import { DownloadBar } from '../downloads/DownloadBar';
import { BlockedPopupBar } from './BlockedPopupBar';

/** The blocked pop-up and running download bars, above the address bar. */
export function PromptBars(): ReactNode {
    const popups = useAppSelector(selectVisibleBlockedPopups);
    return (
        <>
            {popups.length > 0 && <BlockedPopupBar key={popups[0].openerPageId} popups={popups} />}
            <DownloadBar />
        </>
    );
}
