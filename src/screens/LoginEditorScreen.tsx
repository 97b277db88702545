import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FormField } from '../components/FormField';
import { ADDRESS_INPUT_PROPS, NEXT_FIELD_INPUT_PROPS, USERNAME_INPUT_PROPS } from '../components/inputProps';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { PasswordField } from '../components/logins/PasswordField';
import { SaveAction } from '../components/SaveAction';
import { ScrollBody } from '../components/ScrollBody';
import { useAppDispatch } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useReportedAction } from '../hooks/useReportedAction';
import { addLogin, editLogin } from '../store/logins/manageThunks';
import type { ScreenProps } from '../types/routes';
import { type LoginFormValues, validateLoginForm } from '../utils/logins/loginForm';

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
    const usernameInputRef = useRef<TextInput>(null);
    const passwordInputRef = useRef<TextInput>(null);
    const initialValues = { address: login?.origin ?? '', username: login?.username ?? '', password: '' };
    const [values, setValues] = useState<LoginFormValues>(initialValues);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const markSaved = useDiscardGuard(!shallowEqual(values, initialValues));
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
                markSaved();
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
                    {...NEXT_FIELD_INPUT_PROPS}
                    {...bindField('address')}
                    label="Website"
                    placeholder="example.com"
                    autoFocus={!login}
                    onSubmitEditing={() => usernameInputRef.current?.focus()}
                />
                <FormField
                    {...USERNAME_INPUT_PROPS}
                    {...NEXT_FIELD_INPUT_PROPS}
                    {...bindField('username')}
                    ref={usernameInputRef}
                    label="Username"
                    onSubmitEditing={() => passwordInputRef.current?.focus()}
                />
                <PasswordField
                    {...bindField('password')}
                    ref={passwordInputRef}
                    label={login ? 'New password' : 'Password'}
                    hint={login && 'Leave this empty to keep the saved password.'}
                    enterKeyHint="done"
                />
            </ScrollBody>
        </LockedScreenFrame>
    );
}
