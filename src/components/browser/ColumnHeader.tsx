import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectPage, selectPageUrl } from '../../store/pages/pageSelectors';
import { selectActiveIndex } from '../../store/splitGroups/splitGroupSelectors';
import { focusSplitPage, removeFromSplitView } from '../../store/splitGroups/splitGroupThunks';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { formatHost } from '../../utils/url/url';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { TapTarget } from '../TapTarget';
import { SidebarButton } from './SidebarButton';

interface ColumnHeaderProps {
    pageId: string;
    index: number;
    /** Pass true where the controls are in the sidebar, which the columns have replaced. */
    hasSidebarButton: boolean;
}

/** Names a column's site, marks the column that owns the address bar, and removes a column from its group. */
export function ColumnHeader({ pageId, index, hasSidebarButton }: ColumnHeaderProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const tabId = useAppSelector(state => selectPage(state, pageId)?.tabId);
    const url = useAppSelector(state => selectPageUrl(state, pageId) ?? '');
    const isFocused = useAppSelector(state => selectActiveIndex(state) === index);
    const host = useMemo(() => formatHost(url), [url]);
    return (
        <View style={[styles.header, { borderColor: isFocused ? palette.accent : palette.fill }]}>
            {hasSidebarButton && <SidebarButton />}
            <TapTarget
                label={`Column ${index + 1}, ${host}`}
                aria-selected={isFocused}
                onPress={() => dispatch(focusSplitPage(index))}
                style={styles.host}>
                <AppText
                    variant={isFocused ? 'button' : 'body'}
                    tone={isFocused ? 'text' : 'secondaryText'}
                    numberOfLines={1}
                    ellipsizeMode="head"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {host}
                </AppText>
            </TapTarget>
            <IconAction
                icon={X}
                label={`Remove column ${index + 1} from Split View`}
                size={18}
                tone="secondaryText"
                onPress={() => tabId && dispatch(removeFromSplitView(tabId))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', borderBottomWidth: 2 },
    host: { flex: 1, justifyContent: 'center', minWidth: 0, paddingLeft: SPACING.md },
});
