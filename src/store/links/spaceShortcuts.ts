import { buildSpaceShortcutUrl } from '../../utils/url/incomingText';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { spaceShown } from '../selection/selectionSlice';
import { selectDisplayedSpaces, selectSpaces } from '../spaces/spaceSelectors';
import { browserRevealRequested } from '../ui/browserRevealSlice';

/** Keeps one shortcut per Space on the app's icon, in the user's order. */
export function publishSpaceShortcuts({ getState, onStateChange, services }: EffectContext): void {
    function setShortcuts(): void {
        services.incomingLinks.setShortcuts(
            selectDisplayedSpaces(getState()).map(({ name, dataStoreId }) => ({
                title: name,
                url: buildSpaceShortcutUrl(dataStoreId),
            })),
        );
    }

    onStateChange(selectSpaces, setShortcuts);
    setShortcuts();
}

export function showShortcutSpace(dataStoreId: string): AppThunk {
    return (dispatch, getState) => {
        const space = selectSpaces(getState()).find(candidate => candidate.dataStoreId === dataStoreId);
        if (space) {
            dispatch(spaceShown(space.id));
            dispatch(browserRevealRequested());
        } else {
            // Android keeps a shortcut that the user pinned to the home screen.
            dispatch(noticeShown({ message: 'That Space has been deleted.' }));
        }
    };
}
