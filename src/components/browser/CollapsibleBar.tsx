import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { barCollapseChanged } from '../../store/ui/displaySlice';
import { CollapsedBar } from './CollapsedBar';

interface CollapsibleBarProps {
    isEditing: boolean;
    bottomInset: number;
    /** The whole bar. It stays mounted, and a collapse does not render it. */
    children: ReactNode;
}

/** Switches between the whole bar and the collapsed one in one step: an animated height would reflow the page each frame. */
export function CollapsibleBar({ isEditing, bottomInset, children }: CollapsibleBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const isCollapsed = useAppSelector(state => state.display.isBarCollapsed) && !isEditing;
    return (
        <>
            <View collapsable={false} aria-hidden={isCollapsed} style={isCollapsed && styles.hidden}>
                {children}
            </View>
            {isCollapsed && (
                <CollapsedBar bottomInset={bottomInset} onPress={() => dispatch(barCollapseChanged(false))} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // `display: 'none'` would unmount the native views that the bar's gestures are attached to.
    hidden: { height: 0, overflow: 'hidden' },
});
