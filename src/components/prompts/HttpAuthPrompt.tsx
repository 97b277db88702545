import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { submitHttpAuth } from '../../store/logins/httpAuthLogins';
import { answerPrompt } from '../../store/prompts/promptThunks';
import type { HttpAuthRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { formatRequester } from '../../utils/permissionLabels';
import { AppText } from '../AppText';
import { FormField } from '../FormField';
import { NEXT_FIELD_INPUT_PROPS, USERNAME_INPUT_PROPS, VERBATIM_INPUT_PROPS } from '../inputProps';
import { HttpAuthLogins } from './HttpAuthLogins';
import { PromptFrame } from './PromptFrame';

interface HttpAuthPromptProps {
    prompt: Prompt<HttpAuthRequest>;
}

/** Asks for the credentials of an HTTP authentication challenge. They stay in this component until they are sent. */
export function HttpAuthPrompt({ prompt }: HttpAuthPromptProps): ReactNode {
    const { origin, realm, isRetry } = prompt.request;
    const dispatch = useAppDispatch();
    const passwordInputRef = useRef<TextInput>(null);
    const [username, setUsername] = useState('');
    const [password, setPassword] = useState('');

    const cancelSignIn = (): void => dispatch(answerPrompt(prompt, { isAccepted: false }));
    const submitCredentials = (): void => dispatch(submitHttpAuth(prompt, username, password));

    return (
        <PromptFrame
            prompt={prompt}
            title={`${formatRequester(origin)} asks you to sign in`}
            suppressLabel="Stop asking"
            onCancel={cancelSignIn}
            actions={[
                { label: 'Cancel', onPress: cancelSignIn },
                { label: 'Sign In', onPress: submitCredentials },
            ]}>
            {realm !== '' && (
                <AppText tone="secondaryText" numberOfLines={2}>
                    {`The site says: “${realm}”`}
                </AppText>
            )}
            {!origin.startsWith('https://') && (
                <AppText tone="danger">This connection isn't encrypted. Others could read your password.</AppText>
            )}
            {isRetry && <AppText tone="danger">The site didn't accept that username and password.</AppText>}
            <HttpAuthLogins prompt={prompt} />
            <FormField
                {...USERNAME_INPUT_PROPS}
                {...NEXT_FIELD_INPUT_PROPS}
                label="Username"
                value={username}
                autoFocus
                onChangeText={setUsername}
                onSubmitEditing={() => passwordInputRef.current?.focus()}
            />
            <FormField
                {...VERBATIM_INPUT_PROPS}
                ref={passwordInputRef}
                label="Password"
                value={password}
                secureTextEntry
                enterKeyHint="go"
                onChangeText={setPassword}
                onSubmitEditing={submitCredentials}
            />
        </PromptFrame>
    );
}
