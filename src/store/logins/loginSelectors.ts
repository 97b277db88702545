import type { FillRequest, SaveOffer } from '../../types/loginOffers';
import type { RootState } from '../core/types';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { selectCurrentScope, selectSpace } from '../spaces/spaceSelectors';
import type { LockStatus } from './loginsSlice';

export function selectVisibleFillRequest(state: RootState): FillRequest | null {
    const { fillRequest } = state.logins;
    return fillRequest && selectIsPageVisible(state, fillRequest.pageId) ? fillRequest : null;
}

/** The newest offer of the Space on screen. */
export function selectVisibleSaveOffer(state: RootState): SaveOffer | undefined {
    const { spaceId, isPrivate } = selectCurrentScope(state);
    return isPrivate ? undefined : state.logins.saveOffers.filter(offer => offer.spaceId === spaceId).at(-1);
}

export function selectLockStatus({ logins: { lock } }: RootState, spaceId: string): LockStatus {
    return lock?.spaceId === spaceId ? lock.status : 'locked';
}

export function selectIsUnlocked(state: RootState, spaceId: string): boolean {
    return selectLockStatus(state, spaceId) === 'authenticated';
}

/** A Space that another device deleted keeps its logins here until the user confirms, so that they can be exported. */
export function selectLoginSpaceName(state: RootState, spaceId: string): string {
    return selectSpace(state, spaceId)?.name ?? 'Deleted Space';
}
