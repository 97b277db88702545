import { type ReactNode, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { fillOneTimeCode, listCodeLogins } from '../../store/logins/fillThunks';
import type { FillRequest } from '../../types/loginOffers';
import { FillBarFrame } from './FillBarFrame';
import { FillChipList } from './FillChipList';

interface FillCodeBarProps {
    request: FillRequest;
    /** Shown if the account has no code, as when the site sends one by text message. */
    fallback: ReactNode;
}

/** Offers the one-time code of the account that is signing in. */
export function FillCodeBar({ request, fallback }: FillCodeBarProps): ReactNode {
    const { pageId, spaceId, origin } = request;
    const dispatch = useAppDispatch();
    const runAction = useReportedAction();
    const revision = useAppSelector(state => state.logins.revision);
    // Each box of a row sends its own request, and the bar must not flicker between them.
    const query = useMemo(() => listCodeLogins({ pageId, spaceId, origin }), [pageId, spaceId, origin]);
    const { value: logins } = useAsyncValue(query, revision);

    const fillCode = (loginId: string): unknown =>
        runAction(() => dispatch(fillOneTimeCode(request, loginId)), "Couldn't fill that code.");

    if (!logins?.length) {
        return fallback;
    }
    return (
        <FillBarFrame request={request}>
            <FillChipList logins={logins} origin={origin} titlePrefix="Code for " onPress={fillCode} />
        </FillBarFrame>
    );
}
