import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { ImportPreview } from '../../types/loginImport';
import { hasImportableEntry, sortByRowNumber } from '../../utils/logins/importEntries';
import { GroupedList } from '../GroupedList';
import { SegmentedControl } from '../SegmentedControl';
import { ImportEntryList } from './ImportEntryList';
import { OmittedRowItem } from './OmittedRowItem';

interface ImportPreviewViewProps extends Omit<ComponentProps<typeof ImportEntryList>, 'entries' | 'header'> {
    preview: ImportPreview;
}

/** What a file holds: its logins, and the rows that an import leaves out wholly or in part. */
export function ImportPreviewView({ preview, ...selectionProps }: ImportPreviewViewProps): ReactNode {
    const { entries, skippedRows, partialRows } = preview;
    const omittedRows = useMemo(() => sortByRowNumber([...skippedRows, ...partialRows]), [skippedRows, partialRows]);
    const [section, setSection] = useState(
        hasImportableEntry(preview) || omittedRows.length === 0 ? 'logins' : 'omitted',
    );
    const sections = [
        { value: 'logins', label: `Logins (${entries.length})` },
        { value: 'omitted', label: `Left Out (${omittedRows.length})` },
    ];
    const header = (
        <View style={styles.header}>
            {omittedRows.length > 0 && (
                <SegmentedControl label="Rows to show" segments={sections} value={section} onValueChange={setSection} />
            )}
        </View>
    );
    return section === 'logins' ? (
        <ImportEntryList header={header} entries={entries} {...selectionProps} />
    ) : (
        <GroupedList items={omittedRows} renderRow={row => <OmittedRowItem row={row} />} ListHeaderComponent={header} />
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: SPACING.sm },
});
