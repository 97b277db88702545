import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { answerPrompt } from '../../store/prompts/promptThunks';
import type { DownloadRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { sanitizeFileName } from '../../utils/fileName';
import { formatByteCount } from '../../utils/formatByteCount';
import { formatRequester } from '../../utils/permissionLabels';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { PromptFrame } from './PromptFrame';

interface DownloadPromptProps {
    prompt: Prompt<DownloadRequest>;
}

/** Asks before a file is downloaded. */
export function DownloadPrompt({ prompt }: DownloadPromptProps): ReactNode {
    const { origin, fileName, byteCount } = prompt.request;
    const dispatch = useAppDispatch();
    const cancelDownload = (): void => dispatch(answerPrompt(prompt, { isAccepted: false }));

    return (
        <PromptFrame
            prompt={prompt}
            title={`${formatRequester(origin)} wants to download a file`}
            suppressLabel="Block more downloads"
            onCancel={cancelDownload}
            actions={[
                { label: 'Cancel', onPress: cancelDownload },
                { label: 'Download', onPress: () => dispatch(answerPrompt(prompt, { isAccepted: true })) },
            ]}>
            <RowGroup>
                <ItemRow
                    icon={FileDown}
                    title={sanitizeFileName(fileName)}
                    description={byteCount === null ? 'Unknown size' : formatByteCount(byteCount)}
                />
            </RowGroup>
        </PromptFrame>
    );
}
