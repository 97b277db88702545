import { useLayoutEffect } from 'react';
import { tabletWindowChanged } from '../../store/ui/displaySlice';
import type { WindowLayout } from '../../types/layout';
import { useAppDispatch } from '../storeHooks';

/** A phone in landscape is wide enough to dock the sidebar, but lower than this. */
const MIN_TABLET_HEIGHT = 500;

/** Tells the store whether the window has a tablet's room, which a narrow iPad window or one side of a fold lacks. */
export function useTabletWindowReporting({ sidebarMode, overlay }: WindowLayout): void {
    const dispatch = useAppDispatch();
    const isTabletWindow = sidebarMode === 'docked' && overlay.frame.height >= MIN_TABLET_HEIGHT;
    useLayoutEffect(() => {
        dispatch(tabletWindowChanged(isTabletWindow));
    }, [dispatch, isTabletWindow]);
}
