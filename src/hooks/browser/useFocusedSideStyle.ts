import { selectActiveIndex } from '../../store/splitGroups/splitGroupSelectors';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import type { WindowLayout } from '../../types/layout';
import { countColumnsLeftOfHinge } from '../../utils/records/columnWidths';
import { useAppSelector } from '../storeHooks';

interface SideStyle {
    marginLeft: number;
    width: number;
}

/** A style that centers a view in the content pane or, where that spans a hinge, on the focused column's side. */
export function useFocusedSideStyle({ content, hinge }: WindowLayout, maxWidth = Infinity): SideStyle {
    const isOnLeft = useAppSelector(
        state =>
            hinge !== null && selectActiveIndex(state) < countColumnsLeftOfHinge(selectVisibleTabIds(state).length),
    );
    const start = hinge && !isOnLeft ? hinge.end : 0;
    const end = hinge && isOnLeft ? hinge.start : content.frame.width;
    const width = Math.min(end - start, maxWidth);
    return { marginLeft: (start + end - width) / 2, width };
}
