import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentColor, selectCurrentScope, selectSpaceName } from '../../store/spaces/spaceSelectors';
import { getTextColor } from '../../theme/color';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SpaceIcon } from './SpaceIcon';

/** In a narrower window the name takes the icon's room. */
const MIN_WIDTH_FOR_ICON_AND_NAME = 360;

interface SpaceChipProps {
    showsName?: boolean;
}

/** The icon and name of the Space on screen, on its full color. It shrinks to its parent's width. */
export function SpaceChip({ showsName = true }: SpaceChipProps): ReactNode {
    const scope = useAppSelector(selectCurrentScope);
    const name = useAppSelector(state => (scope.isPrivate ? 'Private' : selectSpaceName(state, scope.spaceId)));
    const color = useAppSelector(selectCurrentColor);
    const showsIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON_AND_NAME || !showsName;
    return (
        <View testID="spaceChip" style={[styles.chip, { backgroundColor: color }]}>
            {showsIcon && <SpaceIcon {...scope} size={22} />}
            {showsName && (
                // Similar names usually differ at one of their ends.
                <AppText
                    variant="caption"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={[styles.name, { color: getTextColor(color) }]}>
                    {name}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        minHeight: 34,
        paddingHorizontal: 6,
        borderRadius: RADIUS.medium,
    },
    name: { flexShrink: 1, paddingHorizontal: 2, fontWeight: '600' },
});
