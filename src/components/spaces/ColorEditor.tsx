import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorFormatsObject } from 'reanimated-color-picker';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { parseHexColor } from '../../utils/themes';
import { FormField, VERBATIM_INPUT_PROPS } from '../FormField';
import { PaddedCell } from '../PaddedCell';

interface ColorEditorProps {
    initialColor: string;
    onChangeColor: (color: string) => void;
}

/** A color picker, with a hex field as its keyboard and screen reader alternative. */
export function ColorEditor({ initialColor, onChangeColor }: ColorEditorProps): ReactNode {
    const [text, setText] = useState(initialColor);
    // The picker animates to each new `value`, so it must not be fed the colors that it reports.
    const [typedColor, setTypedColor] = useState(initialColor);

    const handlePick = ({ hex }: ColorFormatsObject): void => {
        const color = hex.slice(0, 7).toUpperCase();
        setText(color);
        onChangeColor(color);
    };
    const handleTyping = (typedText: string): void => {
        const color = parseHexColor(typedText);
        setText(typedText);
        if (color) {
            setTypedColor(color);
            onChangeColor(color);
        }
    };

    return (
        <PaddedCell>
            <ColorPicker value={typedColor} thumbSize={28} boundedThumb onChangeJS={handlePick} style={styles.picker}>
                <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
                <HueSlider accessibilityLabel="Hue" sliderThickness={MIN_TOUCH_SIZE} style={styles.slider} />
            </ColorPicker>
            <FormField
                {...VERBATIM_INPUT_PROPS}
                label="Hex color"
                value={text}
                error={parseHexColor(text) ? null : 'Use six hex digits, such as #0E6F78.'}
                onChangeText={handleTyping}
            />
        </PaddedCell>
    );
}

const styles = StyleSheet.create({
    picker: { gap: SPACING.md },
    panel: { height: 130, borderRadius: RADIUS.medium },
    slider: { borderRadius: RADIUS.medium },
});
