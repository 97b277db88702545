import { markErasurePending } from '../../storage/eraseDeletedText';
import {
    countExpiredRows,
    deleteExpiredSnapshots,
    deleteRetentionPolicy,
    readExpiredTabs,
    readRetentionPolicies,
    writeRetentionPolicy,
    type ExpiredCounts,
} from '../../storage/retention';
import type { RetentionPeriod, RetentionPolicy } from '../../types/history';
import { createDateFormats } from '../../utils/dateFormats';
import { logError } from '../../utils/log';
import { toTabTombstone } from '../../utils/records/tombstones';
import { advanceRetentionPolicy, createRetentionPolicy, getCutoffTime } from '../../utils/retention';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { selectSpace } from '../spaces/spaceSelectors';
import { requireSpace } from '../spaces/spaceThunks';
import { removeHistoryEntries } from './historyThunks';
import { getRetentionQueue } from './retentionSpaceData';

/** Sync never pushes the tombstone of an auto-archived tab, so the user's other devices keep these tabs. */
function deleteExpiredTabs(spaceId: string, cutoffTime: number): AppThunk<Promise<unknown>> {
    const buildChanges: ChangeRule = async (_state, _now, transaction) => {
        const tabs = await readExpiredTabs(transaction, spaceId, cutoffTime);
        await markErasurePending(transaction);
        return { tabs: tabs.map(tab => ({ ...toTabTombstone(tab), isAutoArchived: true })) };
    };
    return commitChanges(buildChanges, { origin: 'passive' });
}

/** Stores `policy`, and deletes what has expired under it. */
function applyPolicy(policy: RetentionPolicy): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const { spaceId } = policy;
        const cutoffTime = getCutoffTime(policy);
        await writeRetentionPolicy(database, policy);
        const { historyEntryCount, archivedTabCount } = await countExpiredRows(database, spaceId, cutoffTime);
        if (historyEntryCount > 0) {
            await dispatch(removeHistoryEntries(spaceId, { kind: 'expired', cutoffTime }));
        }
        if (archivedTabCount > 0) {
            await dispatch(deleteExpiredTabs(spaceId, cutoffTime));
        }
        await database.transaction().execute(transaction => deleteExpiredSnapshots(transaction, spaceId, cutoffTime));
    };
}

/** Applies and resolves the updated policies. It skips a Space that another device deleted, which the user can keep. */
function updatePolicies(
    updatePolicy: (policy: RetentionPolicy) => RetentionPolicy,
): AppThunk<Promise<RetentionPolicy[]>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getRetentionQueue());
        return enqueueTask(async () => {
            const storedPolicies = await readRetentionPolicies(database);
            const policies = storedPolicies.filter(({ spaceId }) => selectSpace(getState(), spaceId)).map(updatePolicy);
            for (const policy of policies) {
                await dispatch(applyPolicy(policy));
            }
            return policies;
        });
    };
}

export function readRetentionPeriod(spaceId: string): AppThunk<Promise<RetentionPeriod>> {
    return async (_dispatch, _getState, { database }) =>
        (await readRetentionPolicies(database)).find(policy => policy.spaceId === spaceId)?.period ?? 'forever';
}

/** Counts what is older than `period` by the device's clock. */
export function countExpiredItems(
    spaceId: string,
    period: RetentionPolicy['period'],
): AppThunk<Promise<ExpiredCounts>> {
    return (_dispatch, _getState, { database }) =>
        countExpiredRows(database, spaceId, getCutoffTime(createRetentionPolicy(spaceId, period, Date.now())));
}

/** Deletes at once what `countExpiredItems` counts. */
export function changeRetentionPeriod(spaceId: string, period: RetentionPeriod): AppThunk<Promise<void>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getRetentionQueue());
        return enqueueTask(async () => {
            requireSpace(getState(), spaceId);
            if (period === 'forever') {
                await deleteRetentionPolicy(database, spaceId);
            } else {
                await dispatch(applyPolicy(createRetentionPolicy(spaceId, period, Date.now())));
            }
        });
    };
}

function askToConfirmDate(now: number): AppThunk {
    return (dispatch, _getState, { services }) => {
        const date = createDateFormats(services.deviceLocale.getSettings()).formatDate(now);
        const confirmDate = (): Promise<unknown> =>
            dispatch(updatePolicies(({ spaceId, period }) => createRetentionPolicy(spaceId, period, now))).catch(
                error => dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE)),
            );
        const message = `If today is ${date}, old history and archived tabs are due to be deleted.`;
        dispatch(noticeShown({ message, action: { label: 'Delete', onPress: confirmDate } }));
    };
}

/** Deletes what has expired, and asks about what only an uncounted gap has made old enough. */
function checkRetention(): AppThunk<Promise<void>> {
    return async dispatch => {
        const now = Date.now();
        const policies = await dispatch(updatePolicies(policy => advanceRetentionPolicy(policy, now)));
        for (const { spaceId, period } of policies.filter(({ gapEndedAt }) => gapEndedAt === now)) {
            const { historyEntryCount, archivedTabCount } = await dispatch(countExpiredItems(spaceId, period));
            if (historyEntryCount + archivedTabCount > 0) {
                dispatch(askToConfirmDate(now));
                return;
            }
        }
    };
}

/** Applies each Space's retention period at launch and on foreground. */
export function enforceRetention({ dispatch, onForeground }: EffectContext): void {
    const runCheck = (): Promise<void> =>
        dispatch(checkRetention()).catch(error => logError('The retention check failed', error));
    runCheck();
    onForeground(runCheck);
}
