import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { ImportEntry, ImportStatus } from '../../types/loginImport';
import { formatCount } from '../../utils/formatCount';
import { selectSafeEntries, toggleImportEntry } from '../../utils/logins/importEntries';
import { describeAccount, describeRow, formatUsername } from '../../utils/logins/loginLabels';
import { createImportEntrySearch } from '../../utils/logins/loginSearch';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { GroupedList } from '../GroupedList';
import { ItemRow } from '../ItemRow';
import { SearchField } from '../SearchField';

const STATUS_NOTES: Record<ImportStatus, string> = {
    conflict: 'Replaces a different password or code',
    repair: "Restores what can't be read",
    extension: 'Adds a note or code to the saved login',
    new: '',
    duplicate: 'Already saved or listed above',
};

interface ImportEntryListProps {
    /** Scrolls with the rows. */
    header: ReactNode;
    entries: ImportEntry[];
    selectedEntries: ReadonlySet<ImportEntry>;
    onSelectionChange: (selectedEntries: ReadonlySet<ImportEntry>) => void;
}

/** The logins of a file, to search and choose from. Select All never selects a replacement. */
export function ImportEntryList({
    header,
    entries,
    selectedEntries,
    onSelectionChange,
}: ImportEntryListProps): ReactNode {
    const [searchQuery, setSearchQuery] = useState('');
    const searchEntries = useMemo(() => createImportEntrySearch(entries), [entries]);
    const shownEntries = useMemo(() => searchEntries(searchQuery), [searchEntries, searchQuery]);
    const hasShownSelection = shownEntries.some(entry => selectedEntries.has(entry));
    const conflictCount = shownEntries.filter(entry => entry.status === 'conflict').length;

    const toggleShownEntries = (): void => {
        const otherEntries = new Set(selectedEntries);
        shownEntries.forEach(entry => otherEntries.delete(entry));
        onSelectionChange(hasShownSelection ? otherEntries : selectSafeEntries(shownEntries, selectedEntries));
    };
    const renderEntry = (entry: ImportEntry): ReactNode => {
        const isSelectable = entry.status !== 'duplicate';
        const lines = [
            formatUsername(entry.username),
            entry.hasAlternative && describeRow(entry),
            STATUS_NOTES[entry.status],
            entry.hasAlternative && 'Choose one row for this account',
        ];
        return (
            <ItemRow
                title={formatOrigin(entry.origin)}
                description={lines.filter(Boolean).join('\n')}
                label={describeAccount(entry) + (entry.hasAlternative ? `, ${describeRow(entry)}` : '')}
                kind={isSelectable ? 'checkbox' : 'action'}
                isChecked={selectedEntries.has(entry)}
                onPress={isSelectable ? () => onSelectionChange(toggleImportEntry(selectedEntries, entry)) : undefined}
            />
        );
    };

    return (
        <GroupedList
            items={shownEntries}
            renderRow={renderEntry}
            ListHeaderComponent={
                <>
                    {header}
                    <SearchField
                        label="Search this file"
                        hasPageMargin={false}
                        value={searchQuery}
                        onChangeText={setSearchQuery}
                    />
                    <View style={styles.summary}>
                        <AppText variant="caption" tone="secondaryText" style={styles.counts}>
                            {formatCount(shownEntries.length, 'login')}
                            {conflictCount > 0 && `, ${conflictCount} different from yours`}
                        </AppText>
                        <ActionButton
                            variant="plain"
                            label={hasShownSelection ? 'Select None' : 'Select All'}
                            onPress={toggleShownEntries}
                        />
                    </View>
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
    counts: { flex: 1 },
});
