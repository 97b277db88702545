import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { GroupedList } from '../components/GroupedList';
import { GroupHeading } from '../components/GroupHeading';
import { ItemRow } from '../components/ItemRow';
import { ScreenFrame } from '../components/ScreenFrame';
import { APP_VERSION, LICENSE_NOTICES } from '../generated/licenseNotices';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';

function AboutHeader(): ReactNode {
    return (
        <>
            <View style={styles.summary}>
                <AppText>
                    Atoll keeps each Space's tabs, sign-ins, history, passwords and permissions apart. It has no ads,
                    collects no analytics and needs no account.
                </AppText>
                <AppText tone="secondaryText">
                    Spaces separate your accounts; they don't make you anonymous. Sites see the same device and network
                    address in every Space.
                </AppText>
            </View>
            <GroupHeading title="Licenses" />
        </>
    );
}

/** The version, what the app does and does not promise, and the license notices. */
export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
    return (
        <ScreenFrame title="About Atoll" subtitle={`Version ${APP_VERSION}`}>
            <GroupedList
                items={LICENSE_NOTICES}
                keyExtractor={notice => notice.name}
                ListHeaderComponent={AboutHeader}
                renderRow={({ name, license }) => (
                    <ItemRow
                        title={name}
                        description={license}
                        kind="link"
                        onPress={() => navigation.navigate('LicenseNotice', { name })}
                    />
                )}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.md, padding: SPACING.xs, paddingBottom: SPACING.lg },
});
