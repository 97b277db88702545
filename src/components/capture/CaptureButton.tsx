import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDialogs, type MenuItem } from '../../context/DialogsContext';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useRevocationGuard } from '../../hooks/useRevocationGuard';
import { showTab } from '../../store/browsing/tabThunks';
import { selectCurrentDataStoreId, selectVisiblePageIds } from '../../store/pages/pageSelectors';
import { getCaptureStatus, selectCapturingPages } from '../../store/prompts/captureSelectors';
import { stopCapture } from '../../store/prompts/revokePermissions';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import { sidebarClosed } from '../../store/ui/browserSlice';
import type { Page } from '../../types/pages';
import { formatHost } from '../../utils/url/url';
import { TapTarget } from '../TapTarget';
import { CaptureIcon } from './CaptureIcon';
import { DEVICE_NAME_BY_STATUS } from './captureLabels';

/** Shown while any page uses the camera or the microphone. Its menu goes to each such page, or stops it. */
export function CaptureButton(): ReactNode {
    const { dispatch, getState } = useAppStore();
    const dialogs = useDialogs();
    const guardRevocation = useRevocationGuard();
    const pages = useAppSelector(selectCapturingPages);
    const visiblePageIds = useAppSelector(selectVisiblePageIds);
    const status = getCaptureStatus(pages);
    if (!status) {
        return null;
    }

    const goToTab = (tabId: string): void => {
        dispatch(showTab(tabId));
        dispatch(sidebarClosed());
    };
    const listMenuItems = (page: Page): MenuItem[] => {
        const { id, tabId, dataStoreId } = page;
        // A site is named only in its own Space.
        const isInCurrentScope = dataStoreId === selectCurrentDataStoreId(getState());
        const description = isInCurrentScope ? formatHost(page.url) : `In ${selectScopeName(getState(), page)}`;
        const stopItem: MenuItem = {
            label: `Stop ${DEVICE_NAME_BY_STATUS[getCaptureStatus([page]) ?? status]}`,
            description,
            icon: CircleStop,
            isDestructive: true,
            // Android can end a capture only by restarting its page.
            onPress: () => guardRevocation(stopCapture(id), () => (Platform.OS === 'android' ? [page] : [])),
        };
        if (!tabId || visiblePageIds.includes(id)) {
            return [stopItem];
        }
        return [{ label: 'Go to Tab', description, icon: ArrowRight, onPress: () => goToTab(tabId) }, stopItem];
    };

    const pageSubject = visiblePageIds.includes(pages[0].id) ? 'This page is' : 'Another tab is';
    const subject = pages.length > 1 ? `${pages.length} tabs are` : pageSubject;
    const deviceName = DEVICE_NAME_BY_STATUS[status];
    const label = `${subject} using your ${deviceName.toLowerCase()}`;
    return (
        <TapTarget
            label={label}
            onPress={() =>
                dialogs.showMenu({ title: deviceName, subtitle: 'In use now', items: pages.flatMap(listMenuItems) })
            }
            style={styles.button}>
            <CaptureIcon status={status} size={28} />
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
