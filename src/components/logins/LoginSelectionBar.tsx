import type { ReactNode } from 'react';
import { useLoginActions } from '../../hooks/logins/useLoginActions';
import { FooterButtons } from '../FooterButtons';

interface LoginSelectionBarProps {
    spaceId: string;
    loginIds: readonly string[];
    onRemoved: () => void;
}

/** The actions on the selected logins. */
export function LoginSelectionBar({ spaceId, loginIds, onRemoved }: LoginSelectionBarProps): ReactNode {
    const { canMove, askToMove, askToDelete } = useLoginActions(spaceId, loginIds, onRemoved);
    const isEmpty = loginIds.length === 0;
    return (
        <FooterButtons
            actions={[
                { label: 'Move to Space', isDisabled: isEmpty || !canMove, onPress: askToMove },
                { label: 'Delete', variant: 'destructive', isDisabled: isEmpty, onPress: askToDelete },
            ]}
        />
    );
}
