import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { ImportEntry, ImportStatus } from '../../types/logins';
import { toggleSetMember } from '../../utils/collections';
import { formatCount } from '../../utils/formatCount';
import { describeAccount, formatUsername } from '../../utils/logins/loginLabels';
import { createImportEntrySearch } from '../../utils/logins/loginSearch';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { GroupedList } from '../GroupedList';
import { ItemRow } from '../ItemRow';
import { SearchField } from '../SearchField';

const STATUS_NOTES: Record<ImportStatus, string> = {
    new: '',
    conflict: '\nReplaces a different password',
    duplicate: '\nAlready saved or listed above',
};

interface ImportEntryListProps {
    /** Scrolls with the rows. */
    header: ReactNode;
    entries: ImportEntry[];
    selectedEntries: ReadonlySet<ImportEntry>;
    onSelectionChange: (selectedEntries: ReadonlySet<ImportEntry>) => void;
}

/** The logins of a CSV file, to search and choose from. Select All never selects a replacement. */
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
        const selection = new Set(selectedEntries);
        for (const entry of shownEntries) {
            if (hasShownSelection) {
                selection.delete(entry);
            } else if (entry.status === 'new') {
                selection.add(entry);
            }
        }
        onSelectionChange(selection);
    };
    const renderEntry = (entry: ImportEntry): ReactNode => (
        <ItemRow
            title={formatOrigin(entry.origin)}
            description={`${formatUsername(entry.username)}${STATUS_NOTES[entry.status]}`}
            label={describeAccount(entry)}
            kind={entry.status === 'duplicate' ? 'action' : 'checkbox'}
            isChecked={selectedEntries.has(entry)}
            onPress={
                entry.status === 'duplicate'
                    ? undefined
                    : () => onSelectionChange(toggleSetMember(selectedEntries, entry))
            }
        />
    );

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
                            {conflictCount > 0 && `, ${conflictCount} with a different password`}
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
