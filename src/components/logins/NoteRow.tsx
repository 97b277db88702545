import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useCopySecret } from '../../hooks/logins/useCopySecret';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { readLoginNote } from '../../store/logins/manageThunks';
import type { SavedLogin } from '../../types/logins';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { DetailRow } from './DetailRow';

interface NoteRowProps {
    login: SavedLogin;
}

/** A login's note, which is decrypted when the row appears. */
export function NoteRow({ login: { id, spaceId } }: NoteRowProps): ReactNode {
    const copySecret = useCopySecret();
    const { value: note, hasFailed } = useAsyncValue(useMemo(() => readLoginNote(spaceId, id), [spaceId, id]));

    if (note === null || hasFailed) {
        return <ItemRow icon={TriangleAlert} title="The note can't be read" description="Import or enter it again." />;
    }
    return (
        <DetailRow label="Note" value={note ?? '…'}>
            {note ? (
                <IconAction icon={Copy} size={20} label="Copy note" onPress={() => copySecret(note, 'Note')} />
            ) : null}
        </DetailRow>
    );
}
