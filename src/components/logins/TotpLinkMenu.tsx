import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { type MenuItem, useDialogs } from '../../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { openInExternalApp } from '../../store/links/externalAppThunks';
import { selectLoginSpaceName } from '../../store/logins/loginSelectors';
import { addLinkedTotp, getTotpLinkUrl, listTotpLinkLogins } from '../../store/logins/totpLinks';
import { totpLinkChanged } from '../../store/logins/totpLinkSlice';
import type { SavedLogin, TotpLink } from '../../types/logins';
import { describeAccount, formatUsername } from '../../utils/logins/loginLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ActionMenu } from '../ActionMenu';

interface LoginChoicesProps {
    link: TotpLink;
}

function LoginChoices({ link }: LoginChoicesProps): ReactNode {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const navigation = useAppNavigation();
    const runAction = useReportedAction();
    const spaceName = useAppSelector(state => selectLoginSpaceName(state, link.spaceId));
    const { value: logins, hasFailed } = useAsyncValue(useMemo(() => listTotpLinkLogins(link), [link]));

    const confirmReplacement = (login: SavedLogin): Promise<boolean> =>
        dialogs.askConfirmation({
            title: 'Replace the one-time code?',
            message: `${describeAccount(login)} already has one. Its setup link will move to the login's note.`,
            confirmLabel: 'Replace',
        });
    const addToLogin = (login: SavedLogin): Promise<void> =>
        runAction(async () => {
            if (login.totpSecretRef === null || (await confirmReplacement(login))) {
                await dispatch(addLinkedTotp(link, login.id));
                return `One-time code saved in ${spaceName}`;
            }
        });

    if (!logins && !hasFailed) {
        return null;
    }
    const items: MenuItem[] = [
        ...(logins ?? []).map(login => ({
            label: formatUsername(login.username),
            description: formatOrigin(login.origin),
            icon: KeyRound,
            onPress: () => addToLogin(login),
        })),
        {
            label: 'New Login',
            icon: Plus,
            onPress: () => navigation.navigate('Passwords', { spaceId: link.spaceId, totpLink: link }),
        },
        {
            label: 'Open in Another App',
            icon: ExternalLink,
            onPress: () => dispatch(openInExternalApp(getTotpLinkUrl(link))),
        },
    ];
    return (
        <ActionMenu
            title="Add One-Time Code"
            subtitle={`${formatOrigin(link.origin)} in ${spaceName}`}
            items={items}
            onClose={() => dispatch(totpLinkChanged(null))}
        />
    );
}

/** Asks which login gets the secret of a tapped `otpauth:` link. */
export function TotpLinkMenu(): ReactNode {
    const link = useAppSelector(state => state.totpLink);
    return link && <LoginChoices link={link} />;
}
