import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthenticationResult } from '../../types/device';
import type { FillRequest, SaveOffer } from '../../types/loginOffers';

/** Only `authenticated` is unlocked. */
export type LockStatus = AuthenticationResult | 'authenticating' | 'locked';

/** Holds no password. */
interface LoginsState {
    fillRequest: FillRequest | null;
    /** Oldest first. An offer outlives its page, since a sign-in pop-up closes itself. */
    saveOffers: SaveOffer[];
    /** Null while no Passwords screen is open. */
    lock: { spaceId: string; status: LockStatus } | null;
    /** Increases with each write, so that open lists are read again. */
    revision: number;
}

const initialState: LoginsState = { fillRequest: null, saveOffers: [], lock: null, revision: 0 };

const loginsSlice = createSlice({
    name: 'logins',
    initialState,
    reducers: {
        fillRequested(state, action: PayloadAction<FillRequest>) {
            state.fillRequest = action.payload;
        },
        fillRequestEnded(state, { payload: pageId }: PayloadAction<string>) {
            if (state.fillRequest?.pageId === pageId) {
                state.fillRequest = null;
            }
        },
        saveOffered(state, { payload: offer }: PayloadAction<SaveOffer>) {
            state.saveOffers = [...state.saveOffers.filter(other => other.candidateId !== offer.candidateId), offer];
        },
        saveOfferEnded(state, { payload: candidateId }: PayloadAction<string>) {
            state.saveOffers = state.saveOffers.filter(offer => offer.candidateId !== candidateId);
        },
        lockChanged(state, action: PayloadAction<LoginsState['lock']>) {
            state.lock = action.payload;
        },
        loginsChanged(state) {
            state.revision += 1;
        },
    },
});

export const { fillRequested, fillRequestEnded, saveOffered, saveOfferEnded, lockChanged, loginsChanged } =
    loginsSlice.actions;
export const loginsReducer = loginsSlice.reducer;
