import { useState } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { exportLogins, type ExportSummary } from '../../store/logins/exportThunks';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import { formatCount } from '../../utils/formatCount';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useReportedAction } from '../useReportedAction';

interface LoginExport {
    /** From 0 to 1, or null while no export runs. */
    exportProgress: number | null;
    startExport(): Promise<void>;
}

function describeExport({ exportedCount, unreadableCount }: ExportSummary): string {
    const omission =
        unreadableCount > 0
            ? ` ${formatCount(unreadableCount, 'login')} had a password, note or code that couldn't be read.`
            : '';
    return `Exported ${formatCount(exportedCount, 'login')}.${omission}`;
}

/** Exports a Space's logins after a warning. */
export function useLoginExport(spaceId: string): LoginExport {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const [percent, setPercent] = useState<number | null>(null);

    const startExport = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: `Export the passwords in ${spaceName}?`,
            message:
                "The file isn't encrypted. Anyone who has it can read your passwords, so delete it once you've used it.",
            confirmLabel: 'Export',
        });
        if (isConfirmed) {
            await runAction(async () => {
                // Whole percentages keep a large export to a hundred renders.
                const summary = await dispatch(
                    exportLogins(spaceId, progress => setPercent(Math.round(progress * 100))),
                );
                return summary ? describeExport(summary) : undefined;
            }, "Couldn't export your passwords. Check that your device has free storage.");
            setPercent(null);
        }
    };
    return { exportProgress: percent === null ? null : percent / 100, startExport };
}
