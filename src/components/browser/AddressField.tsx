import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useDraftState } from '../../hooks/browser/useAddressDraft';
import type { AddressEditor } from '../../hooks/browser/useAddressEditor';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showAdjacentTab } from '../../store/browsing/tabThunks';
import { selectCurrentUrl } from '../../store/pages/pageSelectors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { MAX_FIELD_LENGTH, type DraftState } from '../../utils/addressDraft';
import { VERBATIM_INPUT_PROPS } from '../inputProps';
import { InlineCompletion } from '../search/InlineCompletion';
import { AddressSummary } from './AddressSummary';

const ACCESSIBILITY_ACTIONS = [
    { name: 'previousTab', label: 'Previous tab' },
    { name: 'nextTab', label: 'Next tab' },
];

interface AddressFieldProps {
    editor: AddressEditor;
}

/** Selects the whole text on the render that starts editing, and then leaves the selection to the user. */
function useInitialSelection(isEditing: boolean, { text, isTyped }: DraftState): TextInputProps['selection'] {
    const [wasEditing, setWasEditing] = useState(false);
    useEffect(() => setWasEditing(isEditing), [isEditing]);
    return isEditing && !wasEditing && !isTyped ? { start: 0, end: text.length } : undefined;
}

/** The text field of the address bar. While idle, its container takes the touches, so that gestures can start on it. */
export function AddressField({ editor }: AddressFieldProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const palette = usePalette();
    const { haptics } = useServices();
    const url = useAppSelector(selectCurrentUrl);
    const { draft } = editor;
    const draftState = useDraftState(draft);
    const selection = useInitialSelection(editor.isEditing, draftState);

    const openSearch = (): void => {
        haptics.playFeedback('impact');
        editor.stopEditing();
        navigation.navigate('NewTabSearch');
    };

    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => editor.inputRef.current?.focus()}
            onLongPress={editor.isEditing ? undefined : openSearch}
            style={[styles.field, !editor.isEditing && styles.idle]}>
            <TextInput
                {...VERBATIM_INPUT_PROPS}
                ref={editor.inputRef}
                aria-label="Address bar"
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={event =>
                    dispatch(showAdjacentTab(event.nativeEvent.actionName === 'nextTab' ? 1 : -1))
                }
                value={draftState.text}
                maxLength={MAX_FIELD_LENGTH}
                selection={selection}
                placeholder={editor.isEditing || !url ? 'Search or enter address' : undefined}
                placeholderTextColor={palette.secondaryText}
                inputMode="search"
                enterKeyHint="go"
                keyboardAppearance={palette.isDark ? 'dark' : 'light'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                disableFullscreenUI
                onFocus={editor.startEditing}
                onChangeText={draft.changeText}
                onSubmitEditing={editor.submitText}
                style={[styles.input, { color: palette.text }]}
            />
            <InlineCompletion
                state={draftState}
                inset={SPACING.xs}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onAccept={draft.changeText}
            />
            {!editor.isEditing && url ? <AddressSummary url={url} /> : null}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    // With more buttons in the bar, the Space's chip shrinks before the host does.
    idle: { minWidth: 120, pointerEvents: 'box-only' },
    input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs, fontSize: 16, pointerEvents: 'auto' },
});
