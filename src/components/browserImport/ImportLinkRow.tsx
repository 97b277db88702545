import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectCurrentSpaceId } from '../../store/spaces/spaceSelectors';
import { ItemRow } from '../ItemRow';

/** The row of Settings that starts an import, with the current Space as its first choice. */
export function ImportLinkRow(): ReactNode {
    const navigation = useAppNavigation();
    const spaceId = useAppSelector(selectCurrentSpaceId);
    return (
        <ItemRow
            title="Import from Another Browser"
            icon={FileDown}
            kind="link"
            onPress={() => navigation.navigate('Import', { spaceId })}
        />
    );
}
