import FolderRoot from 'lucide-react-native/icons/folder-root';
import Pin from 'lucide-react-native/icons/pin';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { FolderPicker } from '../components/folders/FolderPicker';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { SheetFrame } from '../components/SheetFrame';
import { SpaceChooser } from '../components/spaces/SpaceChooser';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { moveItems } from '../store/sidebar/moveThunks';
import { multiSelectEnded } from '../store/sidebar/sidebarSlice';
import type { ScreenProps } from '../types/routes';
import type { MoveTarget } from '../types/sidebar';
import { formatCount } from '../utils/formatCount';

/** Moves the checked items to Pinned, Today, a folder or another Space. */
export function MoveItemsSheet({ navigation, route }: ScreenProps<'MoveItems'>): ReactNode {
    const { spaceId, itemIds } = route.params;
    const dispatch = useAppDispatch();
    const space = useRouteSpace(spaceId);
    const folderCount = useAppSelector(state => itemIds.filter(id => state.records.folders.has(id)).length);

    const moveToTarget = async (target: MoveTarget): Promise<void> => {
        // A second tap can arrive while the sheet fades out.
        if (!navigation.isFocused()) {
            return;
        }
        navigation.goBack();
        if (await dispatch(moveItems(spaceId, itemIds, target))) {
            dispatch(multiSelectEnded());
        }
    };
    const header = (
        <>
            {folderCount === itemIds.length ? (
                <RowGroup>
                    <ItemRow
                        title="Top Level"
                        icon={FolderRoot}
                        onPress={() => moveToTarget({ kind: 'folder', folderId: null })}
                    />
                </RowGroup>
            ) : (
                <RowGroup footnote={folderCount > 0 ? 'Selected folders go to the top level.' : undefined}>
                    <ItemRow title="Pinned" icon={Pin} onPress={() => moveToTarget({ kind: 'pinned' })} />
                    <ItemRow title="Today" icon={Sun} onPress={() => moveToTarget({ kind: 'today' })} />
                </RowGroup>
            )}
            <SpaceChooser
                title="Another Space"
                excludedSpaceId={spaceId}
                labelPrefix="Move to"
                onChooseSpace={targetSpaceId => moveToTarget({ kind: 'space', spaceId: targetSpaceId })}
            />
        </>
    );
    return (
        <SheetFrame
            title={`Move ${formatCount(itemIds.length, 'Item')}`}
            subtitle={space && `From ${space.name}`}
            onClose={navigation.goBack}>
            <FolderPicker
                spaceId={spaceId}
                excludedIds={itemIds}
                header={header}
                onChooseFolder={folderId => moveToTarget({ kind: 'folder', folderId })}
            />
        </SheetFrame>
    );
}
