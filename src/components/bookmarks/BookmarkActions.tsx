import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useReportedAction } from '../../hooks/useReportedAction';
import { exportBookmarks } from '../../store/bookmarks/bookmarkThunks';
import { selectSpaceTabs } from '../../store/tabs/tabSelectors';
import type { Space } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { isSavedTab } from '../../utils/records/tabs';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { SpaceChooser } from '../spaces/SpaceChooser';

interface BookmarkActionsProps {
    space: Space;
    onChooseSpace: (spaceId: string) => void;
    onImport: () => Promise<void>;
}

/** Import, export, and the Space that both apply to. */
export function BookmarkActions({ space, onChooseSpace, onImport }: BookmarkActionsProps): ReactNode {
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const savedPageCount = useAppSelector(state => selectSpaceTabs(state, space.id)).filter(isSavedTab).length;
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const exportFile = (): Promise<void> =>
        runAction(async () => {
            const isSaved = await dispatch(exportBookmarks(space.id));
            return isSaved ? `Exported ${formatCount(savedPageCount, 'bookmark')}` : undefined;
        }, "Couldn't export your bookmarks. Check that your device has free storage.");

    // A second tap must not ask for another system picker while the first is opening.
    const runExclusively = (action: () => Promise<void>): Promise<void> => {
        setIsPickerOpen(true);
        return action().finally(() => setIsPickerOpen(false));
    };

    return (
        <ScrollBody>
            <RowGroup footnote={`Imports go into the folder “${IMPORT_FOLDER_NAME}”. You see a preview first.`}>
                <ItemRow
                    title={`Import into ${space.name}`}
                    description="An HTML file exported from Chrome, Safari, Firefox or another browser"
                    icon={FileDown}
                    kind="link"
                    isDisabled={isPickerOpen}
                    onPress={() => runExclusively(onImport)}
                />
                {savedPageCount === 0 ? (
                    <ItemRow
                        title="Nothing to export"
                        description="Pin a page or save it to a folder first"
                        icon={FileUp}
                    />
                ) : (
                    <ItemRow
                        title={`Export from ${space.name}`}
                        description={`${formatCount(savedPageCount, 'page')} from Pinned and Folders, as an HTML file`}
                        icon={FileUp}
                        kind="link"
                        isDisabled={isPickerOpen}
                        onPress={() => runExclusively(exportFile)}
                    />
                )}
            </RowGroup>
            <SpaceChooser title="Space" selectedSpaceId={space.id} onChooseSpace={onChooseSpace} />
        </ScrollBody>
    );
}
