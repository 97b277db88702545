import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { openInExternalApp, openIntentFallback } from '../../store/links/externalAppThunks';
import { externalUrlAnswered } from '../../store/ui/browserSlice';
import { findIntentFallbackUrl } from '../../utils/url/navigationPolicy';
import { AlertDialog } from '../AlertDialog';
import { AppText } from '../AppText';

/** Asks before a link leaves for another app. */
export function ExternalAppPrompt(): ReactNode {
    const dispatch = useAppDispatch();
    const url = useAppSelector(state => state.browser.pendingExternalUrl);
    if (url === null) {
        return null;
    }
    const cancelRequest = (): unknown => dispatch(externalUrlAnswered());
    const fallbackUrl = findIntentFallbackUrl(url);
    return (
        <AlertDialog
            title="Open in another app?"
            message="This link leaves Atoll. The other app uses its own account, not this Space's."
            onCancel={cancelRequest}
            actions={[
                { label: 'Cancel', onPress: cancelRequest },
                ...(fallbackUrl
                    ? [{ label: 'Open Web Page', onPress: () => dispatch(openIntentFallback(fallbackUrl)) }]
                    : []),
                { label: 'Open', onPress: () => dispatch(openInExternalApp(url)) },
            ]}>
            <AppText variant="label" numberOfLines={3}>
                {url}
            </AppText>
        </AlertDialog>
    );
}
