import { pruneSnapshots } from '../../storage/historySnapshots';
import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';

export function pruneInBackground({ database, onBackground }: EffectContext): void {
    onBackground(() =>
        pruneSnapshots(database, Date.now()).catch(error => logError('Failed to prune historySnapshots', error)),
    );
}
