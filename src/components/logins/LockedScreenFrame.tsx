import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectLockStatus, selectLoginSpaceName } from '../../store/logins/loginSelectors';
import type { LockStatus } from '../../store/logins/loginsSlice';
import { unlockPasswords } from '../../store/logins/passwordLock';
import { ScreenFrame } from '../ScreenFrame';
import { StatusBody } from '../StatusBody';

const PASSCODE_SETTING =
    Platform.OS === 'android' ? 'a screen lock in Settings › Security' : 'one in Settings › Face ID & Passcode';

function describeLock(status: LockStatus): { title: string; message: string } {
    if (status === 'passcodeNotSet') {
        return {
            title: 'Set a passcode first',
            message: `Atoll shows passwords only on a device that has a passcode. Set ${PASSCODE_SETTING}, then come back.`,
        };
    }
    const message =
        status === 'failed'
            ? "Your device couldn't confirm it's you. Try again."
            : 'Use your face, fingerprint or passcode to see them.';
    return { title: 'Passwords are locked', message };
}

interface LockedScreenFrameProps extends ComponentProps<typeof ScreenFrame> {
    spaceId: string;
}

/** A screen that names its Space and renders its content only while unlocked. The caller's state survives a lock. */
export function LockedScreenFrame({ spaceId, ...frameProps }: LockedScreenFrameProps): ReactNode {
    const dispatch = useAppDispatch();
    const status = useAppSelector(state => selectLockStatus(state, spaceId));
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));

    if (status === 'authenticated') {
        return <ScreenFrame subtitle={spaceName} {...frameProps} />;
    }
    const action = {
        label: 'Unlock',
        isDisabled: status === 'authenticating',
        onPress: () => dispatch(unlockPasswords(spaceId)),
    };
    return (
        <ScreenFrame title="Passwords" subtitle={spaceName}>
            <StatusBody icon={Lock} {...describeLock(status)} action={action} />
        </ScreenFrame>
    );
}
