import type { EffectContext } from '../core/effectContext';
import { choicesRemoved } from './permissionsReducer';

/** Drops the choices made in Private Browsing when its last tab closes. */
export function discardPrivateChoices({ dispatch, onStateChange }: EffectContext): void {
    onStateChange(
        state => state.privateTabs.dataStoreId,
        (_dataStoreId, previousDataStoreId) => previousDataStoreId && dispatch(choicesRemoved(previousDataStoreId)),
    );
}
