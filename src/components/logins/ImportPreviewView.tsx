import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../store/logins/importThunks';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { describeOmissions } from '../../utils/loginLabels';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';
import { ImportEntryList } from './ImportEntryList';
import { SkippedRowList } from './SkippedRowList';

interface ImportPreviewViewProps extends Omit<ComponentProps<typeof ImportEntryList>, 'entries'> {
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
    return (
        <>
            <View style={styles.header}>
                {omissions !== '' && (
                    <AppText variant="caption" tone="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                        {omissions}
                    </AppText>
                )}
                {skippedRows.length > 0 && (
                    <SegmentedControl
                        label="Rows to show"
                        segments={sections}
                        value={section}
                        onValueChange={setSection}
                    />
                )}
            </View>
            {section === 'logins' ? (
                <ImportEntryList entries={entries} {...selectionProps} />
            ) : (
                <SkippedRowList rows={skippedRows} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
