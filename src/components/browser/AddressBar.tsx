import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { useAddressBarGesture } from '../../hooks/browser/useAddressBarGesture';
import type { AddressEditor } from '../../hooks/browser/useAddressEditor';
import { usePageReload } from '../../hooks/browser/usePageReload';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { stopLoading } from '../../store/pages/pageNavigation';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { selectCurrentScope, selectScopeName } from '../../store/spaces/spaceSelectors';
import { RADIUS } from '../../theme/tokens';
import type { AddressDraft } from '../../utils/addressDraft';
import { ActionButton } from '../ActionButton';
import { CaptureButton } from '../capture/CaptureButton';
import { IconAction } from '../IconAction';
import { SpaceChip } from '../spaces/SpaceChip';
import { TapTarget } from '../TapTarget';
import { AddressField } from './AddressField';

interface AddressBarProps {
    editor: AddressEditor;
    swipeOffset: SharedValue<number>;
}

function ReloadButton(): ReactNode {
    const dispatch = useAppDispatch();
    const requestReload = usePageReload();
    const pageId = useAppSelector(state => selectCurrentPage(state)?.id);
    const isLoading = useAppSelector(state => selectCurrentPage(state)?.isLoading);
    if (!pageId) {
        return null;
    }
    return isLoading ? (
        <IconAction icon={X} label="Stop loading" size={18} onPress={() => dispatch(stopLoading(pageId))} />
    ) : (
        <IconAction icon={RotateCw} label="Reload" size={18} onPress={() => requestReload(pageId)} />
    );
}

function ClearButton({ draft }: { draft: AddressDraft }): ReactNode {
    const hasText = useSyncExternalStore(draft.subscribe, () => draft.getState().text !== '');
    return (
        hasText && <IconAction icon={X} label="Clear text" size={18} tone="secondaryText" onPress={draft.clearText} />
    );
}

/** The Space's chip, the address field, and reload or stop. */
export function AddressBar({ editor, swipeOffset }: AddressBarProps): ReactNode {
    const navigation = useAppNavigation();
    const palette = usePalette();
    const scope = useAppSelector(selectCurrentScope);
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const hasBorder = useAppSelector(state => state.settings.borders);
    const barOffset = useSharedValue(0);
    const gesture = useAddressBarGesture(swipeOffset, barOffset, !editor.isEditing);
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: barOffset.get() }] }));

    const openSpaceSwitcher = (): void => {
        editor.stopEditing();
        navigation.navigate('SpaceSwitcher');
    };

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.row}>
                <Animated.View
                    style={[
                        styles.pill,
                        { backgroundColor: palette.surface, borderColor: hasBorder ? palette.accent : palette.surface },
                        swipeStyle,
                    ]}>
                    <TapTarget
                        label={`Spaces, now in ${scopeName}`}
                        onPress={openSpaceSwitcher}
                        style={styles.spaceButton}>
                        <SpaceChip showsName={!editor.isEditing} />
                    </TapTarget>
                    <AddressField editor={editor} />
                    {!editor.isEditing && <CaptureButton />}
                    {!editor.isEditing && <ReloadButton />}
                    <ClearButton draft={editor.draft} />
                </Animated.View>
                {editor.isEditing && (
                    <ActionButton label="Cancel" variant="plain" onPress={editor.stopEditing} style={styles.cancel} />
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    pill: { flex: 1, flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.large },
    // A long name is truncated, so that the host keeps the larger share of the bar.
    spaceButton: { flexShrink: 1, maxWidth: '38%', justifyContent: 'center', paddingHorizontal: 5 },
    cancel: { paddingRight: 4 },
});
