import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIVATE_COLOR } from '../../constants/themeTemplates';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectSpace, selectSpaceTheme } from '../../store/spaces/spaceSelectors';
import { getTextColor } from '../../theme/color';
import { RADIUS } from '../../theme/tokens';
import { SpaceArtwork } from './SpaceArtwork';

interface SpaceIconProps {
    spaceId: string;
    /** Shows the Private Browsing mask instead. */
    isPrivate?: boolean;
    size?: number;
}

function SpaceIconView({ spaceId, isPrivate, size = 32 }: SpaceIconProps): ReactNode {
    const space = useAppSelector(state => selectSpace(state, spaceId));
    const { emblemColors } = useAppSelector(state => selectSpaceTheme(state, spaceId));
    if (isPrivate) {
        return (
            <View style={[styles.privateDisc, { width: size, height: size }]}>
                <VenetianMask size={size * 0.6} color={getTextColor(PRIVATE_COLOR)} />
            </View>
        );
    }
    return (
        space && (
            <SpaceArtwork
                iconKind={space.iconKind}
                iconValue={space.iconValue}
                emblemColors={emblemColors}
                size={size}
            />
        )
    );
}

/** The icon of a stored Space. */
export const SpaceIcon = memo(SpaceIconView);

const styles = StyleSheet.create({
    privateDisc: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: PRIVATE_COLOR,
    },
});
