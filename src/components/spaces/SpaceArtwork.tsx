import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EMBLEMS } from '../../constants/emblems';
import { ensureContrast } from '../../theme/color';
import { RADIUS } from '../../theme/tokens';
import type { Space } from '../../types/records';
import { SPACE_SYMBOLS } from './spaceSymbols';

interface SpaceArtworkProps extends Pick<Space, 'iconKind' | 'iconValue'> {
    emblemColors: string[];
    size: number;
}

const [DEFAULT_EMBLEM] = EMBLEMS.values();

function renderGlyph({ iconKind, iconValue, emblemColors, size }: SpaceArtworkProps): ReactNode {
    const [backgroundColor, shapeColor, detailColor] = emblemColors;
    if (iconKind === 'emoji' || iconKind === 'monogram') {
        const textStyle = {
            fontSize: size * (iconKind === 'emoji' ? 0.52 : 0.42),
            color: ensureContrast(shapeColor, [backgroundColor]),
        };
        return (
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, textStyle]}>
                {iconValue}
            </Text>
        );
    }
    const symbol = iconKind === 'symbol' ? SPACE_SYMBOLS.get(iconValue) : undefined;
    if (symbol) {
        return <symbol.icon size={size * 0.54} color={ensureContrast(shapeColor, [backgroundColor])} />;
    }
    // A newer version on another device can sync an emblem or symbol that this one lacks.
    const emblem = EMBLEMS.get(iconValue) ?? DEFAULT_EMBLEM;
    return (
        <Svg width={size} height={size} viewBox="0 0 48 48">
            <Path d={emblem.shapePath} fill={shapeColor} fillRule="evenodd" />
            <Path d={emblem.detailPath} fill={detailColor} fillRule="evenodd" />
        </Svg>
    );
}

/** Draws an emblem, emoji, monogram or symbol on a disc, in a theme's colors. */
export function SpaceArtwork(props: SpaceArtworkProps): ReactNode {
    const { iconKind, size, emblemColors } = props;
    // An emoji has colors of its own, which show better on the lighter shape color.
    const backgroundColor = emblemColors[iconKind === 'emoji' ? 1 : 0];
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            {renderGlyph(props)}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    text: { fontWeight: '700' },
});
