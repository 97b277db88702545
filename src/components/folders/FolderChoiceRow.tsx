import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { ItemRow } from '../ItemRow';

interface FolderChoiceRowProps {
    name: string;
    label: string;
    /** Locates a nested folder that is listed outside the tree. */
    description?: string;
    indentWidth?: number;
    /** When given, the row is a radio button. */
    isSelected?: boolean;
    trailing?: ReactNode;
    onPress: () => unknown;
}

/** A folder in the picker. */
export function FolderChoiceRow({ name, indentWidth = 0, isSelected, ...rowProps }: FolderChoiceRowProps): ReactNode {
    const palette = usePalette();
    return (
        <ItemRow
            {...rowProps}
            title={name}
            isSingleLine
            kind={isSelected === undefined ? 'action' : 'radio'}
            isChecked={isSelected}
            leading={
                <View style={{ marginLeft: indentWidth }}>
                    <FolderIcon size={20} strokeWidth={1.75} color={isSelected ? palette.accent : palette.text} />
                </View>
            }
        />
    );
}
