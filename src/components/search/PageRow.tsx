import { useMemo, type ReactNode } from 'react';
import type { BrowsingScope } from '../../types/pages';
import { formatPageTitle } from '../../utils/records/tabs';
import { toReadableUrl } from '../../utils/textSearch';
import { ItemRow, type ItemRowProps } from '../ItemRow';
import { SiteIcon } from '../SiteIcon';

export interface PageRowProps extends Pick<ItemRowProps, 'trailing' | 'onPress' | 'onLongPress'> {
    scope: BrowsingScope;
    page: { title: string; url: string };
    /** Precedes the address. */
    note?: string;
}

/** A page's icon, title and address. */
export function PageRow({ scope, page: { title, url }, note, ...rowProps }: PageRowProps): ReactNode {
    const shownTitle = useMemo(() => formatPageTitle({ title, url }), [title, url]);
    const address = toReadableUrl(url).replace(/\/$/, '');
    return (
        <ItemRow
            {...rowProps}
            title={shownTitle}
            description={note ? `${note} · ${address}` : address}
            isSingleLine
            leading={<SiteIcon {...scope} url={url} size={32} />}
        />
    );
}
