import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { fillGeneratedPassword, fillLogin, listOfferedLogins } from '../../store/logins/fillThunks';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import type { FillRequest } from '../../types/loginOffers';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { FillBarFrame } from './FillBarFrame';
import { FillChip } from './FillChip';
import { FillChipList } from './FillChipList';

interface FillBarProps {
    request: FillRequest;
}

/** Lists the Space's accounts for the focused login field, and for a password field the generator. */
export function FillBar({ request }: FillBarProps): ReactNode {
    const { pageId, spaceId, origin, role } = request;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const revision = useAppSelector(state => state.logins.revision);
    const query = useMemo(() => listOfferedLogins({ pageId, spaceId, origin }), [pageId, spaceId, origin]);
    const { value: logins, hasFailed } = useAsyncValue(query, revision);

    const fillAccount = (loginId: string): unknown =>
        runAction(() => dispatch(fillLogin(request, loginId)), "Couldn't fill that login.");
    const generator = {
        label: 'Use Strong Password',
        icon: Sparkles,
        onPress: () =>
            runAction(
                () => dispatch(fillGeneratedPassword(request)),
                "Couldn't save a new password, so none was filled.",
            ),
    };

    return (
        <FillBarFrame request={request}>
            {hasFailed || (logins?.length === 0 && role !== 'newPassword') ? (
                <AppText
                    variant="caption"
                    tone="secondaryText"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.message}>
                    {hasFailed ? "Couldn't read your logins" : `No logins for this site in ${spaceName}`}
                </AppText>
            ) : (
                <FillChipList
                    logins={logins}
                    origin={origin}
                    firstChip={role === 'newPassword' ? <FillChip {...generator} title={generator.label} /> : null}
                    onPress={fillAccount}
                />
            )}
            {role === 'currentPassword' && <IconAction {...generator} tone="accent" />}
        </FillBarFrame>
    );
}

const styles = StyleSheet.create({
    message: { flex: 1, paddingHorizontal: SPACING.lg },
});
