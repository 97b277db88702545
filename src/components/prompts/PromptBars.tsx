import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleDownloads } from '../../store/downloads/downloadSelectors';
import { selectVisibleBlockedPopups } from '../../store/popups/popupSelectors';
import { formatCount } from '../../utils/formatCount';
import { BlockedPopupBar } from './BlockedPopupBar';
import { PromptBar } from './PromptBar';

/** The blocked pop-up and running download bars, above the address bar. */
export function PromptBars(): ReactNode {
    const palette = usePalette();
    const popups = useAppSelector(selectVisibleBlockedPopups);
    const downloads = useAppSelector(selectVisibleDownloads);
    return (
        <>
            {popups.length > 0 && <BlockedPopupBar key={popups[0].openerPageId} popups={popups} />}
            {downloads.length > 0 && (
                <PromptBar
                    title={`Downloading ${formatCount(downloads.length, 'file')}`}
                    detail={downloads.map(({ fileName }) => fileName).join(', ')}
                    leading={<ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    spinner: { width: 32 },
});
