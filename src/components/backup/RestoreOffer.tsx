import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { findUnusedFirstSpace } from '../../store/backup/unusedFirstSpace';
import { ActionButton } from '../ActionButton';

const unusedSpaceQuery = findUnusedFirstSpace();

function RestoreButton(): ReactNode {
    const navigation = useAppNavigation();
    const { value: unusedSpace } = useAsyncValue(unusedSpaceQuery);
    return (
        unusedSpace && (
            <ActionButton
                label="Restore from Backup"
                icon={ArchiveRestore}
                variant="secondary"
                onPress={() => navigation.navigate('Restore')}
            />
        )
    );
}

/** Offers Restore on the new-tab page of an installation that has not been used yet. */
export function RestoreOffer(): ReactNode {
    const isEmpty = useAppSelector(({ records }) => records.spaces.size === 1 && records.tabs.size === 0);
    return isEmpty && <RestoreButton />;
}
