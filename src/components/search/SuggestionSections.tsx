import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSuggestions } from '../../hooks/useSuggestions';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import type { BrowserTab, BrowsingScope } from '../../types/pages';
import { RowGroup } from '../RowGroup';
import { StatusMessage } from '../StatusMessage';
import { PageRow } from './PageRow';
import { SearchNote } from './SearchNote';

interface SuggestionSectionsProps {
    scope: BrowsingScope;
    /** Trimmed. */
    text: string;
    onOpenUrl: (url: string) => void;
    onShowTab: (tabId: string) => void;
}

function NoSuggestions({ scope, text }: Pick<SuggestionSectionsProps, 'scope' | 'text'>): ReactNode {
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    if (text !== '') {
        return <SearchNote>Nothing in {scopeName} matches.</SearchNote>;
    }
    const message = scope.isPrivate
        ? 'Private Browsing suggests only your open private tabs.'
        : `The pages you use most in ${scopeName} will appear here.`;
    return <StatusMessage icon={Search} title="Search the web" message={message} />;
}

/** The open tabs, history and saved pages of one scope that match typed text. */
export function SuggestionSections({ scope, text, onOpenUrl, onShowTab }: SuggestionSectionsProps): ReactNode {
    const suggestions = useSuggestions(scope, text);
    if (!suggestions) {
        return null;
    }
    const { openTabs, historyEntries, savedPages, historyStatus } = suggestions;
    if (historyStatus !== 'failed' && openTabs.length + historyEntries.length + savedPages.length === 0) {
        return <NoSuggestions scope={scope} text={text} />;
    }

    const renderTabRows = (tabs: BrowserTab[], note?: string): ReactNode =>
        tabs.map(tab => (
            <PageRow key={tab.id} scope={scope} page={tab} note={note} onPress={() => onShowTab(tab.id)} />
        ));

    return (
        <>
            {openTabs.length > 0 && <RowGroup title="Open tabs">{renderTabRows(openTabs, 'Switch to tab')}</RowGroup>}
            {historyEntries.length > 0 && (
                <RowGroup title={text === '' ? 'Most used' : 'History'}>
                    {historyEntries.map(entry => (
                        <PageRow key={entry.id} scope={scope} page={entry} onPress={() => onOpenUrl(entry.url)} />
                    ))}
                </RowGroup>
            )}
            {historyStatus === 'failed' && (
                <SearchNote isError>Couldn't read your history. Keep typing to try again.</SearchNote>
            )}
            {savedPages.length > 0 && <RowGroup title="Saved pages">{renderTabRows(savedPages)}</RowGroup>}
        </>
    );
}
