import type { ReactNode } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { ItemRow, type ItemRowProps } from './ItemRow';

export interface Choice<Value> {
    value: Value;
    label: string;
    description?: string;
}

export interface ChoiceRowProps<Value> extends Pick<ItemRowProps, 'title' | 'icon' | 'leading'> {
    choices: readonly Choice<Value>[];
    value: Value;
    /** A second line under the current choice. */
    note?: string;
    onValueChange: (value: Value) => unknown;
}

/** A row that shows the current choice, or the first one if `value` matches none, and opens a menu of the others. */
export function ChoiceRow<Value>({
    choices,
    value,
    note,
    onValueChange,
    ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
    const dialogs = useDialogs();
    const selectedChoice = choices.find(choice => choice.value === value) ?? choices[0];

    const showChoices = (): void =>
        dialogs.showMenu({
            title: rowProps.title,
            items: choices.map(choice => ({
                label: choice.label,
                description: choice.description,
                isChecked: choice === selectedChoice,
                onPress: () => onValueChange(choice.value),
            })),
        });

    const description = note ? `${selectedChoice.label}\n${note}` : selectedChoice.label;
    return <ItemRow {...rowProps} description={description} kind="link" onPress={showChoices} />;
}
