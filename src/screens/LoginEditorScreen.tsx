import { type ReactNode, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FormField } from '../components/FormField';
import {
    ADDRESS_INPUT_PROPS,
    NEXT_FIELD_INPUT_PROPS,
    USERNAME_INPUT_PROPS,
    VERBATIM_INPUT_PROPS,
} from '../components/inputProps';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { PasswordField } from '../components/logins/PasswordField';
import { SaveAction } from '../components/SaveAction';
import { ScrollBody } from '../components/ScrollBody';
import { useAppDispatch } from '../hooks/storeHooks';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useReportedAction } from '../hooks/useReportedAction';
import { addLogin, editLogin, readLoginNote } from '../store/logins/manageThunks';
import { getTotpLinkUrl } from '../store/logins/totpLinks';
import type { ScreenProps } from '../types/routes';
import { type LoginFormValues, validateLoginForm } from '../utils/logins/loginForm';

interface FieldBinding {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
}

/** Adds a login, or edits one. The stored password and TOTP secret are never loaded into the form. */
export function LoginEditorScreen({ navigation, route }: ScreenProps<'LoginEditor'>): ReactNode {
    const { spaceId, login, totpLink } = route.params;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const usernameInputRef = useRef<TextInput>(null);
    const passwordInputRef = useRef<TextInput>(null);
    const account = login ?? totpLink;
    const initialValues = {
        address: account?.origin ?? '',
        username: account?.username ?? '',
        password: '',
        totp: totpLink ? getTotpLinkUrl(totpLink) : '',
    };
    const { value: storedNote } = useAsyncValue(
        useMemo(() => (login ? readLoginNote(spaceId, login.id) : async () => ''), [spaceId, login]),
    );
    const [values, setValues] = useState<LoginFormValues>(initialValues);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const markSaved = useDiscardGuard(!shallowEqual(values, initialValues));
    const { credentials, errors } = validateLoginForm(values, login === undefined);

    const bindField = (name: keyof LoginFormValues): FieldBinding => ({
        value: values[name] ?? '',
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
                <FormField
                    {...VERBATIM_INPUT_PROPS}
                    {...bindField('totp')}
                    label="One-time code setup key"
                    placeholder="Optional"
                    hint={`Paste the key or otpauth link from the site's two-factor setup.${login ? ' It replaces any saved one.' : ''}`}
                    enterKeyHint="done"
                />
                <FormField
                    {...VERBATIM_INPUT_PROPS}
                    {...bindField('note')}
                    multiline
                    label="Note"
                    placeholder="Optional"
                    value={values.note ?? storedNote ?? ''}
                    readOnly={storedNote === undefined}
                    hint={storedNote === null ? "The saved note can't be read. Typing here replaces it." : undefined}
                />
            </ScrollBody>
        </LockedScreenFrame>
    );
}
