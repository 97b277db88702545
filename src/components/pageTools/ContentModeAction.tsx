import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { selectContentMode, toggleContentMode } from '../../store/permissions/contentModes';
import type { Page } from '../../types/pages';
import { getHttpOrigin } from '../../utils/url/url';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface ContentModeActionProps {
    page: Page;
}

/** The page menu's switch to the other version of a site. An error page has it too: some sites refuse a phone. */
export function ContentModeAction({ page }: ContentModeActionProps): ReactNode {
    const closeAndDispatch = useSheetDispatch();
    const origin = getHttpOrigin(page.failure?.url ?? page.url);
    const isDesktop = useAppSelector(state => origin !== null && selectContentMode(state, page, origin) === 'desktop');
    if (!origin) {
        return null;
    }
    return (
        <RowGroup>
            <ItemRow
                title={isDesktop ? 'Request Mobile Site' : 'Request Desktop Site'}
                icon={isDesktop ? Smartphone : Monitor}
                onPress={() => closeAndDispatch(toggleContentMode(page, origin))}
            />
        </RowGroup>
    );
}
