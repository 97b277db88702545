import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ADDRESS_INPUT_PROPS, FormField, USERNAME_INPUT_PROPS } from '../components/FormField';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { PasswordField } from '../components/logins/PasswordField';
import { SaveAction } from '../components/SaveAction';
import { ScrollBody } from '../components/ScrollBody';
import { useAppDispatch } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useReportedAction } from '../hooks/useReportedAction';
import { addLogin, editLogin } from '../store/logins/manageThunks';
import type { ScreenProps } from '../types/routes';
import { type LoginFormValues, validateLoginForm } from '../utils/loginForm';

interface FieldBinding {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
}

/** Adds a login, or edits one. The stored password is never loaded into the form. */
export function LoginEditorScreen({ navigation, route }: ScreenProps<'LoginEditor'>): ReactNode {
    const { spaceId, login } = route.params;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const initialValues = { address: login?.origin ?? '', username: login?.username ?? '', password: '' };
    const [values, setValues] = useState<LoginFormValues>(initialValues);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const allowLeaving = useDiscardGuard(!shallowEqual(values, initialValues));
    const { credentials, errors } = validateLoginForm(values, login === undefined);

    const bindField = (name: keyof LoginFormValues): FieldBinding => ({
        value: values[name],
        error: wasSubmitted ? errors[name] : null,
        onChangeText: text => setValues(current => ({ ...current, [name]: text })),
    });
    const saveLogin = (): Promise<void> =>
        runAction(async () => {
            setWasSubmitted(true);
            if (credentials) {
                await dispatch(login ? editLogin(spaceId, login.id, credentials) : addLogin(spaceId, credentials));
                allowLeaving();
                navigation.goBack();
            }
        });

    return (
        <LockedScreenFrame
            spaceId={spaceId}
            title={login ? 'Edit Login' : 'New Login'}
            trailing={<SaveAction onPress={saveLogin} />}>
            <ScrollBody>
                <FormField
                    {...ADDRESS_INPUT_PROPS}
                    {...bindField('address')}
                    label="Website"
                    placeholder="example.com"
                />
                <FormField {...USERNAME_INPUT_PROPS} {...bindField('username')} label="Username" />
                <PasswordField
                    {...bindField('password')}
                    label={login ? 'New password' : 'Password'}
                    hint={login && 'Leave this empty to keep the saved password.'}
                />
            </ScrollBody>
        </LockedScreenFrame>
    );
}
