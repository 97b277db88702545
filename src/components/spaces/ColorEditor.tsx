import { colord, type HslColor } from 'colord';
import { useState, type ReactNode } from 'react';
import { parseHexColor } from '../../utils/records/themes';
import { FormField } from '../FormField';
import { VERBATIM_INPUT_PROPS } from '../inputProps';
import { PaddedCell } from '../PaddedCell';
import { SliderRow } from '../SliderRow';

const CHANNELS = [
    { key: 'h', title: 'Hue', unit: '°', maximumValue: 360 },
    { key: 's', title: 'Saturation', unit: '%', maximumValue: 100 },
    { key: 'l', title: 'Lightness', unit: '%', maximumValue: 100 },
] as const;

/** Sixths, because a hue gradient changes direction every 60 degrees. */
const GRADIENT_STOPS = [0, 1, 2, 3, 4, 5, 6].map(index => index / 6);

interface ColorEditorProps {
    initialColor: string;
    /** Receives null while the hex field holds no color. */
    onChangeColor: (color: string | null) => void;
}

/** A color picker: one slider per channel, and a hex field. */
export function ColorEditor({ initialColor, onChangeColor }: ColorEditorProps): ReactNode {
    const [text, setText] = useState(initialColor);
    // Not derived from `text`, which loses the hue of a gray.
    const [channelValues, setChannelValues] = useState<HslColor>(() => colord(initialColor).toHsl());

    const handleSlide = (nextValues: HslColor): void => {
        const color = colord(nextValues).toHex().toUpperCase();
        setChannelValues(nextValues);
        setText(color);
        onChangeColor(color);
    };
    const handleTyping = (typedText: string): void => {
        const color = parseHexColor(typedText);
        setText(typedText);
        if (color) {
            setChannelValues(colord(color).toHsl());
        }
        onChangeColor(color);
    };

    return (
        <>
            {CHANNELS.map(({ key, ...channel }) => (
                <SliderRow
                    key={key}
                    {...channel}
                    minimumValue={0}
                    step={1}
                    value={channelValues[key]}
                    trackColors={GRADIENT_STOPS.map(stop =>
                        colord({ ...channelValues, [key]: stop * channel.maximumValue }).toHex(),
                    )}
                    onValueChange={value => handleSlide({ ...channelValues, [key]: value })}
                />
            ))}
            <PaddedCell>
                <FormField
                    {...VERBATIM_INPUT_PROPS}
                    label="Hex color"
                    value={text}
                    error={parseHexColor(text) ? null : 'Use three or six hex digits, such as #0E6F78.'}
                    onChangeText={handleTyping}
                />
            </PaddedCell>
        </>
    );
}
