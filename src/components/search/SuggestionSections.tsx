import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSuggestions } from '../../hooks/useSuggestions';
import { openUrl, type OpenTarget } from '../../store/browsing/openAddress';
import { showTab } from '../../store/browsing/tabThunks';
import type { AppThunk } from '../../store/core/types';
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
    target: OpenTarget;
    onOpenResult: (thunk: AppThunk<unknown>) => void;
}

interface SuggestionRowProps extends Omit<SuggestionSectionsProps, 'text'> {
    title: string;
    url: string;
    tabId?: string;
    note?: string;
}

function SuggestionRowView({ scope, title, url, tabId, note, target, onOpenResult }: SuggestionRowProps): ReactNode {
    const openPage = (): void => onOpenResult(tabId ? showTab(tabId) : openUrl(url, target));
    return <PageRow scope={scope} page={{ title, url }} note={note} onPress={openPage} />;
}

/** A row that stays listed does not render at a keystroke. */
const SuggestionRow = memo(SuggestionRowView);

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
export function SuggestionSections({ text, ...rowProps }: SuggestionSectionsProps): ReactNode {
    const { scope } = rowProps;
    const suggestions = useSuggestions(scope, text);
    if (!suggestions) {
        return null;
    }
    const { openTabs, historyEntries, savedPages, historyStatus } = suggestions;
    if (historyStatus !== 'failed' && openTabs.length + historyEntries.length + savedPages.length === 0) {
        return <NoSuggestions scope={scope} text={text} />;
    }

    const renderTabRows = (tabs: BrowserTab[], note?: string): ReactNode =>
        tabs.map(({ id, title, url }) => (
            <SuggestionRow key={id} {...rowProps} title={title} url={url} tabId={id} note={note} />
        ));

    return (
        <>
            {openTabs.length > 0 && <RowGroup title="Open tabs">{renderTabRows(openTabs, 'Switch to tab')}</RowGroup>}
            {historyEntries.length > 0 && (
                <RowGroup title={text === '' ? 'Most used' : 'History'}>
                    {historyEntries.map(({ id, title, url }) => (
                        <SuggestionRow key={id} {...rowProps} title={title} url={url} />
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
