import type { EffectContext } from '../core/effectContext';
import { changesCommitted } from '../records/recordsReducer';
import { fillRequestEnded, lockChanged } from './loginsSlice';
import { discardCandidates } from './saveCandidates';

/** Sync can give a Space a new id and its old id to another Space, so nothing pending may keep the old id. */
export function clearReplacedSpaceState({ dispatch, getState, onAction }: EffectContext): void {
    onAction(changesCommitted, ({ changes }) => {
        for (const spaceId of Object.keys(changes.replacedSpaceIds ?? {})) {
            const { fillRequest, lock } = getState().logins;
            dispatch(discardCandidates(candidate => candidate.spaceId === spaceId));
            if (fillRequest?.spaceId === spaceId) {
                dispatch(fillRequestEnded(fillRequest.pageId));
            }
            if (lock?.spaceId === spaceId) {
                dispatch(lockChanged({ spaceId, status: 'locked' }));
            }
        }
    });
}
