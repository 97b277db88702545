import type { ReactNode } from 'react';
import type { MenuOptions } from '../context/DialogsContext';
import { ItemRow } from './ItemRow';
import { RowGroup } from './RowGroup';
import { ScrollBody } from './ScrollBody';
import { SheetFrame } from './SheetFrame';

interface ActionMenuProps extends MenuOptions {
    onClose: () => void;
}

/** A sheet of actions that closes when one is chosen. */
export function ActionMenu({ title, subtitle, items, onClose }: ActionMenuProps): ReactNode {
    return (
        <SheetFrame title={title} subtitle={subtitle} onClose={onClose} showsNotices={false}>
            <ScrollBody>
                <RowGroup>
                    {items.map(({ label, onPress, ...rowProps }, index) => (
                        <ItemRow
                            key={index}
                            {...rowProps}
                            title={label}
                            kind={rowProps.isChecked === undefined ? 'action' : 'radio'}
                            onPress={() => {
                                onClose();
                                onPress();
                            }}
                        />
                    ))}
                </RowGroup>
            </ScrollBody>
        </SheetFrame>
    );
}
