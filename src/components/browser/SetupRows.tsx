import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface SetupRowsProps {
    spaceId: string;
}

/** The first steps that the new-tab page offers while there is one Space. */
export function SetupRows({ spaceId }: SetupRowsProps): ReactNode {
    const navigation = useAppNavigation();
    return (
        <RowGroup>
            <ItemRow
                title="Add a Space for another account"
                icon={Plus}
                kind="link"
                onPress={() => navigation.navigate('SpaceEditor', {})}
            />
            <ItemRow
                title="Import from another browser"
                icon={FileDown}
                kind="link"
                onPress={() => navigation.navigate('Import', { spaceId })}
            />
        </RowGroup>
    );
}
