import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { selectContentMode, toggleContentMode } from '../../store/permissions/contentModes';
import type { BrowsingScope } from '../../types/pages';
import type { GridAction } from './ActionGrid';

/** The page menu's switch to the other version of a site. An error page has it too: some sites refuse a phone. */
export function useContentModeAction(scope: BrowsingScope, origin: string | null): GridAction {
    const closeAndDispatch = useSheetDispatch();
    const isDesktop = useAppSelector(state => origin !== null && selectContentMode(state, scope, origin) === 'desktop');
    const title = isDesktop ? 'Mobile Site' : 'Desktop Site';
    return {
        title,
        label: `Request ${title}`,
        icon: isDesktop ? Smartphone : Monitor,
        isDisabled: origin === null,
        onPress: () => origin && closeAndDispatch(toggleContentMode(scope, origin)),
    };
}
