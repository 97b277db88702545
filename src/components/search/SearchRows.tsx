import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import type { HostCompletion } from '../../utils/addressDraft';
import { classifyAddressInput, type AddressInput } from '../../utils/url/addressInput';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface SearchRowsProps {
    engineName: string;
    /** Trimmed, and not empty. */
    text: string;
    completion: HostCompletion | null;
    onOpenUrl: (url: string) => void;
    onSearch: () => void;
}

/** The rows that open typed text as an address or a search. The first row does what the keyboard's Go key does. */
export function SearchRows({ engineName, text, completion, onOpenUrl, onSearch }: SearchRowsProps): ReactNode {
    const input = useMemo(
        (): AddressInput => (completion ? { kind: 'url', url: completion.url } : classifyAddressInput(text)),
        [text, completion],
    );
    const address = completion?.host ?? text;
    const isExternal = input.kind === 'externalUrl';

    const renderAddressRow = (url: string): ReactNode => (
        <ItemRow
            icon={isExternal ? ExternalLink : Globe}
            title={address}
            label={`Open ${address}`}
            description={isExternal ? 'Open in another app' : 'Open this address'}
            isSingleLine
            onPress={() => onOpenUrl(url)}
        />
    );

    return (
        <RowGroup>
            {input.kind !== 'search' && renderAddressRow(input.url)}
            <ItemRow
                icon={Search}
                title={text}
                label={`Search ${engineName} for ${text}`}
                description={`Search with ${engineName}`}
                isSingleLine
                onPress={onSearch}
            />
            {input.kind === 'search' && input.alternativeUrl !== null && renderAddressRow(input.alternativeUrl)}
        </RowGroup>
    );
}
