import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useLoginActions } from '../../hooks/logins/useLoginActions';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useReportedAction } from '../../hooks/useReportedAction';
import { restorePreviousPassword } from '../../store/logins/manageThunks';
import { noticeShown } from '../../store/notice/noticeSlice';
import type { SavedLogin } from '../../types/logins';
import { formatUsername } from '../../utils/logins/loginLabels';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { DetailRow } from './DetailRow';
import { NoteRow } from './NoteRow';
import { OneTimeCodeGroup } from './OneTimeCodeGroup';
import { PasswordRow } from './PasswordRow';

interface LoginDetailsProps {
    login: SavedLogin;
    onEdit: () => void;
    onRemoved: () => void;
}

/** A login's values and the actions on it. */
export function LoginDetails({ login, onEdit, onRemoved }: LoginDetailsProps): ReactNode {
    const { id, spaceId, username, previousSecretRef } = login;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const { clipboard } = useServices();
    const { canMove, askToMove, askToDelete } = useLoginActions(spaceId, [id], onRemoved);
    // Restoring is off while the restored password is current, so that a double tap cannot swap the two back.
    const [restoredSecretRef, setRestoredSecretRef] = useState<string | null>(null);
    const date = useDateFormats().formatDate(login.passwordChangedAt);
    const footnote = login.isDraft
        ? `Atoll generated this password on ${date} and kept it in case the site accepted it.`
        : `Password saved on ${date}.`;

    const copyUsername = (): void => {
        clipboard.copyText(username);
        dispatch(noticeShown({ message: 'Username copied' }));
    };
    const restorePassword = async (): Promise<string> => {
        setRestoredSecretRef(previousSecretRef);
        await dispatch(restorePreviousPassword(spaceId, id));
        return 'Previous password restored';
    };

    return (
        <ScrollBody>
            <RowGroup footnote={footnote}>
                <DetailRow label="Website" value={login.origin} />
                <DetailRow label="Username" value={formatUsername(username)}>
                    {username !== '' && (
                        <IconAction icon={Copy} size={20} label="Copy username" onPress={copyUsername} />
                    )}
                </DetailRow>
                <PasswordRow key={login.secretRef} login={login} version="current" onReenter={onEdit} />
            </RowGroup>
            <OneTimeCodeGroup login={login} onEdit={onEdit} />
            {login.noteSecretRef !== null && (
                <RowGroup>
                    <NoteRow key={login.noteSecretRef} login={login} />
                </RowGroup>
            )}
            {previousSecretRef !== null && (
                <RowGroup>
                    <PasswordRow key={previousSecretRef} login={login} version="previous" />
                    <ItemRow
                        icon={RotateCcw}
                        title="Restore Previous Password"
                        description="The two passwords swap places."
                        isDisabled={login.secretRef === restoredSecretRef}
                        onPress={() => runAction(restorePassword)}
                    />
                </RowGroup>
            )}
            <RowGroup>
                {canMove && <ItemRow icon={ArrowRightLeft} title="Move to Space" onPress={askToMove} />}
                <ItemRow isDestructive icon={Trash} title="Delete Login" onPress={askToDelete} />
            </RowGroup>
        </ScrollBody>
    );
}
