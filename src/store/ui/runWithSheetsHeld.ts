import type { AppThunk } from '../core/types';
import { filePickerToggled } from './browserSlice';

/**
 * Wraps every call of `Files.pickFile` and `Files.saveFile`. On iOS, presenting a sheet dismisses the system's picker
 * without settling its promise, and no picker opens again until a restart.
 */
export function runWithSheetsHeld<Result>(showPicker: () => Promise<Result>): AppThunk<Promise<Result>> {
    return async dispatch => {
        dispatch(filePickerToggled(true));
        try {
            return await showPicker();
        } finally {
            dispatch(filePickerToggled(false));
        }
    };
}
