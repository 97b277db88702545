import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useCopySecret } from '../../hooks/logins/useCopySecret';
import { useOneTimeCode } from '../../hooks/logins/useOneTimeCode';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useReportedAction } from '../../hooks/useReportedAction';
import { editLogin } from '../../store/logins/manageThunks';
import type { SavedLogin } from '../../types/logins';
import { formatCount } from '../../utils/formatCount';
import { formatOneTimeCode } from '../../utils/logins/loginLabels';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { DetailRow } from './DetailRow';

const LABEL = 'One-time code';

interface OneTimeCodeProps {
    login: SavedLogin;
    onEdit: () => void;
}

function OneTimeCodeRow({ login, onEdit }: OneTimeCodeProps): ReactNode {
    const { id, spaceId, origin, username } = login;
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const copySecret = useCopySecret();
    const { code, remainingSeconds } = useOneTimeCode(spaceId, id);

    const askToRemove = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: 'Remove the one-time code?',
            message: 'The site will still ask for codes. Turn them off there first, or set up another authenticator.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) {
            await runAction(() => dispatch(editLogin(spaceId, id, { origin, username, password: '', totpUri: '' })));
        }
    };
    const removeAction = <IconAction icon={Trash} size={20} label="Remove one-time code" onPress={askToRemove} />;

    if (code === undefined) {
        return <DetailRow isMonospace label={LABEL} value="…" caption=" " />;
    }
    if (code === null) {
        return (
            <ItemRow
                icon={TriangleAlert}
                title="The one-time code can't be read"
                description="Import it, or enter its setup key again."
                trailing={removeAction}
                onPress={onEdit}
            />
        );
    }
    return (
        <DetailRow
            isMonospace
            label={LABEL}
            value={formatOneTimeCode(code)}
            caption={`${formatCount(remainingSeconds, 'second')} left`}>
            {removeAction}
            <IconAction icon={Copy} size={20} label="Copy one-time code" onPress={() => copySecret(code, 'Code')} />
        </DetailRow>
    );
}

/** A login's current one-time code and its time left, or the way to add one. */
export function OneTimeCodeGroup({ login, onEdit }: OneTimeCodeProps): ReactNode {
    return (
        <RowGroup>
            {login.totpSecretRef === null ? (
                <ItemRow icon={Timer} title="Set Up One-Time Code" kind="link" onPress={onEdit} />
            ) : (
                <OneTimeCodeRow key={login.totpSecretRef} login={login} onEdit={onEdit} />
            )}
        </RowGroup>
    );
}
