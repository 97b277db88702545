import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useItemShape, useSelectAction } from '../../hooks/sidebar/useSidebarItem';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { itemToggled } from '../../store/sidebar/sidebarSlice';
import { selectIsPrivateShown } from '../../store/spaces/spaceSelectors';
import { SPACING } from '../../theme/tokens';
import { getIndentWidth } from '../../utils/sidebar/folders';
import { CheckMark } from '../CheckMark';
import { TapTarget, type TapTargetProps } from '../TapTarget';
import { DragHandle } from './DragHandle';
import { rowStyles } from './rowStyles';

interface SidebarRowProps extends Pick<
    TapTargetProps,
    'label' | 'accessibilityHint' | 'aria-expanded' | 'aria-valuetext' | 'onPress'
> {
    itemId: string;
    depth: number;
    icon: ReactNode;
    isCurrent?: boolean;
    /** Controls with touch targets of their own. */
    trailing?: ReactNode;
    children: ReactNode;
}

/**
 * The frame of a tab's or folder's row. In multi-select it is a checkbox with a drag handle, which take their width
 * from the icon and the indentation, and not from the name.
 */
export function SidebarRow(props: SidebarRowProps): ReactNode {
    const { itemId, label, depth, icon, isCurrent = false, trailing, children, ...buttonProps } = props;
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const shape = useItemShape();
    const selectAction = useSelectAction(itemId);
    const isMultiSelecting = useAppSelector(selectIsMultiSelecting);
    const isSelectable = !useAppSelector(selectIsPrivateShown);
    const isChecked = useAppSelector(state => state.sidebar.checkedIds.includes(itemId));

    const isHighlighted = isMultiSelecting ? isChecked : isCurrent;
    const modeProps: Partial<TapTargetProps> = isMultiSelecting
        ? { role: 'checkbox', 'aria-checked': isChecked, onPress: () => dispatch(itemToggled(itemId)) }
        : { ...buttonProps, 'aria-selected': isCurrent, screenReaderActions: isSelectable ? [selectAction] : [] };
    return (
        <View
            style={[
                rowStyles.row,
                shape,
                { marginLeft: SPACING.sm + getIndentWidth(depth, isMultiSelecting) },
                isHighlighted && { backgroundColor: palette.surface },
            ]}>
            {/* `onLongPress` stays set in multi-select: without it, releasing the long-press would count as a tap. */}
            <TapTarget
                label={label}
                {...modeProps}
                onLongPress={isSelectable ? selectAction.onPress : undefined}
                style={rowStyles.content}>
                {isMultiSelecting ? <CheckMark isChecked={isChecked} /> : icon}
                {children}
            </TapTarget>
            {trailing}
            {isMultiSelecting && <DragHandle itemId={itemId} itemLabel={label} />}
        </View>
    );
}
