import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFolderChoices } from '../../hooks/sidebar/useFolderChoices';
import { useFolderPrompt } from '../../hooks/sidebar/useFolderPrompt';
import { useAppSelector } from '../../hooks/storeHooks';
import { useScrollToRow } from '../../hooks/useScrollToRow';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import { SPACING } from '../../theme/tokens';
import { formatFolderPath, getIndentWidth, type FolderChoice } from '../../utils/sidebar/folders';
import { getParentFolder } from '../../utils/sidebar/folderTree';
import { renderAppScrollView } from '../AppScrollView';
import { AppText } from '../AppText';
import { GroupCell } from '../GroupCell';
import { GroupHeading } from '../GroupHeading';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { FolderChoiceRow } from './FolderChoiceRow';

interface FolderPickerProps {
    spaceId: string;
    /** When given, even as null, the rows are radio buttons; otherwise each is an action. */
    selectedFolderId?: string | null;
    /** These folders and their subfolders are not listed. */
    excludedIds?: string[];
    /** Scrolls with the list, above its search field. */
    header: ReactNode;
    /** Also called with a folder that the user has just created. */
    onChooseFolder: (folderId: string) => unknown;
}

const MIN_FULL_INDENT_WINDOW_WIDTH = 375;

const CONTROL_PROPS = { size: 18, tone: 'secondaryText' } as const;

/** A Space's recent folders and its collapsible folder tree, with search, in which a folder can be created in place. */
export function FolderPicker(props: FolderPickerProps): ReactNode {
    const { spaceId, selectedFolderId, excludedIds, header, onChooseFolder } = props;
    const askToCreateFolder = useFolderPrompt(spaceId);
    const spaceName = useAppSelector(state => selectScopeName(state, { spaceId, isPrivate: false }));
    const isNarrow = useWindowDimensions().width < MIN_FULL_INDENT_WINDOW_WIDTH;
    const [query, setQuery] = useState('');
    const isSearching = query.trim() !== '';
    const { tree, choices, recentChoices, expandedIds, toggleFolder, expandAncestors } = useFolderChoices({
        spaceId,
        query: query.trim(),
        selectedFolderId,
        excludedIds,
    });
    const [scrollTargetId, setScrollTargetId] = useState<string | null>(null);
    const scrollTargetIndex = isSearching ? -1 : choices.findIndex(({ folder }) => folder.id === scrollTargetId);
    const scrollProps = useScrollToRow<FolderChoice>(scrollTargetIndex, () => setScrollTargetId(null));

    const chooseAndReveal = (folderId: string): unknown => {
        expandAncestors(folderId);
        setScrollTargetId(folderId);
        return onChooseFolder(folderId);
    };
    const addFolder = async (parentId: string | null): Promise<void> => {
        const folderId = await askToCreateFolder(parentId);
        if (folderId) {
            setQuery('');
            chooseAndReveal(folderId);
        }
    };
    const getIsSelected = (folderId: string): boolean | undefined =>
        selectedFolderId === undefined ? undefined : folderId === selectedFolderId;

    const renderRecentChoice = ({ folder }: FolderChoice): ReactNode => {
        const path = formatFolderPath(tree, folder);
        const parent = getParentFolder(tree, folder.id);
        return (
            <FolderChoiceRow
                key={folder.id}
                name={folder.name}
                label={`Recent: ${path}`}
                description={parent ? `In ${parent.name}` : undefined}
                isSelected={getIsSelected(folder.id)}
                onPress={() => onChooseFolder(folder.id)}
            />
        );
    };
    const renderChoice = ({ folder, depth, hasSubfolders }: FolderChoice): ReactNode => {
        const path = formatFolderPath(tree, folder);
        const isExpanded = expandedIds.has(folder.id);
        const controls = (
            <>
                {hasSubfolders && !isSearching && (
                    <IconAction
                        {...CONTROL_PROPS}
                        icon={isExpanded ? ChevronDown : ChevronRight}
                        label={`${isExpanded ? 'Collapse' : 'Expand'} ${path}`}
                        onPress={() => toggleFolder(folder.id)}
                    />
                )}
                <IconAction
                    {...CONTROL_PROPS}
                    icon={Plus}
                    label={`New folder in ${path}`}
                    onPress={() => addFolder(folder.id)}
                />
            </>
        );
        return (
            <FolderChoiceRow
                name={folder.name}
                label={path}
                description={isSearching && depth > 0 ? path : undefined}
                indentWidth={isSearching ? 0 : getIndentWidth(depth, isNarrow)}
                isSelected={getIsSelected(folder.id)}
                trailing={controls}
                onPress={() => (isSearching ? chooseAndReveal(folder.id) : onChooseFolder(folder.id))}
            />
        );
    };
    return (
        <FlatList
            {...scrollProps}
            data={choices}
            keyExtractor={({ folder }) => folder.id}
            renderScrollComponent={renderAppScrollView}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item, index }) => (
                <View style={styles.inset}>
                    <GroupCell isFirst={false} isLast={index === choices.length - 1}>
                        {renderChoice(item)}
                    </GroupCell>
                </View>
            )}
            ListHeaderComponent={
                <>
                    {/* The keyboard leaves little room, so the results of a search take that of the header. */}
                    {!isSearching && (
                        <View style={[styles.inset, styles.header]}>
                            {header}
                            {recentChoices.length > 0 && (
                                <RowGroup title="Recent">{recentChoices.map(renderRecentChoice)}</RowGroup>
                            )}
                        </View>
                    )}
                    <View style={styles.inset}>
                        <GroupHeading title={`Folders in ${spaceName}`} />
                    </View>
                    {tree.rootFolders.length > 0 && (
                        <SearchField label="Search folders" value={query} onChangeText={setQuery} />
                    )}
                    <View style={styles.inset}>
                        <GroupCell isFirst isLast={choices.length === 0}>
                            <ItemRow title="New Folder" icon={FolderPlus} onPress={() => addFolder(null)} />
                        </GroupCell>
                    </View>
                </>
            }
            ListFooterComponent={
                isSearching && choices.length === 0 ? (
                    <AppText tone="secondaryText" isCentered style={styles.note}>
                        No folder matches your search.
                    </AppText>
                ) : null
            }
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
    inset: { paddingHorizontal: SPACING.lg },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
    note: { padding: SPACING.lg },
});
