import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../store/logins/importThunks';
import { SPACING } from '../../theme/tokens';
import { describeOmissions } from '../../utils/logins/loginLabels';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';
import { ImportEntryList } from './ImportEntryList';
import { SkippedRowList } from './SkippedRowList';

interface ImportPreviewViewProps extends Omit<ComponentProps<typeof ImportEntryList>, 'entries' | 'header'> {
    preview: ImportPreview;
}

/** What a CSV file holds: its logins, its skipped rows, and the counts of what Atoll does not import. */
export function ImportPreviewView({ preview, ...selectionProps }: ImportPreviewViewProps): ReactNode {
    const { entries, skippedRows } = preview;
    const [section, setSection] = useState(entries.length > 0 ? 'logins' : 'skipped');
    const omissions = describeOmissions(preview);
    const sections = [
        { value: 'logins', label: `Logins (${entries.length})` },
        { value: 'skipped', label: `Skipped (${skippedRows.length})` },
    ];
    const header = (
        <View style={styles.header}>
            {omissions !== '' && (
                <AppText variant="caption" tone="secondaryText" style={styles.omissions}>
                    {omissions}
                </AppText>
            )}
            {skippedRows.length > 0 && (
                <SegmentedControl label="Rows to show" segments={sections} value={section} onValueChange={setSection} />
            )}
        </View>
    );
    return section === 'logins' ? (
        <ImportEntryList header={header} entries={entries} {...selectionProps} />
    ) : (
        <SkippedRowList header={header} rows={skippedRows} />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
    omissions: { paddingHorizontal: SPACING.xs },
});
