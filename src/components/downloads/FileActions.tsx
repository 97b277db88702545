import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { selectIsInlineFile } from '../../store/downloads/downloadSelectors';
import { saveShownFile } from '../../store/downloads/pageFileThunks';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { printPage } from '../../store/pageTools/printPage';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { ItemRow } from '../ItemRow';
import { ActionGrid, type GridAction } from '../pageTools/ActionGrid';
import { RowGroup } from '../RowGroup';

/** The page menu's Downloads, with Print if there is a page, and Save File if that page shows a file. */
export function FileActions(): ReactNode {
    const navigation = useAppNavigation();
    const { pendingSheet, presentSystemSheet } = useSystemSheet<'print' | 'save'>();
    const scope = useAppSelector(selectCurrentScope);
    const page = useAppSelector(selectCurrentPage);
    const isInlineFile = useAppSelector(state => page !== undefined && selectIsInlineFile(state, page.id));
    const listAction: GridAction = {
        title: 'Downloads',
        icon: Download,
        onPress: () => navigation.replace('Downloads', scope),
    };
    if (!page) {
        return (
            <RowGroup>
                <ItemRow {...listAction} />
            </RowGroup>
        );
    }

    const printAction: GridAction = {
        title: 'Print',
        icon: Printer,
        isDisabled: page.failure !== null,
        isPending: pendingSheet === 'print',
        onPress: () => presentSystemSheet('print', printPage(page)),
    };
    const saveAction: GridAction = {
        title: 'Save File',
        icon: Save,
        isPending: pendingSheet === 'save',
        onPress: () => presentSystemSheet('save', saveShownFile(page.id, page.url)),
    };
    return <ActionGrid actions={[listAction, printAction, ...(isInlineFile && !page.failure ? [saveAction] : [])]} />;
}
