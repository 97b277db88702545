import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '../../constants/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { closeToolPanel } from '../../store/pageTools/toolPanelThunks';
import { changeZoom, selectZoomPercent } from '../../store/pageTools/zoom';
import { selectTab } from '../../store/tabs/tabSelectors';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { BarButton } from './BarButton';
import { ToolPanelRow } from './ToolPanelRow';

interface ZoomBarProps {
    tabId: string;
}

/** Zooms a tab while its page stays in view. */
export function ZoomBar({ tabId }: ZoomBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const zoomPercent = useAppSelector(state => selectZoomPercent(state, tabId));
    const followsDefault = useAppSelector(state => selectTab(state, tabId)?.zoom === null);
    const zoomText = `${zoomPercent}%`;
    useAnnouncement(zoomText);
    return (
        <ToolPanelRow onDone={() => dispatch(closeToolPanel())}>
            <BarButton title="Reset" isDisabled={followsDefault} onPress={() => dispatch(changeZoom(tabId, 'reset'))} />
            <View style={styles.stepper}>
                <IconAction
                    icon={Minus}
                    label="Zoom out"
                    isDisabled={zoomPercent <= MIN_ZOOM_PERCENT}
                    onPress={() => dispatch(changeZoom(tabId, 'out'))}
                />
                <AppText
                    variant="button"
                    isCentered

                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.value}>
                    {zoomText}
                </AppText>
                <IconAction
                    icon={Plus}
                    label="Zoom in"
                    isDisabled={zoomPercent >= MAX_ZOOM_PERCENT}
                    onPress={() => dispatch(changeZoom(tabId, 'in'))}
                />
            </View>
        </ToolPanelRow>
    );
}

const styles = StyleSheet.create({
    stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    value: { minWidth: 56, fontVariant: ['tabular-nums'] },
});
