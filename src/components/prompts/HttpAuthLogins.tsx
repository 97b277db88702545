import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { fillHttpAuth, listHttpAuthLogins } from '../../store/logins/httpAuthLogins';
import type { HttpAuthRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { AppText } from '../AppText';
import { FillChipList } from '../logins/FillChipList';

interface HttpAuthLoginsProps {
    prompt: Prompt<HttpAuthRequest>;
}

/** The Space's accounts for the server that asks. A tap signs in with one. */
export function HttpAuthLogins({ prompt }: HttpAuthLoginsProps): ReactNode {
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const query = useMemo(() => listHttpAuthLogins(prompt), [prompt]);
    const { value: logins } = useAsyncValue(query);

    const fillAccount = (loginId: string): unknown =>
        runAction(() => dispatch(fillHttpAuth(prompt, loginId)), "Couldn't use that login.");

    if (!logins?.length) {
        return null;
    }
    return (
        <>
            <AppText variant="label" tone="secondaryText">
                Sign in with a saved login
            </AppText>
            <FillChipList
                logins={logins}
                origin={prompt.request.origin}
                contentStyle={styles.chips}
                onPress={fillAccount}
            />
        </>
    );
}

const styles = StyleSheet.create({
    chips: { paddingHorizontal: 0 },
});
