import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { SavedLogin } from '../../types/logins';
import { formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { FillChip } from './FillChip';

interface FillChipListProps {
    logins: SavedLogin[] | undefined;
    /** The origin that would get the login. A login of another origin shows its own. */
    origin: string;
    titlePrefix?: string;
    firstChip?: ReactElement | null;
    contentStyle?: StyleProp<ViewStyle>;
    onPress: (loginId: string) => unknown;
}

/** A scrolling row with one chip for each login. */
export function FillChipList({
    logins,
    origin,
    titlePrefix = '',
    firstChip,
    contentStyle,
    onPress,
}: FillChipListProps): ReactNode {
    const renderLogin = ({ item: login }: { item: SavedLogin }): ReactElement => {
        const title = titlePrefix + formatUsername(login.username);
        const details = [login.isDraft && 'Generated', login.origin !== origin && formatOrigin(login.origin)];
        const detail = details.filter(Boolean).join(' · ');
        const label = detail ? `Fill ${title}, ${detail}` : `Fill ${title}`;
        return <FillChip label={label} title={title} detail={detail} onPress={() => onPress(login.id)} />;
    };
    return (
        <FlatList
            horizontal
            data={logins}
            renderItem={renderLogin}
            ListHeaderComponent={firstChip}
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.chips, contentStyle]}
        />
    );
}

const styles = StyleSheet.create({
    chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
