import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Span } from '../../types/layout';
import { getColumnSpan } from '../../utils/records/columnWidths';

/** How the page layer positions the pages of the visible tabs. */
export interface PageArrangement {
    /** The width of the page area in dp. `hingeSpan` and the column widths are fractions of it. */
    width: number;
    showsColumns: boolean;
    hingeSpan: Span | null;
    columnWidths: number[];
    /** Overrides `columnWidths` from the start of a drag until its result is stored. */
    draggedWidths: SharedValue<number[] | null>;
    carouselProgress: SharedValue<number>;
}

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

/**
 * Positions the page of the visible tab at `index`. With an `index` of -1 the page keeps its last frame, so that
 * hiding a column does not make its page reflow and lose its scroll position.
 */
export function usePageFrameStyle(index: number, arrangement: PageArrangement): AnimatedViewStyle {
    const { width, showsColumns, hingeSpan, columnWidths, draggedWidths, carouselProgress } = arrangement;
    return useAnimatedStyle<ViewStyle>(() => {
        if (index === -1) {
            return {};
        }
        if (showsColumns) {
            const { start, end } = getColumnSpan(draggedWidths.get() ?? columnWidths, index, hingeSpan);
            return { left: `${start * 100}%`, width: `${(end - start) * 100}%`, transform: [{ translateX: 0 }] };
        }
        const translateX = columnWidths.length > 1 ? (index - carouselProgress.get()) * width : 0;
        return { left: '0%', width: '100%', transform: [{ translateX }] };
    });
}
