import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentScope, selectScopeName } from '../../store/spaces/spaceSelectors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { MostUsedPages } from '../search/MostUsedPages';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { SetupRows } from './SetupRows';

const SPACE_MESSAGE = 'Tabs, sign-ins, history and passwords stay in this Space.';
const PRIVATE_MESSAGE =
    'Atoll keeps no history here, and erases cookies and site data when you close the last private tab. Sites and your network can still see your visits.';

/** Fills the page area when no tab is selected. */
export function NewTabPage(): ReactNode {
    const palette = usePalette();
    const scope = useAppSelector(selectCurrentScope);
    const name = useAppSelector(state => selectScopeName(state, scope));
    const hasOneSpace = useAppSelector(state => state.records.spaces.size === 1);
    return (
        <ScrollView
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
            contentContainerStyle={styles.content}>
            <View style={styles.identity}>
                <SpaceIcon {...scope} size={76} />
                <AppText role="heading" variant="title" isCentered>
                    {name}
                </AppText>
                <AppText tone="secondaryText" isCentered>
                    {scope.isPrivate ? PRIVATE_MESSAGE : SPACE_MESSAGE}
                </AppText>
            </View>
            {!scope.isPrivate && (
                <View style={styles.column}>
                    <MostUsedPages />
                    {hasOneSpace && <SetupRows spaceId={scope.spaceId} />}
                </View>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
    column: { width: '100%', maxWidth: 440, gap: SPACING.lg },
    identity: { maxWidth: 290, alignItems: 'center', gap: SPACING.md },
});
