import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { THEME_TEMPLATES, type ThemeColors } from '../../constants/themeTemplates';
import { haveSameColors } from '../../utils/records/themes';
import { ChoiceGrid } from './ChoiceGrid';

interface ThemeTemplateGridProps {
    theme: ThemeColors;
    onChangeTheme: (theme: ThemeColors) => void;
}

function renderSwatch({ sidebarColor, emblemColors }: ThemeColors): ReactNode {
    return (
        <Svg width={40} height={40}>
            {[sidebarColor, ...emblemColors].map((color, index) => (
                <Circle key={index} cx={20} cy={20} r={[20, 11, 7, 3][index]} fill={color} />
            ))}
        </Svg>
    );
}

/** The gallery of named templates. None is marked once the user has changed a color. */
export function ThemeTemplateGrid({ theme, onChangeTheme }: ThemeTemplateGridProps): ReactNode {
    return (
        <ChoiceGrid
            showsLabels
            choices={THEME_TEMPLATES.map(template => ({
                label: template.templateName,
                picture: renderSwatch(template),
                isSelected: haveSameColors(template, theme),
                onPress: () => onChangeTheme(template),
            }))}
        />
    );
}
