import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisiblePrompt } from '../../store/prompts/promptSelectors';
import { DialogPrompt } from './DialogPrompt';
import { DownloadPrompt } from './DownloadPrompt';
import { HttpAuthPrompt } from './HttpAuthPrompt';
import { PermissionPrompt } from './PermissionPrompt';

/** The dialog for the first request of a visible page. Under another screen it waits, so that it takes no focus. */
export function PagePrompts(): ReactNode {
    const isFocused = useIsFocused();
    const prompt = useAppSelector(selectVisiblePrompt);
    if (!prompt || !isFocused) {
        return null;
    }
    const { requestId, request } = prompt;
    switch (request.kind) {
        case 'permission':
            return <PermissionPrompt key={requestId} prompt={{ ...prompt, request }} />;
        case 'dialog':
            return <DialogPrompt key={requestId} prompt={{ ...prompt, request }} />;
        case 'httpAuth':
            return <HttpAuthPrompt key={requestId} prompt={{ ...prompt, request }} />;
        case 'download':
            return <DownloadPrompt key={requestId} prompt={{ ...prompt, request }} />;
    }
}
