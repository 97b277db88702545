import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECTION_TITLES } from '../../constants/sidebar';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { archiveTodayTabs } from '../../store/sidebar/removalThunks';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { selectCurrentSpaceId } from '../../store/spaces/spaceSelectors';
import { selectCurrentTabTree } from '../../store/tabs/spaceContentsSelectors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import type { Container } from '../../types/sidebar';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';
import { ROW_TEXT_PROPS, rowStyles } from './rowStyles';

interface SectionHeadingProps {
    section: Container['kind'];
}

function ArchiveAllButton(): ReactNode {
    const dispatch = useAppDispatch();
    const spaceId = useAppSelector(selectCurrentSpaceId);
    return (
        <TapTarget label="Archive All" onPress={() => dispatch(archiveTodayTabs(spaceId))} style={styles.button}>
            <AppText variant="caption" tone="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                Archive All
            </AppText>
        </TapTarget>
    );
}

/** The name of a section and its rule. Today's also offers to archive its tabs. */
export function SectionHeading({ section }: SectionHeadingProps): ReactNode {
    const palette = usePalette();
    const offersArchiveAll = useAppSelector(
        state =>
            section === 'today' && !selectIsMultiSelecting(state) && selectCurrentTabTree(state).todayTabs.length > 1,
    );
    return (
        <View style={[rowStyles.row, styles.heading]}>
            <AppText {...ROW_TEXT_PROPS} role="heading" variant="overline" tone="secondaryText">
                {SECTION_TITLES[section]}
            </AppText>
            <View style={[styles.rule, { backgroundColor: palette.border }]} />
            {offersArchiveAll && <ArchiveAllButton />}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
    rule: { flex: 1, height: StyleSheet.hairlineWidth },
    button: { justifyContent: 'center' },
});
