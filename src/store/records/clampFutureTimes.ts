import { clampStoredTimes } from '../../storage/futureTimes';
import { readRecordsById } from '../../storage/records';
import type { EffectContext } from '../core/effectContext';
import { commitChanges, type ChangeRule } from './commitChanges';

const buildClampChanges: ChangeRule = async (_state, now, transaction) => {
    const tabIds = await clampStoredTimes(transaction, now);
    return { tabs: await readRecordsById(transaction, 'tabs', tabIds) };
};

/** Runs at launch and on foreground, because the user sets the clock in another app. */
export function clampFutureTimes({ dispatch, onForeground }: EffectContext): void {
    const runClamp = (): unknown => dispatch(commitChanges(buildClampChanges, { origin: 'passive' }));
    runClamp();
    onForeground(runClamp);
}
