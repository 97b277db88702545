import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { usePeekControls } from '../../hooks/browser/usePeekControls';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { keepPeekAsTab } from '../../store/browsing/peekThunks';
import { selectPageUrl } from '../../store/pages/pageSelectors';
import { SPACING } from '../../theme/tokens';
import { ButtonRow } from '../ButtonRow';
import { CaptureButton } from '../capture/CaptureButton';
import { SpaceChip } from '../spaces/SpaceChip';
import { AddressSummary } from './AddressSummary';
import { LoadProgress } from './LoadProgress';

interface PeekHeaderProps {
    pageId: string;
}

/** Dims the pages behind the sheet. A tap on it, or Android's Back, closes Peek. */
export function PeekBackdrop(): ReactNode {
    const { scrim } = usePalette();
    const { requestClose } = usePeekControls();
    useBackHandler(true, requestClose);
    return (
        <Pressable
            aria-hidden
            testID="peekBackdrop"
            tabIndex={-1}
            onPress={requestClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        />
    );
}

/** The top of the Peek sheet: the page's Space, its host and its load progress. */
export function PeekHeader({ pageId }: PeekHeaderProps): ReactNode {
    const { chrome } = usePalette();
    const url = useAppSelector(state => selectPageUrl(state, pageId) ?? '');
    const addressRef = useScreenReaderFocus<View>(pageId);
    return (
        <View style={[styles.header, { backgroundColor: chrome }]}>
            <View style={styles.chip}>
                <SpaceChip />
            </View>
            <View ref={addressRef} accessible style={styles.address}>
                <AddressSummary url={url} pageId={pageId} />
            </View>
            <CaptureButton />
            <View style={styles.progress}>
                <LoadProgress pageId={pageId} />
            </View>
        </View>
    );
}

/** The bottom of the Peek sheet. It replaces the address bar, which belongs to the page behind. */
export function PeekActions(): ReactNode {
    const dispatch = useAppDispatch();
    const { requestClose } = usePeekControls();
    return (
        <View style={styles.actions}>
            <ButtonRow
                actions={[
                    { label: 'Close', variant: 'plain', onPress: requestClose },
                    { label: 'Keep as Tab', onPress: () => dispatch(keepPeekAsTab()) },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', height: 50, paddingHorizontal: SPACING.lg },
    chip: { maxWidth: '38%' },
    address: { flex: 1, alignSelf: 'stretch', marginLeft: SPACING.sm },
    progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
    actions: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
