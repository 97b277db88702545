import type { Theme } from '../types/records';

export type ThemeColors = Pick<Theme, 'templateName' | 'emblemColors' | 'sidebarColor'>;

/** New Spaces take these in order, so neighbors differ in hue. */
export const THEME_TEMPLATES: readonly ThemeColors[] = [
    { templateName: 'Lagoon', emblemColors: ['#0B4F56', '#5FD6D0', '#FFE9B8'], sidebarColor: '#0E6F78' },
    { templateName: 'Coral', emblemColors: ['#7E2A1C', '#FF9D80', '#FFF1DC'], sidebarColor: '#B04029' },
    { templateName: 'Indigo', emblemColors: ['#232A73', '#9AA8FF', '#FFD66B'], sidebarColor: '#4049B5' },
    { templateName: 'Palm', emblemColors: ['#1B4425', '#8FD67F', '#FFF6C9'], sidebarColor: '#2F6D3B' },
    { templateName: 'Mango', emblemColors: ['#7A4300', '#FFC24B', '#FFF7E3'], sidebarColor: '#F4B63F' },
    { templateName: 'Orchid', emblemColors: ['#4E1F63', '#DFA2F5', '#FFE3F1'], sidebarColor: '#7F3E9C' },
    { templateName: 'Sky', emblemColors: ['#12508A', '#9BD2FF', '#FFFFFF'], sidebarColor: '#A5D3F7' },
    { templateName: 'Hibiscus', emblemColors: ['#6F1235', '#FF8FB4', '#FFE7A3'], sidebarColor: '#AE2757' },
    { templateName: 'Sand', emblemColors: ['#6B5435', '#EBD3A5', '#FFFFFF'], sidebarColor: '#E6D5B5' },
    { templateName: 'Basalt', emblemColors: ['#1C2128', '#A9B4C2', '#FF9B54'], sidebarColor: '#414A57' },
];

export const PRIVATE_COLOR = '#5B43A8';
