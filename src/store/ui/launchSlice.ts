import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecoveryReport } from '../../types/recovery';
import type { EngineCapabilities } from '../../types/webEngine';

export type LaunchFailure = 'unreadableData' | 'newerData' | 'unsupportedEngine';

/** With `damagedData` the user can start a recovery, and with `recovered` its report waits to be read. */
export type LaunchStatus = 'loading' | 'ready' | 'damagedData' | 'recovered' | LaunchFailure;

type EngineFeatures = Omit<EngineCapabilities, 'missingFeatures'>;

interface LaunchState extends EngineFeatures {
    status: LaunchStatus;
    isEngineInitialized: boolean;
    recoveryReport: RecoveryReport | null;
}

const initialState: LaunchState = {
    status: 'loading',
    isEngineInitialized: false,
    hasSystemFindBar: false,
    canToggleSystemAutofill: false,
    recoveryReport: null,
};

const launchSlice = createSlice({
    name: 'launch',
    initialState,
    reducers: {
        launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
            state.status = action.payload;
        },
        engineInitialized: (state, action: PayloadAction<EngineFeatures>) => ({
            ...state,
            ...action.payload,
            isEngineInitialized: true,
        }),
        recoveryReportLoaded(state, action: PayloadAction<RecoveryReport | null>) {
            state.recoveryReport = action.payload;
        },
    },
});

export const { launchStatusChanged, engineInitialized, recoveryReportLoaded } = launchSlice.actions;
export const launchReducer = launchSlice.reducer;
