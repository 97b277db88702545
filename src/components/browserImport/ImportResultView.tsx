import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import { useAppSelector } from '../../hooks/storeHooks';
import { countSelectedItems, type LoginPlan } from '../../store/browserImport/importPlan';
import type { ImportResult, PartResult } from '../../store/browserImport/runImport';
import { selectDisplayedSpaces } from '../../store/spaces/spaceSelectors';
import type { OmittedRow } from '../../types/loginImport';
import type { Space } from '../../types/records';
import type { SkippedFiles } from '../../utils/browserImport/exportFile';
import { formatCount } from '../../utils/formatCount';
import { listRowsWithUnsavedSecrets } from '../../utils/logins/importEntries';
import { ItemRow } from '../ItemRow';
import { describeFinishedImport } from '../logins/ImportSummaryView';
import { UnsavedRowGroup } from '../logins/UnsavedRowGroup';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../ScrollBody';
import { StatusHeader } from '../StatusHeader';
import type { StatusMessageProps } from '../StatusMessage';
import { describeOmissions, getPartTitle, PART_LABELS } from './partLabels';
import { SkippedFileGroup } from './SkippedFileGroup';

interface ImportResultViewProps {
    result: ImportResult;
    skippedFiles: SkippedFiles;
}

/** Returns null if the passwords were left out as a whole. */
function listUnsavedRows({ preview, isSelected, selectedEntries }: LoginPlan): OmittedRow[] | null {
    return preview && isSelected ? listRowsWithUnsavedSecrets(preview, selectedEntries) : null;
}

function describeEarlyStop({ status, failureMessage }: ImportResult): StatusMessageProps {
    const advice = 'What is listed as imported stays. Go back to the preview to import the rest.';
    return status === 'cancelled'
        ? { icon: TriangleAlert, title: 'Import cancelled', message: advice }
        : { icon: TriangleAlert, title: 'The import stopped early', message: `${failureMessage} ${advice}` };
}

/** Tells the user to delete the file only if Atoll has every secret in it. */
function describeOutcome(
    { result, skippedFiles }: ImportResultViewProps,
    unsavedRows: OmittedRow[] | null,
): StatusMessageProps {
    if (result.status !== 'finished') {
        return describeEarlyStop(result);
    }
    const loginResult = result.partResults.find(({ part }) => part.kind === 'logins');
    const lacksLogins = loginResult && (!unsavedRows || loginResult.storedCount < countSelectedItems(loginResult.part));
    if (lacksLogins || skippedFiles.refusals.length > 0) {
        return {
            icon: TriangleAlert,
            title: 'Part of the file is imported',
            message: 'Keep the file if you need the rest.',
        };
    }
    // Another file of the archive can be an attachment, or a list of secure notes.
    if (unsavedRows?.length === 0 && (skippedFiles.hasPaymentCards || skippedFiles.otherFileNames.length > 0)) {
        const message =
            "Anyone who has the file can read your passwords. Delete it, unless you need what wasn't imported.";
        return { icon: CircleCheck, title: 'Import finished', message };
    }
    return unsavedRows
        ? describeFinishedImport(unsavedRows.length)
        : {
              icon: CircleCheck,
              title: 'Import finished',
              message: 'Importing a newer export later adds only what is new.',
          };
}

function describePartResult({ part, storedCount }: PartResult, spaces: readonly Space[], isFinished: boolean): string {
    const { noun } = PART_LABELS[part.kind];
    const spaceName = spaces.find(({ id }) => id === part.destination.spaceId)?.name ?? 'a deleted Space';
    const folderPath = part.kind === 'bookmarks' && !part.summary.isAtollExport ? ` › ${IMPORT_FOLDER_NAME}` : '';
    const remainingCount = countSelectedItems(part) - storedCount;
    // Another part of the export can have stored the same items since the preview.
    const remainderLabel = isFinished ? 'found already saved' : 'still to import';
    const lines = [
        storedCount > 0
            ? `${formatCount(storedCount, noun)} imported into ${spaceName}${folderPath}`
            : 'Nothing imported',
        remainingCount > 0 && `${formatCount(remainingCount, noun)} ${remainderLabel}`,
        describeOmissions(part),
    ];
    return lines.filter(Boolean).join('\n');
}

/** Accounts for every part and file of an export after an import, however it ended. */
export function ImportResultView(props: ImportResultViewProps): ReactNode {
    const spaces = useAppSelector(selectDisplayedSpaces);
    const { partResults, status } = props.result;
    const parts = partResults.map(({ part }) => part);
    const loginPart = parts.find(part => part.kind === 'logins');
    const unsavedRows = loginPart ? listUnsavedRows(loginPart) : null;
    return (
        <ScrollBody>
            <StatusHeader {...describeOutcome(props, unsavedRows)} />
            <UnsavedRowGroup rows={unsavedRows ?? []} />
            <RowGroup title="Summary">
                {partResults.map((partResult, index) => (
                    <ItemRow
                        key={index}
                        title={getPartTitle(partResult.part, parts)}
                        description={describePartResult(partResult, spaces, status === 'finished')}
                        icon={PART_LABELS[partResult.part.kind].icon}
                    />
                ))}
            </RowGroup>
            <SkippedFileGroup {...props.skippedFiles} />
        </ScrollBody>
    );
}
