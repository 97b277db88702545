import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { findUnusedFirstSpace } from '../../store/backup/unusedFirstSpace';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

const unusedSpaceQuery = findUnusedFirstSpace();

interface SetupRowsProps {
    spaceId: string;
}

/** The first steps that the new-tab page offers while there is one Space. */
export function SetupRows({ spaceId }: SetupRowsProps): ReactNode {
    const navigation = useAppNavigation();
    const tabCount = useAppSelector(state => state.records.tabs.size);
    const { value: unusedSpace } = useAsyncValue(unusedSpaceQuery, tabCount);
    return (
        <RowGroup>
            <ItemRow
                title="Add a Space for Another Account"
                icon={Plus}
                kind="link"
                onPress={() => navigation.navigate('SpaceEditor', {})}
            />
            <ItemRow
                title="Import from Another Browser"
                icon={FileDown}
                kind="link"
                onPress={() => navigation.navigate('Import', { spaceId })}
            />
            {unusedSpace && (
                <ItemRow
                    title="Restore from Backup"
                    icon={ArchiveRestore}
                    kind="link"
                    onPress={() => navigation.navigate('Restore')}
                />
            )}
        </RowGroup>
    );
}
