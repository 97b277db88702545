import { type ReactNode, useMemo } from 'react';
import { ActionButton } from '../components/ActionButton';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { LoginDetails } from '../components/logins/LoginDetails';
import { LoginReadFailure } from '../components/logins/LoginReadFailure';
import { useAppSelector } from '../hooks/storeHooks';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { findLogin } from '../store/logins/loginQueries';
import type { SavedLogin } from '../types/logins';
import type { ScreenProps } from '../types/routes';
import { extractSite } from '../utils/url/urlHost';

/** One login, to reveal, copy, restore, move or delete. */
export function LoginDetailsScreen({ navigation, route }: ScreenProps<'LoginDetails'>): ReactNode {
    const { spaceId, loginId } = route.params;
    const revision = useAppSelector(state => state.logins.revision);
    const query = useMemo(() => findLogin(spaceId, loginId), [spaceId, loginId]);
    const { value: login, hasFailed } = useAsyncValue(query, revision);
    const openEditor = ({ id, origin, username }: SavedLogin): void =>
        navigation.navigate('LoginEditor', { spaceId, login: { id, origin, username } });

    return (
        <LockedScreenFrame
            spaceId={spaceId}
            title={login ? extractSite(login.origin) : 'Login'}
            trailing={login && <ActionButton label="Edit" variant="plain" onPress={() => openEditor(login)} />}>
            {login && <LoginDetails login={login} onEdit={() => openEditor(login)} onRemoved={navigation.goBack} />}
            {hasFailed && <LoginReadFailure />}
        </LockedScreenFrame>
    );
}
