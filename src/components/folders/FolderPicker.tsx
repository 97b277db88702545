import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFolderPrompt } from '../../hooks/sidebar/useFolderPrompt';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import { selectSpaceContents } from '../../store/tabs/spaceContentsSelectors';
import { SPACING } from '../../theme/tokens';
import { formatFolderPath, getIndentWidth, listFolderChoices, type FolderChoice } from '../../utils/sidebar/folders';
import { AppText } from '../AppText';
import { GroupCell } from '../GroupCell';
import { GroupHeading } from '../GroupHeading';
import { IconAction } from '../IconAction';
import { IconBadge } from '../IconBadge';
import { ItemRow } from '../ItemRow';
import { SearchField } from '../SearchField';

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

/** A Space's folder tree, with search, in which a folder can be created in place. */
export function FolderPicker(props: FolderPickerProps): ReactNode {
    const { spaceId, selectedFolderId, excludedIds, header, onChooseFolder } = props;
    const askToCreateFolder = useFolderPrompt(spaceId);
    const tree = useAppSelector(state => selectSpaceContents(state, spaceId));
    const spaceName = useAppSelector(state => selectScopeName(state, { spaceId, isPrivate: false }));
    const [query, setQuery] = useState('');
    const choices = useMemo(() => listFolderChoices(tree, query, excludedIds), [tree, query, excludedIds]);
    const isSearching = query.trim() !== '';

    const addFolder = async (parentId: string | null): Promise<void> => {
        const folderId = await askToCreateFolder(parentId);
        if (folderId) {
            setQuery('');
            onChooseFolder(folderId);
        }
    };
    const renderChoice = ({ folder, depth }: FolderChoice): ReactNode => {
        const path = formatFolderPath(tree, folder);
        return (
            <ItemRow
                title={folder.name}
                label={path}
                description={isSearching && depth > 0 ? path : undefined}
                isSingleLine
                kind={selectedFolderId === undefined ? 'action' : 'radio'}
                isChecked={folder.id === selectedFolderId}
                leading={
                    <View style={{ marginLeft: getIndentWidth(isSearching ? 0 : depth) }}>
                        <IconBadge icon={FolderIcon} tone={folder.id === selectedFolderId ? 'accent' : 'text'} />
                    </View>
                }
                trailing={
                    <IconAction
                        icon={Plus}
                        label={`New folder in ${path}`}
                        size={18}
                        tone="secondaryText"
                        onPress={() => addFolder(folder.id)}
                    />
                }
                onPress={() => onChooseFolder(folder.id)}
            />
        );
    };
    return (
        <FlatList
            data={choices}
            keyExtractor={({ folder }) => folder.id}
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
                    {!isSearching && <View style={[styles.inset, styles.header]}>{header}</View>}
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
