import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import type { FillRequest } from '../../types/loginOffers';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { AppText } from '../AppText';
import { PageBar } from '../browser/PageBar';
import { IconAction } from '../IconAction';

const ORIGIN_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface FillBarFrameProps {
    request: FillRequest;
    children: ReactNode;
}

/** The row around the choices for a focused field. It names the origin of a frame from another site. */
export function FillBarFrame({ request, children }: FillBarFrameProps): ReactNode {
    const { spaceId, origin, isCrossSite } = request;
    const navigation = useAppNavigation();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const openPasswords = (): void => navigation.navigate('Passwords', { spaceId });
    return (
        <PageBar style={styles.bar}>
            {isCrossSite && (
                <View accessible style={styles.originRow}>
                    <AppText {...ORIGIN_PROPS} tone="secondaryText">
                        This form is from
                    </AppText>
                    <AppText {...ORIGIN_PROPS} ellipsizeMode="head" style={styles.origin}>
                        {formatOrigin(origin)}
                    </AppText>
                </View>
            )}
            <View style={styles.choices}>
                {children}
                <IconAction icon={KeyRound} tone="accent" label={`Passwords in ${spaceName}`} onPress={openPasswords} />
            </View>
        </PageBar>
    );
}

const styles = StyleSheet.create({
    bar: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingRight: SPACING.md },
    originRow: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.lg },
    origin: { flex: 1 },
    choices: { flexDirection: 'row', alignItems: 'center' },
});
