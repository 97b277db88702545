import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { ImportEntry, ImportPreview, ImportSummary } from '../../types/loginImport';
import { formatCount } from '../../utils/formatCount';
import { listRowsWithUnsavedSecrets } from '../../utils/logins/importEntries';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { StatusHeader } from '../StatusHeader';
import type { StatusMessageProps } from '../StatusMessage';
import { UnsavedRowGroup } from './UnsavedRowGroup';

interface ImportSummaryViewProps {
    preview: ImportPreview;
    selectedEntries: ReadonlySet<ImportEntry>;
    summary: ImportSummary;
    isCancelled: boolean;
}

function describeEarlyStop(isCancelled: boolean): StatusMessageProps {
    return isCancelled
        ? { icon: TriangleAlert, title: 'Import cancelled', message: 'Go back to the preview to import the rest.' }
        : {
              icon: TriangleAlert,
              title: 'The import stopped early',
              message: 'Check that your device has free storage, then go back to the preview and import the rest.',
          };
}

/** Says what to do with a file whose selected logins are all stored. */
export function describeFinishedImport(unsavedRowCount: number): StatusMessageProps {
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
export function ImportSummaryView({
    preview,
    selectedEntries,
    summary,
    isCancelled,
}: ImportSummaryViewProps): ReactNode {
    const { addedCount, updatedCount, failedCount } = summary;
    const unsavedRows = listRowsWithUnsavedSecrets(preview, selectedEntries);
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
            <StatusHeader
                {...(failedCount > 0 ? describeEarlyStop(isCancelled) : describeFinishedImport(unsavedRows.length))}
            />
            <UnsavedRowGroup rows={unsavedRows} />
            <RowGroup title="Summary">
                {outcomes.map(
                    ([count, noun, outcome]) =>
                        count > 0 && <ItemRow key={outcome} title={`${formatCount(count, noun)} ${outcome}`} />,
                )}
            </RowGroup>
        </ScrollBody>
    );
}
