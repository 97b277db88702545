import Columns2 from 'lucide-react-native/icons/columns-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext';
import { usePalette } from '../../context/PaletteContext';
import { useNameLineCount } from '../../hooks/sidebar/useSidebarItem';
import { useTabRow } from '../../hooks/sidebar/useTabRow';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { selectShownPage } from '../../store/browsing/shownPageSelectors';
import { selectTabCaptureStatus } from '../../store/prompts/captureSelectors';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { SPACING } from '../../theme/tokens';
import { toReadableUrl } from '../../utils/textSearch';
import { AppText } from '../AppText';
import { describeCapture } from '../capture/captureLabels';
import { IconAction } from '../IconAction';
import { ROW_ICON_SIZE, ROW_TEXT_PROPS, rowStyles } from './rowStyles';
import { SidebarRow } from './SidebarRow';
import { TabIcon } from './TabIcon';

interface TabRowProps {
    tabId: string;
    depth: number;
}

const CONTROL_PROPS = { size: 16, tone: 'secondaryText' } as const;

function TabRowView({ tabId, depth }: TabRowProps): ReactNode {
    const store = useAppStore();
    const dialogs = useDialogs();
    const palette = usePalette();
    const nameLineCount = useNameLineCount();
    const isMultiSelecting = useAppSelector(selectIsMultiSelecting);
    const captureStatus = useAppSelector(state => selectTabCaptureStatus(state, tabId));
    const content = useTabRow(tabId);
    if (!content) {
        return null;
    }
    const { tabs, title, label, isCurrent, opensGroup, openTab, closeAction, savedUrlActions } = content;
    const showSavedUrlMenu = (): void => {
        const { url } = selectShownPage(store.getState(), tabId) ?? tabs[0];
        dialogs.showMenu({ title, subtitle: `Now at ${toReadableUrl(url)}`, items: savedUrlActions });
    };
    const controls = (
        <>
            {savedUrlActions.length > 0 && (
                <IconAction
                    {...CONTROL_PROPS}
                    icon={Undo2}
                    label={`${label} has left its saved page`}
                    onPress={showSavedUrlMenu}
                />
            )}
            {closeAction && <IconAction {...CONTROL_PROPS} {...closeAction} icon={X} />}
        </>
    );
    const icons = (
        <View style={styles.icons}>
            {tabs.map(tab => (
                <TabIcon key={tab.id} tab={tab} size={ROW_ICON_SIZE} />
            ))}
        </View>
    );
    return (
        <SidebarRow
            itemId={tabId}
            label={label}
            aria-valuetext={describeCapture(captureStatus)}
            accessibilityHint={opensGroup ? 'Opens in Split View' : undefined}
            depth={depth}
            icon={icons}
            isCurrent={isCurrent}
            trailing={!isMultiSelecting && controls}
            onPress={openTab}>
            <AppText
                {...ROW_TEXT_PROPS}
                numberOfLines={nameLineCount}
                variant={isCurrent ? 'button' : 'label'}
                style={[rowStyles.title, styles.title]}>
                {title}
            </AppText>
            {opensGroup && (
                <View style={!closeAction && !isMultiSelecting && styles.lastIcon}>
                    <Columns2 size={14} color={palette.secondaryText} />
                </View>
            )}
        </SidebarRow>
    );
}

/** The row of a tab, a saved page or a Split View group. */
export const TabRow = memo(TabRowView);

const styles = StyleSheet.create({
    icons: { flexDirection: 'row', gap: 2 },
    // Aligns with the close buttons of the rows around it.
    lastIcon: { marginRight: 15 },
    title: { marginRight: SPACING.xs },
});
