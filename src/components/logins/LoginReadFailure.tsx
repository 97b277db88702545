import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { loginsChanged } from '../../store/logins/loginsSlice';
import { StatusBody } from '../StatusBody';

/** The content of a screen whose read of logins failed. */
export function LoginReadFailure(): ReactNode {
    const dispatch = useAppDispatch();
    return (
        <StatusBody
            icon={TriangleAlert}
            title="Couldn't read your logins"
            message="Nothing has been deleted. Try again, or reopen Atoll."
            action={{ label: 'Try Again', onPress: () => dispatch(loginsChanged()) }}
        />
    );
}
