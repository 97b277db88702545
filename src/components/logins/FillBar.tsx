import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { fillGeneratedPassword, fillLogin, listOfferedLogins } from '../../store/logins/fillThunks';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import type { FillRequest, SavedLogin } from '../../types/logins';
import { MIN_GENERATED_PASSWORD_LENGTH } from '../../utils/logins/generatePassword';
import { formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { AppText } from '../AppText';
import { PageBar } from '../browser/PageBar';
import { IconAction } from '../IconAction';
import { FillChip } from './FillChip';

interface FillBarProps {
    request: FillRequest;
}

/** Lists the Space's accounts for the focused login field. Nothing is filled until one is tapped. */
export function FillBar({ request }: FillBarProps): ReactNode {
    const { spaceId, origin, role, maxLength } = request;
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, spaceId));
    const revision = useAppSelector(state => state.logins.revision);
    const query = useMemo(() => listOfferedLogins(request), [request]);
    const { value: logins, hasFailed } = useAsyncValue(query, revision);
    const canGenerate = role === 'newPassword' && (maxLength ?? Infinity) >= MIN_GENERATED_PASSWORD_LENGTH;

    const openPasswords = (): void => navigation.navigate('Passwords', { spaceId });
    const renderLogin = ({ item: login }: { item: SavedLogin }): ReactElement => {
        const title = formatUsername(login.username);
        const details = [login.isDraft && 'Generated', login.origin !== origin && formatOrigin(login.origin)];
        const detail = details.filter(Boolean).join(' · ');
        return (
            <FillChip
                label={detail ? `Fill ${title}, ${detail}` : `Fill ${title}`}
                title={title}
                detail={detail}
                onPress={() => runAction(() => dispatch(fillLogin(request, login.id)), "Couldn't fill that login.")}
            />
        );
    };
    const generatorChip = (
        <FillChip
            label="Use Strong Password"
            title="Use Strong Password"
            icon={Sparkles}
            onPress={() =>
                runAction(
                    () => dispatch(fillGeneratedPassword(request)),
                    "Couldn't save a new password, so none was filled.",
                )
            }
        />
    );

    return (
        <PageBar style={styles.bar}>
            {hasFailed || (logins?.length === 0 && !canGenerate) ? (
                <AppText
                    variant="caption"
                    tone="secondaryText"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.message}>
                    {hasFailed ? "Couldn't read your logins" : `No logins for this site in ${spaceName}`}
                </AppText>
            ) : (
                <FlatList
                    horizontal
                    data={logins}
                    renderItem={renderLogin}
                    ListHeaderComponent={canGenerate ? generatorChip : null}
                    keyboardShouldPersistTaps="always"
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.chips}
                />
            )}
            <IconAction icon={KeyRound} tone="accent" label={`Passwords in ${spaceName}`} onPress={openPasswords} />
        </PageBar>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, paddingRight: SPACING.md },
    chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
    message: { flex: 1, paddingHorizontal: SPACING.lg },
});
