import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { shiftItem } from '../../store/sidebar/reorderThunks';
import { TapTarget } from '../TapTarget';

interface DragHandleProps {
    itemId: string;
    itemLabel: string;
}

/** Starts dragging its row on touch. A screen reader moves the row one step at a time instead. */
export function DragHandle({ itemId, itemLabel }: DragHandleProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const { haptics } = useServices();
    const startDrag = useReorderableDrag();
    const handlePressIn = (): void => {
        haptics.playFeedback('selection');
        startDrag();
    };
    return (
        <TapTarget
            label={`Reorder ${itemLabel}`}
            screenReaderActions={[
                { label: 'Move up', onPress: () => dispatch(shiftItem(itemId, -1)) },
                { label: 'Move down', onPress: () => dispatch(shiftItem(itemId, 1)) },
            ]}
            onPressIn={handlePressIn}
            style={styles.handle}>
            <GripVertical size={18} color={palette.secondaryText} />
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    handle: { alignItems: 'center', justifyContent: 'center' },
});
