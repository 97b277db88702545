import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmojiKeyboard } from 'rn-emoji-keyboard';
import { usePalette } from '../../context/PaletteContext';
import { SheetFrame } from '../SheetFrame';

interface EmojiSheetProps {
    onChooseEmoji: (emoji: string) => void;
    onClose: () => void;
}

/** Every emoji, by category. */
export function EmojiSheet({ onChooseEmoji, onClose }: EmojiSheetProps): ReactNode {
    const { background, surface, fill, secondaryText, accent } = usePalette();
    const category = { icon: secondaryText, iconActive: accent, container: fill, containerActive: surface };
    return (
        <SheetFrame title="Emoji" onClose={onClose} showsNotices={false}>
            <View style={styles.keyboard}>
                <EmojiKeyboard
                    categoryPosition="top"
                    disableSafeArea
                    theme={{ container: background, header: secondaryText, skinTonesContainer: fill, category }}
                    styles={{ container: styles.flat }}
                    onEmojiSelected={({ emoji }) => {
                        onChooseEmoji(emoji);
                        onClose();
                    }}
                />
            </View>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    keyboard: { flexShrink: 1, height: 420 },
    flat: { elevation: 0, shadowOpacity: 0 },
});
