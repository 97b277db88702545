import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ItemRow } from '../components/ItemRow';
import { CertificateGroups } from '../components/permissions/CertificateGroups';
import { ContentModeRow } from '../components/permissions/ContentModeRow';
import { PermissionRow } from '../components/permissions/PermissionRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SiteIcon } from '../components/SiteIcon';
import { PERMISSION_KINDS } from '../constants/permissions';
import { useDialogs } from '../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useReportedAction } from '../hooks/useReportedAction';
import { useRevocationGuard } from '../hooks/useRevocationGuard';
import { useRouteScope } from '../hooks/useRouteSpace';
import { selectSiteBlockingLevel } from '../store/permissions/applyBlockingPolicy';
import { selectScopeChoices } from '../store/permissions/permissionSelectors';
import { changeSiteSetting, clearSiteData, resetSiteSettings } from '../store/permissions/siteSettingsThunks';
import { selectOneTimeAnswers } from '../store/prompts/oneTimeAnswerSelectors';
import { selectPagesWithGrant } from '../store/prompts/revokePermissions';
import { selectScopeName } from '../store/spaces/spaceSelectors';
import type { ScreenProps } from '../types/routes';
import { formatRequester } from '../utils/permissionLabels';
import { extractSite } from '../utils/url/urlHost';

/** The settings and the website data of one origin, in one Space or in Private Browsing. */
export function SiteSettingsScreen({ route }: ScreenProps<'SiteSettings'>): ReactNode {
    const { origin, ...scope } = route.params;
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const guardRevocation = useRevocationGuard();
    const runAction = useReportedAction();
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const choices = useAppSelector(state => selectScopeChoices(state, scope).get(origin));
    const oneTimeAnswers = useAppSelector(state => selectOneTimeAnswers(state, scope, origin), shallowEqual);
    const blockingLevel = useAppSelector(state => selectSiteBlockingLevel(state, scope, origin));
    if (!useRouteScope(scope)) {
        return null;
    }

    const confirmAndClearData = async (): Promise<string | void> => {
        const site = extractSite(origin);
        const isConfirmed = await dialogs.askConfirmation({
            title: `Clear data for ${site}?`,
            message: `This signs you out of ${site} and its subdomains in ${scopeName} only, and reloads their tabs.`,
            confirmLabel: 'Clear',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(clearSiteData(scope, origin));
            return `Cleared ${site} in ${scopeName}`;
        }
    };
    // iOS plays protected media without asking, and a private tab never does on Android.
    const hasMediaChoice = Platform.OS !== 'ios' && !scope.isPrivate;
    const kinds = PERMISSION_KINDS.filter(kind => kind !== 'protectedMedia' || hasMediaChoice);
    const footnote = scope.isPrivate
        ? 'These settings last until you close your last private tab.'
        : 'Your other Spaces keep their own settings for this site.';

    return (
        <ScreenFrame title="Site Settings">
            <ScrollBody>
                <RowGroup>
                    <ItemRow
                        title={formatRequester(origin)}
                        description={`In ${scopeName}`}
                        leading={<SiteIcon {...scope} url={origin} size={44} />}
                    />
                    <ContentModeRow scope={scope} origin={origin} />
                </RowGroup>
                <CertificateGroups scope={scope} origin={origin} />
                <RowGroup title="Permissions" footnote={footnote}>
                    {kinds.map(kind => (
                        <PermissionRow
                            key={kind}
                            kind={kind}
                            value={choices?.[kind] ?? 'ask'}
                            oneTimeAnswer={oneTimeAnswers[kind]}
                            blockingLevel={blockingLevel}
                            onValueChange={value =>
                                guardRevocation(changeSiteSetting(scope, origin, kind, value), state =>
                                    value === 'allow' ? [] : selectPagesWithGrant(state, scope, origin, kind),
                                )
                            }
                        />
                    ))}
                </RowGroup>
                <RowGroup>
                    <ItemRow
                        title="Reset Permissions"
                        icon={RotateCcw}
                        isDisabled={!choices && Object.keys(oneTimeAnswers).length === 0}
                        onPress={() =>
                            guardRevocation(resetSiteSettings(scope, origin), state =>
                                selectPagesWithGrant(state, scope, origin),
                            )
                        }
                    />
                    <ItemRow
                        title="Clear This Site's Data"
                        label="Clear this site's data"
                        icon={Trash}
                        isDestructive
                        onPress={() => runAction(confirmAndClearData, "Couldn't clear this site's data. Try again.")}
                    />
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
