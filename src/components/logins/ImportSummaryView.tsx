import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { ImportPreview, ImportSummary } from '../../store/logins/importThunks';
import { formatCount } from '../../utils/formatCount';
import { describeOmissions } from '../../utils/logins/loginLabels';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { StatusMessage } from '../StatusMessage';

interface ImportSummaryViewProps {
    preview: ImportPreview;
    summary: ImportSummary;
}

/** Accounts for every login and row of an imported file. */
export function ImportSummaryView({ preview, summary }: ImportSummaryViewProps): ReactNode {
    const { addedCount, replacedCount, failedCount } = summary;
    const duplicateCount = preview.entries.filter(entry => entry.status === 'duplicate').length;
    const unselectedCount = preview.entries.length - addedCount - replacedCount - failedCount - duplicateCount;
    const outcomes: [count: number, noun: string, outcome: string][] = [
        [addedCount, 'login', 'added'],
        [replacedCount, 'password', 'replaced'],
        [failedCount, 'login', 'not saved'],
        [duplicateCount, 'duplicate', 'left out'],
        [unselectedCount, 'login', 'not selected'],
        [preview.skippedRows.length, 'row', 'skipped'],
    ];
    return (
        <ScrollBody>
            {failedCount > 0 ? (
                <StatusMessage
                    icon={TriangleAlert}
                    title="The import stopped early"
                    message="Check that your device has free storage, then import the same file again to add the rest."
                />
            ) : (
                <StatusMessage
                    icon={CircleCheck}
                    title="Import finished"
                    message="Delete the CSV file now. Anyone who has it can read your passwords."
                />
            )}
            <RowGroup footnote={describeOmissions(preview)}>
                {outcomes.map(
                    ([count, noun, outcome]) =>
                        count > 0 && <ItemRow key={outcome} title={`${formatCount(count, noun)} ${outcome}`} />,
                )}
            </RowGroup>
        </ScrollBody>
    );
}
