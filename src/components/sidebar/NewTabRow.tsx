import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useItemShape } from '../../hooks/sidebar/useSidebarItem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';
import { ROW_ICON_SIZE, ROW_TEXT_PROPS, rowStyles } from './rowStyles';

/** Opens New Tab Search. It stays below the list, however long that is. */
export function NewTabRow(): ReactNode {
    const navigation = useAppNavigation();
    const palette = usePalette();
    const shape = useItemShape();
    return (
        <View style={[styles.bar, { borderColor: palette.border }]}>
            <View style={[rowStyles.row, shape]}>
                <TapTarget
                    label="New Tab"
                    onPress={() => navigation.navigate('NewTabSearch')}
                    style={rowStyles.content}>
                    <Plus size={ROW_ICON_SIZE} color={palette.secondaryText} />
                    <AppText {...ROW_TEXT_PROPS} variant="label" tone="secondaryText">
                        New Tab
                    </AppText>
                </TapTarget>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
