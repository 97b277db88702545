import { useCallback } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { sidebarClosed, sidebarOpened } from '../store/browser/browserSlice';
import { settingsChanged } from '../store/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';

const MIN_DOCKING_WINDOW_WIDTH = 700;

interface SidebarControls {
    isDocked: boolean;
    isOpen: boolean;
    openSidebar(): void;
    closeSidebar(): void;
}

/** Opens and closes the sidebar at any window width. To close only a sliding one, dispatch `sidebarClosed`. */
export function useSidebar(): SidebarControls {
    const dispatch = useAppDispatch();
    const isDocked = useWindowDimensions().width >= MIN_DOCKING_WINDOW_WIDTH;
    const isOpen = useAppSelector(state =>
        isDocked ? !state.settings.isSidebarCollapsed : state.browser.isSidebarOpen,
    );

    const setOpen = useCallback(
        (shouldOpen: boolean) => {
            Keyboard.dismiss();
            dispatch(shouldOpen ? sidebarOpened() : sidebarClosed());
            if (isDocked) {
                dispatch(settingsChanged({ isSidebarCollapsed: !shouldOpen }));
            }
        },
        [dispatch, isDocked],
    );
    const openSidebar = useCallback(() => setOpen(true), [setOpen]);
    const closeSidebar = useCallback(() => setOpen(false), [setOpen]);
    return { isDocked, isOpen, openSidebar, closeSidebar };
}
