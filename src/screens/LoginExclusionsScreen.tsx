import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { GroupedList } from '../components/GroupedList';
import { IconAction } from '../components/IconAction';
import { ItemRow } from '../components/ItemRow';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { LoginReadFailure } from '../components/logins/LoginReadFailure';
import { SiteIcon } from '../components/SiteIcon';
import { StatusMessage } from '../components/StatusMessage';
import { useAppSelector, useAppDispatch } from '../hooks/storeHooks';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useReportedAction } from '../hooks/useReportedAction';
import { listExcludedOrigins } from '../store/logins/loginQueries';
import { removeExclusion } from '../store/logins/saveThunks';
import type { ScreenProps } from '../types/routes';
import { formatOrigin } from '../utils/url/formatOrigin';

/** The sites on which a Space never offers to save a password. */
export function LoginExclusionsScreen({ route }: ScreenProps<'LoginExclusions'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const revision = useAppSelector(state => state.logins.revision);
    const query = useMemo(() => listExcludedOrigins(spaceId), [spaceId]);
    const { value: origins, hasFailed } = useAsyncValue(query, revision);

    const renderOrigin = (origin: string): ReactNode => {
        const host = formatOrigin(origin);
        const allowSaving = async (): Promise<string> => {
            await dispatch(removeExclusion(spaceId, origin));
            return `Atoll will offer to save passwords on ${host}`;
        };
        return (
            <ItemRow
                title={host}
                leading={<SiteIcon spaceId={spaceId} url={origin} size={32} />}
                trailing={
                    <IconAction icon={X} size={20} label={`Remove ${host}`} onPress={() => runAction(allowSaving)} />
                }
            />
        );
    };

    return (
        <LockedScreenFrame spaceId={spaceId} title="Never-Saved Sites">
            {origins && (
                <GroupedList
                    items={origins}
                    renderRow={renderOrigin}
                    ListEmptyComponent={
                        <StatusMessage
                            icon={Ban}
                            title="No sites here"
                            message="When you choose “Never for this site”, the site is listed here so that you can undo it."
                        />
                    }
                />
            )}
            {hasFailed && <LoginReadFailure />}
        </LockedScreenFrame>
    );
}
