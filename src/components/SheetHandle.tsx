import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/tokens';

interface SheetHandleProps {
    createDragGesture: () => PanGesture;
    /** The sheet's header. */
    children: ReactNode;
}

/** Makes a sheet's header draggable, and draws the grabber over it. */
export function SheetHandle({ createDragGesture, children }: SheetHandleProps): ReactNode {
    const { secondaryText } = usePalette();
    const gesture = useMemo(() => createDragGesture().withTestId('sheetHandleDrag'), [createDragGesture]);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false}>
                {children}
                <View style={[styles.grabber, { backgroundColor: secondaryText }]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    grabber: {
        position: 'absolute',
        top: 5,
        alignSelf: 'center',
        width: 36,
        height: 4,
        borderRadius: RADIUS.pill,
        opacity: 0.4,
    },
});
