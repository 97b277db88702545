import { type ReactNode, useState } from 'react';
import type { SaveOffer } from '../../types/loginOffers';
import { validateLoginForm } from '../../utils/logins/loginForm';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { AlertDialog } from '../AlertDialog';
import { FormField } from '../FormField';
import { USERNAME_INPUT_PROPS } from '../inputProps';
import { PasswordField } from './PasswordField';

interface SaveBarEditorProps {
    offer: SaveOffer;
    title: string;
    confirmLabel: string;
    /** Null if the password may not be shown. */
    initialPassword: string | null;
    onConfirm: (edits: { username: string; password?: string }) => unknown;
    onClose: () => void;
}

/** Shows the username and password that the save bar would store, for checking or changing. */
export function SaveBarEditor(props: SaveBarEditorProps): ReactNode {
    const { offer, title, confirmLabel, initialPassword, onConfirm, onClose } = props;
    const [username, setUsername] = useState(offer.username);
    const [password, setPassword] = useState(initialPassword);
    const { errors } = validateLoginForm(
        { address: offer.origin, username, password: password ?? '' },
        password !== null,
    );

    const confirmEdits = (): void => {
        onClose();
        onConfirm({ username: username.trim(), password: password ?? undefined });
    };

    return (
        <AlertDialog
            title={title}
            message={formatOrigin(offer.origin)}
            onCancel={onClose}
            actions={[
                { label: 'Cancel', onPress: onClose },
                { label: confirmLabel, isDisabled: Boolean(errors.username ?? errors.password), onPress: confirmEdits },
            ]}>
            <FormField
                {...USERNAME_INPUT_PROPS}
                label="Username"
                value={username}
                error={errors.username}
                onChangeText={setUsername}
            />
            {password !== null && (
                <PasswordField
                    label="Password"
                    value={password}
                    error={errors.password}
                    canGenerate={false}
                    onChangeText={setPassword}
                />
            )}
        </AlertDialog>
    );
}
