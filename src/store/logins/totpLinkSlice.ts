import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TotpLink } from '../../types/logins';

/** The tapped `otpauth:` link that awaits a choice of login. */
const totpLinkSlice = createSlice({
    name: 'totpLink',
    initialState: null as TotpLink | null,
    reducers: {
        totpLinkChanged: (_link, action: PayloadAction<TotpLink | null>) => action.payload,
    },
});

export const { totpLinkChanged } = totpLinkSlice.actions;
export const totpLinkReducer = totpLinkSlice.reducer;
