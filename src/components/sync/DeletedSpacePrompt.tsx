import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { eraseDeletedSpace, keepDeletedSpace } from '../../sync/remoteSpaceDeletions';
import type { UnconfirmedSpaceDeletion } from '../../types/sync';
import { formatCount } from '../../utils/formatCount';
import { AlertDialog } from '../AlertDialog';

interface DeletedSpacePromptProps {
    deletion: UnconfirmedSpaceDeletion;
    onPostpone: (spaceId: string) => void;
}

function describeUniqueItems({ loginCount, unseenPageCount, downloadCount }: UnconfirmedSpaceDeletion): string {
    return [
        unseenPageCount > 0 && formatCount(unseenPageCount, 'saved page'),
        loginCount > 0 && formatCount(loginCount, 'saved password'),
        downloadCount > 0 && formatCount(downloadCount, 'download'),
    ]
        .filter(Boolean)
        .join(' and ');
}

/** Asks what to do with a Space that another device deleted. Back postpones it to the next launch. */
export function DeletedSpacePrompt({ deletion, onPostpone }: DeletedSpacePromptProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const { spaceId, name, loginCount } = deletion;
    const exportAction = {
        label: 'Export Passwords',
        onPress: () => navigation.navigate('Passwords', { spaceId, startsExport: true }),
    };
    return (
        <AlertDialog
            key={spaceId}
            title={`The Space “${name}” was deleted on another device`}
            message={`It has ${describeUniqueItems(deletion)} that the other device didn't have. Keep it as a new Space, or erase it with its pages, passwords, downloads, history and website data.`}
            actions={[
                ...(loginCount > 0 ? [exportAction] : []),
                {
                    label: 'Erase from This Device',
                    variant: 'destructive',
                    onPress: () => dispatch(eraseDeletedSpace(spaceId)),
                },
                { label: 'Keep as New Space', onPress: () => dispatch(keepDeletedSpace(spaceId)) },
            ]}
            onCancel={() => onPostpone(spaceId)}
        />
    );
}
