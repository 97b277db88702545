import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { LoginListState } from '../../hooks/logins/useLoginList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SavedLogin } from '../../types/logins';
import { describeAccount, formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { GroupedList } from '../GroupedList';
import { ItemRow } from '../ItemRow';
import { ScrollBody } from '../ScrollBody';
import { SearchField } from '../SearchField';
import { SiteIcon } from '../SiteIcon';
import { StatusMessage } from '../StatusMessage';
import { KeyStatusRows } from './KeyStatusRows';
import { LoginReadFailure } from './LoginReadFailure';

interface LoginListProps {
    spaceId: string;
    list: LoginListState;
}

/** A Space's logins under a search field. A long-press starts a selection. */
export function LoginList({ spaceId, list }: LoginListProps): ReactNode {
    const navigation = useAppNavigation();
    const { selectedIds, toggleLogin } = list;

    const renderLogin = ({ id, origin, username, isDraft }: SavedLogin): ReactNode => (
        <ItemRow
            isSingleLine
            titleEllipsizeMode="head"
            title={formatOrigin(origin)}
            description={`${isDraft ? 'Generated · ' : ''}${formatUsername(username)}`}
            label={describeAccount({ origin, username })}
            leading={<SiteIcon spaceId={spaceId} url={origin} size={32} />}
            kind={selectedIds ? 'checkbox' : 'link'}
            isChecked={selectedIds?.has(id)}
            onPress={() =>
                selectedIds ? toggleLogin(id) : navigation.navigate('LoginDetails', { spaceId, loginId: id })
            }
            onLongPress={() => toggleLogin(id)}
        />
    );

    if (list.status !== 'ready') {
        return list.status === 'failed' && <LoginReadFailure />;
    }
    if (list.isSpaceEmpty) {
        return (
            <ScrollBody>
                <KeyStatusRows spaceId={spaceId} />
                <StatusMessage
                    icon={KeyRound}
                    title="No passwords in this Space"
                    message="Sign in to a site and Atoll offers to save the password, or bring yours from another app."
                    action={{
                        label: 'Import Passwords',
                        onPress: () => navigation.navigate('LoginImport', { spaceId }),
                    }}
                />
            </ScrollBody>
        );
    }
    return (
        <>
            <SearchField
                label="Search sites and usernames"
                value={list.searchQuery}
                onChangeText={list.setSearchQuery}
            />
            <GroupedList
                items={list.items}
                renderRow={renderLogin}
                onEndReached={list.loadNextBatch}
                ListHeaderComponent={<KeyStatusRows spaceId={spaceId} />}
                ListEmptyComponent={
                    <StatusMessage
                        icon={SearchX}
                        title="No matching logins"
                        message="Each Space has its own passwords. Try another word or another Space."
                    />
                }
            />
        </>
    );
}
