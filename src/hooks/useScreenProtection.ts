import { useEffect } from 'react';
import { protectedScreenMounted, protectedScreenUnmounted } from '../store/ui/browserSlice';
import { useAppDispatch } from './storeHooks';

/** Keeps the app's content out of the app switcher while the calling screen is mounted. */
export function useScreenProtection(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        dispatch(protectedScreenMounted());
        return () => {
            dispatch(protectedScreenUnmounted());
        };
    }, [dispatch]);
}
