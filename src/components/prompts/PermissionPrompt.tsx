import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectPage } from '../../store/pages/pageSelectors';
import { selectUndecidedKinds } from '../../store/prompts/promptSelectors';
import { answerPermissionPrompt } from '../../store/prompts/promptThunks';
import type { PermissionRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { formatDeviceKinds, formatRequester } from '../../utils/permissionLabels';
import { AppText } from '../AppText';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { PromptFrame } from './PromptFrame';

interface PermissionPromptProps {
    prompt: Prompt<PermissionRequest>;
}

/** Asks whether a site may use the camera, the microphone, the location or protected media. */
export function PermissionPrompt({ prompt }: PermissionPromptProps): ReactNode {
    const { origin } = prompt.request;
    const dispatch = useAppDispatch();
    const kinds = useAppSelector(state => selectUndecidedKinds(state, prompt), shallowEqual);
    const isPrivate = useAppSelector(state => selectPage(state, prompt.pageId)?.isPrivate);
    const [shouldRemember, setShouldRemember] = useState(false);
    const includesMedia = kinds.includes('protectedMedia');
    const purpose =
        includesMedia && kinds.length === 1 ? 'play protected content' : `use your ${formatDeviceKinds(kinds)}`;

    return (
        <PromptFrame
            prompt={prompt}
            title={`${formatRequester(origin)} wants to ${purpose}`}
            onCancel={() => dispatch(answerPermissionPrompt(prompt, 'deny', false))}
            actions={[
                { label: 'Deny', onPress: () => dispatch(answerPermissionPrompt(prompt, 'deny', shouldRemember)) },
                { label: 'Allow', onPress: () => dispatch(answerPermissionPrompt(prompt, 'allow', shouldRemember)) },
            ]}>
            {includesMedia && (
                <AppText tone="secondaryText">
                    This lets the site identify your device, and recognize it in any other Space where you allow it.
                </AppText>
            )}
            {origin !== prompt.topOrigin && (
                <AppText tone="secondaryText">{`${formatRequester(prompt.topOrigin)} has embedded this site.`}</AppText>
            )}
            <RowGroup>
                <ItemRow
                    title="Remember for this site"
                    description={isPrivate ? 'Until you close your last private tab' : undefined}
                    kind="checkbox"
                    isChecked={shouldRemember}
                    onPress={() => setShouldRemember(!shouldRemember)}
                />
            </RowGroup>
        </PromptFrame>
    );
}
