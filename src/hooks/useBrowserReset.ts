import { leavePeek } from '../store/browsing/peekThunks';
import { sidebarClosed } from '../store/ui/browserSlice';
import { useAppDispatch } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes every screen and panel that covers the page. */
export function useBrowserReset(): () => void {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    return () => {
        dispatch(sidebarClosed());
        dispatch(leavePeek());
        navigation.popTo('Browser');
    };
}
