import { useEffect } from 'react';
import { selectIsUnlocked } from '../../store/logins/loginSelectors';
import { lockChanged } from '../../store/logins/loginsSlice';
import { unlockPasswords } from '../../store/logins/passwordLock';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useScreenProtection } from '../useScreenProtection';

/** Asks for device authentication on mount and locks on unmount. Returns whether the Space's passwords are unlocked. */
export function usePasswordLock(spaceId: string): boolean {
    const dispatch = useAppDispatch();
    useScreenProtection();
    useEffect(() => {
        dispatch(unlockPasswords(spaceId));
        return () => {
            dispatch(lockChanged(null));
        };
    }, [dispatch, spaceId]);
    return useAppSelector(state => selectIsUnlocked(state, spaceId));
}
