import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { ImportEntry, ImportPreview, ImportSummary } from '../../types/loginImport';
import { formatCount } from '../../utils/formatCount';
import { listRowsWithUnsavedSecrets } from '../../utils/logins/importEntries';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { StatusMessage, type StatusMessageProps } from '../StatusMessage';
import { OmittedRowItem } from './OmittedRowItem';

const MAX_NAMED_ROW_COUNT = 5;

interface ImportSummaryViewProps {
    preview: ImportPreview;
    selectedEntries: ReadonlySet<ImportEntry>;
    summary: ImportSummary;
}

function describeResult(failedCount: number, unsavedRowCount: number): StatusMessageProps {
    if (failedCount > 0) {
        return {
            icon: TriangleAlert,
            title: 'The import stopped early',
            message: 'Check that your device has free storage, then go back to the list and import the rest.',
        };
    }
    if (unsavedRowCount > 0) {
        return {
            icon: TriangleAlert,
            title: `Imported, except for ${formatCount(unsavedRowCount, 'row')}`,
            message:
                "The rows below hold secrets that Atoll didn't save. Keep them elsewhere before you delete the file.",
        };
    }
    return {
        icon: CircleCheck,
        title: 'Import finished',
        message: 'Delete the file now. Anyone who has it can read your passwords.',
    };
}

/** Accounts for every login and row of an imported file, starting with the secrets that only the file has. */
export function ImportSummaryView({ preview, selectedEntries, summary }: ImportSummaryViewProps): ReactNode {
    const { addedCount, updatedCount, failedCount } = summary;
    const unsavedRows = listRowsWithUnsavedSecrets(preview, selectedEntries);
    const unnamedRowCount = unsavedRows.length - MAX_NAMED_ROW_COUNT;
    const duplicateCount = preview.entries.filter(entry => entry.status === 'duplicate').length;
    const unselectedCount = preview.entries.length - addedCount - updatedCount - failedCount - duplicateCount;
    const outcomes: [count: number, noun: string, outcome: string][] = [
        [addedCount, 'login', 'added'],
        [updatedCount, 'login', 'updated'],
        [failedCount, 'login', 'not saved'],
        [duplicateCount, 'duplicate', 'left out'],
        [unselectedCount, 'login', 'not selected'],
        [preview.skippedRows.length, 'row', 'skipped'],
    ];
    return (
        <ScrollBody>
            <StatusMessage {...describeResult(failedCount, unsavedRows.length)} />
            {unsavedRows.length > 0 && (
                <RowGroup
                    title="Only in the file"
                    footnote={unnamedRowCount > 0 ? `The list has ${formatCount(unnamedRowCount, 'more row')}.` : ''}>
                    {unsavedRows.slice(0, MAX_NAMED_ROW_COUNT).map(row => (
                        <OmittedRowItem key={row.rowNumber} row={row} />
                    ))}
                </RowGroup>
            )}
            <RowGroup>
                {outcomes.map(
                    ([count, noun, outcome]) =>
                        count > 0 && <ItemRow key={outcome} title={`${formatCount(count, noun)} ${outcome}`} />,
                )}
            </RowGroup>
        </ScrollBody>
    );
}
