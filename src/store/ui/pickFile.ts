import type { PickedFile } from '../../types/sharing';
import type { AppThunk } from '../core/types';
import { runWithSheetsHeld } from './runWithSheetsHeld';

/** Shows the system's file picker. Resolves null if the user cancels. */
export function pickFile(): AppThunk<Promise<PickedFile | null>> {
    return (dispatch, _getState, { services }) => dispatch(runWithSheetsHeld(() => services.files.pickFile()));
}
