import AppWindow from 'lucide-react-native/icons/app-window';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useTapGuard } from '../../hooks/useTapGuard';
import { acceptPopup, refusePopup } from '../../store/popups/popupThunks';
import type { PendingPopup } from '../../types/prompts';
import { formatRequester } from '../../utils/permissionLabels';
import { ActionButton } from '../ActionButton';
import { IconAction } from '../IconAction';
import { IconBadge } from '../IconBadge';
import { PromptBar } from './PromptBar';

interface BlockedPopupBarProps {
    /** At least one, all from the same page. */
    popups: PendingPopup[];
}

/** Offers the windows that a page opened without a tap. */
export function BlockedPopupBar({ popups }: BlockedPopupBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const isGuarded = useTapGuard();
    return (
        <PromptBar
            title={popups.length === 1 ? 'Pop-up blocked' : `${popups.length} pop-ups blocked`}
            detail={formatRequester(popups[0].openerOrigin)}
            leading={<IconBadge icon={AppWindow} />}>
            <ActionButton
                label="Allow"
                variant="plain"
                isDisabled={isGuarded}
                onPress={() => popups.forEach(({ popupPageId }) => dispatch(acceptPopup(popupPageId)))}
            />
            <IconAction
                icon={X}
                label="Dismiss blocked pop-up"
                size={18}
                tone="secondaryText"
                isDisabled={isGuarded}
                onPress={() => popups.forEach(({ popupPageId }) => dispatch(refusePopup(popupPageId)))}
            />
        </PromptBar>
    );
}
