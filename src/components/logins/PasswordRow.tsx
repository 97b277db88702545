import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useCopySecret } from '../../hooks/logins/useCopySecret';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useReportedAction } from '../../hooks/useReportedAction';
import { type PasswordVersion, readLoginPassword } from '../../store/logins/manageThunks';
import type { SavedLogin } from '../../types/logins';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { DetailRow } from './DetailRow';

const MASK = '•'.repeat(10);

interface PasswordRowProps {
    login: SavedLogin;
    version: PasswordVersion;
    /** Offered when the password turns out to be unreadable. */
    onReenter?: () => void;
}

/** A masked password. It is decrypted only when the user reveals or copies it. */
export function PasswordRow({ login, version, onReenter }: PasswordRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const copySecret = useCopySecret();
    const [revealedPassword, setRevealedPassword] = useState<string | null>(null);
    const [isUnreadable, setIsUnreadable] = useState(false);
    const label = version === 'current' ? 'Password' : 'Previous password';
    const noun = label.toLowerCase();

    const readPassword = (onRead: (password: string) => void): Promise<void> =>
        runAction(async () => {
            const password = await dispatch(readLoginPassword(login.spaceId, login.id, version));
            return password === null ? setIsUnreadable(true) : onRead(password);
        }, "Couldn't read that password.");
    const copyPassword = (password: string): void => copySecret(password, label);

    if (isUnreadable) {
        return (
            <ItemRow
                icon={TriangleAlert}
                title={`The ${noun} can't be read`}
                description={onReenter && 'Enter it again to keep using this login.'}
                kind={onReenter ? 'link' : 'action'}
                onPress={onReenter}
            />
        );
    }
    return (
        <DetailRow isMonospace label={label} value={revealedPassword ?? MASK}>
            {revealedPassword === null ? (
                <IconAction
                    icon={Eye}
                    size={20}
                    label={`Show ${noun}`}
                    onPress={() => readPassword(setRevealedPassword)}
                />
            ) : (
                <IconAction icon={EyeOff} size={20} label={`Hide ${noun}`} onPress={() => setRevealedPassword(null)} />
            )}
            <IconAction icon={Copy} size={20} label={`Copy ${noun}`} onPress={() => readPassword(copyPassword)} />
        </DetailRow>
    );
}
