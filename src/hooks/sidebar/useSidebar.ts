import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { sidebarClosed, sidebarOpened } from '../../store/ui/browserSlice';
import { useAppDispatch } from '../storeHooks';
import { useWindowLayout } from '../useWindowLayout';

interface SidebarControls {
    isDrawer: boolean;
    isOpen: boolean;
    canClose: boolean;
    openSidebar(): void;
    closeSidebar(): void;
}

/** Opens and closes the sidebar in any layout. To close it unless it is docked, dispatch `sidebarClosed`. */
export function useSidebar(): SidebarControls {
    const dispatch = useAppDispatch();
    const { sidebarMode, isSidebarShown: isOpen, canCloseSidebar: canClose } = useWindowLayout();

    const setOpen = useCallback(
        (shouldOpen: boolean) => {
            Keyboard.dismiss();
            dispatch(shouldOpen ? sidebarOpened() : sidebarClosed());
            if (sidebarMode === 'docked') {
                dispatch(settingsChanged({ isSidebarCollapsed: !shouldOpen }));
            }
        },
        [dispatch, sidebarMode],
    );
    const openSidebar = useCallback(() => setOpen(true), [setOpen]);
    const closeSidebar = useCallback(() => setOpen(false), [setOpen]);
    return { isDrawer: sidebarMode === 'drawer', isOpen, canClose, openSidebar, closeSidebar };
}
