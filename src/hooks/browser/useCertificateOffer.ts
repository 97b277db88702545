import { useDialogs } from '../../context/DialogsContext';
import { selectPage } from '../../store/pages/pageSelectors';
import { findAcceptableCertificate } from '../../store/permissions/certificateExceptions';
import { selectScopeChoices } from '../../store/permissions/permissionSelectors';
import { updateSiteChoices } from '../../store/permissions/permissionThunks';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import type { Page, PageFailure } from '../../types/pages';
import { formatFingerprint } from '../../utils/permissionLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { useAppSelector, useAppStore } from '../storeHooks';
import { usePageRetry } from './usePageRetry';

export interface CertificateOffer {
    title: string;
    message: string;
    /** Asks the user, stores the exception, and loads the page. */
    confirmAndTrust(): Promise<void>;
}

/** The way on from an intranet's untrusted certificate. Null for any other failure. */
export function useCertificateOffer(page: Page, failure: PageFailure): CertificateOffer | null {
    const { dispatch, getState } = useAppStore();
    const { askConfirmation } = useDialogs();
    const retryLoad = usePageRetry(page.id);
    const scopeName = useAppSelector(state => selectScopeName(state, page));
    const choicesByOrigin = useAppSelector(state => selectScopeChoices(state, page));
    const certificate = findAcceptableCertificate(failure);
    if (!certificate) {
        return null;
    }
    const { origin, fingerprint } = certificate;
    const host = formatOrigin(origin);
    const trustedFingerprint = choicesByOrigin.get(origin)?.certificate;
    const hasChanged = trustedFingerprint !== undefined && trustedFingerprint !== fingerprint;

    const confirmAndTrust = async (): Promise<void> => {
        const extent = page.isPrivate ? 'until you close your last private tab' : `in ${scopeName} only`;
        const isConfirmed = await askConfirmation({
            title: `Trust the ${hasChanged ? 'new ' : ''}certificate of ${host}?`,
            message:
                `If it isn't the site's own, someone else can read what you send, including passwords. ` +
                `Atoll will trust it ${extent}.\n\nSHA-256 fingerprint:\n${formatFingerprint(fingerprint)}`,
            confirmLabel: 'Trust',
            isDestructive: true,
        });
        const isStored = isConfirmed && (await dispatch(updateSiteChoices(page, origin, { certificate: fingerprint })));
        if (isStored && selectPage(getState(), page.id)?.failure?.url === failure.url) {
            await retryLoad();
        }
    };

    if (hasChanged) {
        return {
            title: "This site's certificate has changed",
            message: `${host} no longer has the certificate that you trusted. Unless its owner replaced it, someone could be impersonating the site.`,
            confirmAndTrust,
        };
    }
    return {
        title: "Can't verify this site",
        message: `Your device doesn't trust the certificate of ${host}. That is common for a router or an office server, but someone could be impersonating it. Continue only on a network that you trust.`,
        confirmAndTrust,
    };
}
