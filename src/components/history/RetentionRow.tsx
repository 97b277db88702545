import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useEffect, useState, type ReactNode } from 'react';
import { useDialogs, type ConfirmationOptions } from '../../context/DialogsContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useReportedAction } from '../../hooks/useReportedAction';
import type { ExpiredCounts } from '../../storage/retention';
import { changeRetentionPeriod, countExpiredItems, readRetentionPeriod } from '../../store/history/retention';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../../store/notice/reportFailure';
import type { RetentionPeriod } from '../../types/history';
import { formatCount } from '../../utils/formatCount';
import { ChoiceRow, type Choice } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';

const LABEL_BY_PERIOD: Record<RetentionPeriod, string> = { month: '30 days', year: '1 year', forever: 'Forever' };

const PERIOD_CHOICES = (['month', 'year', 'forever'] as const).map((value): Choice<RetentionPeriod> => ({
    value,
    label: LABEL_BY_PERIOD[value],
}));

function buildConfirmation(
    period: RetentionPeriod,
    { historyEntryCount, archivedTabCount }: ExpiredCounts,
): ConfirmationOptions {
    const title = `Keep only ${LABEL_BY_PERIOD[period]}?`;
    const expiredItems = [
        historyEntryCount > 0 && formatCount(historyEntryCount, 'visited page'),
        archivedTabCount > 0 && formatCount(archivedTabCount, 'archived tab'),
    ].filter(Boolean);
    if (expiredItems.length === 0) {
        const message = "Nothing is that old yet. This Space's history and archived tabs are deleted once they are.";
        return { title, message, confirmLabel: 'Turn On' };
    }
    const message = `This deletes ${expiredItems.join(' and ')} now, and others as they reach that age. This can't be undone.`;
    return { title, message, confirmLabel: 'Delete', isDestructive: true };
}

interface RetentionRowProps {
    spaceId: string;
}

/** How long a Space keeps its history and archived tabs on this device. */
export function RetentionRow({ spaceId }: RetentionRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const [period, setPeriod] = useState<RetentionPeriod>();

    useEffect(() => {
        dispatch(readRetentionPeriod(spaceId)).then(setPeriod, error =>
            dispatch(reportFailure(error, "Couldn't read how long history is kept. Open this screen again.")),
        );
    }, [dispatch, spaceId]);

    const confirmAndChange = async (newPeriod: RetentionPeriod): Promise<void> => {
        if (newPeriod !== 'forever') {
            const expiredCounts = await dispatch(countExpiredItems(spaceId, newPeriod));
            if (!(await dialogs.askConfirmation(buildConfirmation(newPeriod, expiredCounts)))) {
                return;
            }
        }
        setPeriod(newPeriod);
        try {
            await dispatch(changeRetentionPeriod(spaceId, newPeriod));
        } finally {
            setPeriod(await dispatch(readRetentionPeriod(spaceId)));
        }
    };

    return (
        period && (
            <RowGroup footnote="On this device only. Open tabs and saved pages are never deleted.">
                <ChoiceRow
                    title="Keep history and archived tabs"
                    icon={CalendarClock}
                    choices={PERIOD_CHOICES}
                    value={period}
                    onValueChange={newPeriod => runAction(() => confirmAndChange(newPeriod), SAVE_FAILURE_MESSAGE)}
                />
            </RowGroup>
        )
    );
}
