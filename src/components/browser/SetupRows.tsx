import Bookmark from 'lucide-react-native/icons/bookmark';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface SetupRowsProps {
    spaceId: string;
}

/** The first steps that the new-tab page offers while there is one Space. */
export function SetupRows({ spaceId }: SetupRowsProps): ReactNode {
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const showImportMenu = (): void =>
        dialogs.showMenu({
            title: 'Import',
            items: [
                { label: 'Bookmarks', icon: Bookmark, onPress: () => navigation.navigate('Bookmarks', { spaceId }) },
                { label: 'Passwords', icon: KeyRound, onPress: () => navigation.navigate('Passwords', { spaceId }) },
            ],
        });
    return (
        <RowGroup>
            <ItemRow
                title="Add a Space for another account"
                icon={Plus}
                kind="link"
                onPress={() => navigation.navigate('SpaceEditor', {})}
            />
            <ItemRow title="Import from another browser" icon={FileDown} kind="link" onPress={showImportMenu} />
        </RowGroup>
    );
}
