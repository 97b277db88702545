import Columns2 from 'lucide-react-native/icons/columns-2';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectIsPrivateShown } from '../../store/spaces/spaceSelectors';
import { selectCurrentSplitGroup } from '../../store/splitGroups/splitGroupSelectors';
import { removeFromSplitView } from '../../store/splitGroups/splitGroupThunks';
import { selectCurrentTabId } from '../../store/tabs/tabSelectors';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

/** The page menu's group of Split View actions. Renders nothing on the new-tab page or in Private Browsing. */
export function SplitViewMenuRows(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const tabId = useAppSelector(state => (selectIsPrivateShown(state) ? undefined : selectCurrentTabId(state)));
    const isGrouped = useAppSelector(state => selectCurrentSplitGroup(state) !== undefined);
    if (tabId === undefined) {
        return null;
    }
    const removeTab = (): void => {
        navigation.popToTop();
        dispatch(removeFromSplitView(tabId));
    };
    return (
        <RowGroup>
            <ItemRow
                icon={Columns2}
                title="Add to Split View"
                kind="link"
                onPress={() => navigation.replace('SplitViewChooser')}
            />
            {isGrouped && <ItemRow icon={SquareMinus} title="Remove from Split View" onPress={removeTab} />}
        </RowGroup>
    );
}
