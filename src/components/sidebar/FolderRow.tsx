import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderClosed from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useNameLineCount } from '../../hooks/sidebar/useSidebarItem';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { setFolderCollapsed } from '../../store/sidebar/folderThunks';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { ROW_ICON_SIZE, ROW_TEXT_PROPS, rowStyles } from './rowStyles';
import { SidebarRow } from './SidebarRow';

interface FolderRowProps {
    folderId: string;
    depth: number;
    pageCount: number;
}

function FolderRowView({ folderId, depth, pageCount }: FolderRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const nameLineCount = useNameLineCount();
    const isMultiSelecting = useAppSelector(selectIsMultiSelecting);
    const folder = useAppSelector(state => state.records.folders.get(folderId));
    if (!folder) {
        return null;
    }
    const { name, isCollapsed } = folder;
    const FolderIcon = isCollapsed ? FolderClosed : FolderOpen;
    const Chevron = isCollapsed ? ChevronRight : ChevronDown;
    const toggleFolder = (): unknown => dispatch(setFolderCollapsed(folderId, !isCollapsed));
    const toggleButton = (
        <IconAction
            icon={Chevron}
            label={`${isCollapsed ? 'Expand' : 'Collapse'} ${name}`}
            size={16}
            tone="secondaryText"
            onPress={toggleFolder}
        />
    );
    return (
        <SidebarRow
            itemId={folderId}
            label={name}
            accessibilityHint={`Folder with ${formatCount(pageCount, 'page')}`}
            aria-expanded={!isCollapsed}
            depth={depth}
            icon={<FolderIcon size={ROW_ICON_SIZE} strokeWidth={1.75} color={palette.text} />}
            trailing={isMultiSelecting && toggleButton}
            onPress={toggleFolder}>
            <AppText {...ROW_TEXT_PROPS} numberOfLines={nameLineCount} variant="button" style={rowStyles.title}>
                {name}
            </AppText>
            {!isMultiSelecting && (
                <>
                    <AppText {...ROW_TEXT_PROPS} variant="caption" tone="secondaryText">
                        {pageCount}
                    </AppText>
                    <View style={styles.chevron}>
                        <Chevron size={16} color={palette.secondaryText} />
                    </View>
                </>
            )}
        </SidebarRow>
    );
}

/** The row of a folder, with the number of pages in it. A tap collapses or expands it. */
export const FolderRow = memo(FolderRowView);

const styles = StyleSheet.create({
    // Aligns with the close buttons of the rows around it.
    chevron: { marginRight: 14 },
});
