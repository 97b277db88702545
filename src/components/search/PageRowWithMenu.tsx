import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { formatPageTitle } from '../../utils/records/tabs';
import { IconAction } from '../IconAction';
import { PageRow, type PageRowProps } from './PageRow';

interface PageRowWithMenuProps extends Omit<PageRowProps, 'trailing' | 'onLongPress'> {
    onShowMenu: () => void;
}

/** A page row whose menu opens from its own button or from a long press. */
export function PageRowWithMenu({ onShowMenu, ...rowProps }: PageRowWithMenuProps): ReactNode {
    const label = `Actions for ${formatPageTitle(rowProps.page)}`;
    return (
        <PageRow
            {...rowProps}
            onLongPress={onShowMenu}
            trailing={<IconAction icon={Ellipsis} label={label} tone="secondaryText" size={20} onPress={onShowMenu} />}
        />
    );
}
