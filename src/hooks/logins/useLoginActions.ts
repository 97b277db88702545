import { useDialogs } from '../../context/DialogsContext';
import { deleteLogins, moveLogins, type MoveResult } from '../../store/logins/manageThunks';
import { selectDisplayedSpaces } from '../../store/spaces/spaceSelectors';
import { formatCount } from '../../utils/formatCount';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useReportedAction } from '../useReportedAction';

interface LoginActions {
    /** False if there is no other Space. */
    canMove: boolean;
    askToMove(): void;
    askToDelete(): Promise<void>;
}

function describeMove({ movedCount, conflictCount }: MoveResult, spaceName: string): string {
    const movedText = `Moved ${formatCount(movedCount, 'login')} to ${spaceName}.`;
    const conflictText = `${formatCount(conflictCount, 'login')} stayed here: ${spaceName} has the same account with another password, previous password or code.`;
    return [movedCount > 0 && movedText, conflictCount > 0 && conflictText].filter(Boolean).join(' ');
}

/** Moves or deletes `loginIds`. `onRemoved` runs once any of them has left the Space. */
export function useLoginActions(spaceId: string, loginIds: readonly string[], onRemoved: () => void): LoginActions {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const otherSpaces = useAppSelector(selectDisplayedSpaces).filter(space => space.id !== spaceId);
    const loginCountText = formatCount(loginIds.length, 'login');

    const moveToSpace = (targetSpaceId: string, spaceName: string): Promise<void> =>
        runAction(async () => {
            const result = await dispatch(moveLogins(spaceId, loginIds, targetSpaceId));
            if (result.movedCount > 0) {
                onRemoved();
            }
            return describeMove(result, spaceName);
        });

    return {
        canMove: otherSpaces.length > 0,
        askToMove: () =>
            dialogs.showMenu({
                title: `Move ${loginCountText} to`,
                items: otherSpaces.map(({ id, name }) => ({ label: name, onPress: () => moveToSpace(id, name) })),
            }),
        async askToDelete() {
            const isConfirmed = await dialogs.askConfirmation({
                title: `Delete ${loginCountText}?`,
                message: "Atoll keeps no other copy, so this can't be undone.",
                confirmLabel: 'Delete',
                isDestructive: true,
            });
            if (isConfirmed) {
                await runAction(async () => {
                    await dispatch(deleteLogins(spaceId, loginIds));
                    onRemoved();
                    return `Deleted ${loginCountText}`;
                });
            }
        },
    };
}
