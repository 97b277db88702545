import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectVisibleTransfers } from '../../store/downloads/downloadSelectors';
import { formatCount } from '../../utils/formatCount';
import { ActionButton } from '../ActionButton';
import { PromptBar } from '../prompts/PromptBar';

/** Names the running downloads of the Space on screen. Only the list shows progress, so the browser never renders it. */
export function DownloadBar(): ReactNode {
    const palette = usePalette();
    const navigation = useAppNavigation();
    const transfers = useAppSelector(selectVisibleTransfers);
    if (transfers.length === 0) {
        return null;
    }
    const [{ spaceId, isPrivate }] = transfers;
    return (
        <PromptBar
            title={`Downloading ${formatCount(transfers.length, 'file')}`}
            detail={transfers.map(({ fileName }) => fileName).join(', ')}
            leading={<ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />}>
            <ActionButton
                label="Show"
                variant="plain"
                onPress={() => navigation.navigate('Downloads', { spaceId, isPrivate })}
            />
        </PromptBar>
    );
}

const styles = StyleSheet.create({
    spinner: { width: 32 },
});
