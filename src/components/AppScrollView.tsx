import { useContext, useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { SheetDragContext } from '../context/SheetDragContext';

interface AppScrollViewProps extends ScrollViewProps {
    ref?: Ref<ScrollView>;
}

interface SheetScrollViewProps extends AppScrollViewProps {
    createDragGesture: () => PanGesture;
}

function SheetScrollView({ createDragGesture, onScroll, ...scrollViewProps }: SheetScrollViewProps): ReactNode {
    const [isAtTop, setIsAtTop] = useState(true);
    // The scroll view recognizes a drag first, and would cancel a pan that is not simultaneous with it.
    const gesture = useMemo(
        () =>
            Gesture.Simultaneous(createDragGesture().withTestId('sheetContentDrag').enabled(isAtTop), Gesture.Native()),
        [createDragGesture, isAtTop],
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <ScrollView
                {...scrollViewProps}
                testID="sheetContent"
                bounces={false}
                overScrollMode="never"
                onScroll={event => {
                    setIsAtTop(event.nativeEvent.contentOffset.y < 1);
                    onScroll?.(event);
                }}
            />
        </GestureDetector>
    );
}

/** A `ScrollView`. In a sheet, a downward drag from the top of its content drags the sheet. */
export function AppScrollView(props: AppScrollViewProps): ReactNode {
    const createDragGesture = useContext(SheetDragContext);
    return createDragGesture ? (
        <SheetScrollView {...props} createDragGesture={createDragGesture} />
    ) : (
        <ScrollView {...props} />
    );
}

/** The `renderScrollComponent` of a virtualized list that can be in a sheet. */
export function renderAppScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
    return <AppScrollView {...props} />;
}
