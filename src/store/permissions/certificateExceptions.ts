import { createReducer, weakMapMemoize } from '@reduxjs/toolkit';
import type { BrowsingScope, PageFailure } from '../../types/pages';
import type { ChoicesByOrigin } from '../../types/permissions';
import type { CertificateException } from '../../types/webEngine';
import { isIntranetHost } from '../../utils/url/intranetHost';
import { parseOrigin } from '../../utils/url/url';
import { extractHostname } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { applyPageSetting } from '../pages/applyPageSetting';
import { selectPage, selectPages } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { UNLOADED_VIEW_FIELDS } from '../pages/trackPageState';
import { selectScopeChoices, selectStoreChoices } from './permissionSelectors';
import { choicesChanged, choicesRemoved } from './permissionsReducer';

/** Stored by origin, because the services on the ports of one host often have a certificate each. */
export interface SiteCertificate extends CertificateException {
    origin: string;
}

function getHttpsHost(url: string): string | undefined {
    return url.startsWith('https:') ? extractHostname(url) : undefined;
}

const listCertificates = weakMapMemoize((choicesByOrigin: ChoicesByOrigin | undefined) => {
    const certificates: SiteCertificate[] = [];
    choicesByOrigin?.forEach(({ certificate: fingerprint }, origin) => {
        const host = fingerprint && getHttpsHost(origin);
        if (host) {
            certificates.push({ origin, host, fingerprint });
        }
    });
    return certificates;
});

/** Returns the certificate that the user may accept after `failure`. A public host never has one. */
export function findAcceptableCertificate({ url, certificateFingerprint }: PageFailure): SiteCertificate | null {
    const parsedUrl = certificateFingerprint && url.startsWith('https:') && parseOrigin(url);
    return parsedUrl && isIntranetHost(parsedUrl.hostname)
        ? { origin: parsedUrl.origin, host: parsedUrl.hostname, fingerprint: certificateFingerprint }
        : null;
}

/** The certificates that `scope` accepts for the host of `origin`, on any port. */
export function selectHostCertificates(state: RootState, scope: BrowsingScope, origin: string): SiteCertificate[] {
    return listCertificates(selectScopeChoices(state, scope)).filter(({ host }) => host === getHttpsHost(origin));
}

/**
 * The hosts that have had an exception since launch, by `dataStoreId`. A revoked one stays, because the engine can go
 * on using a connection that it opened under the exception.
 */
export const unverifiedHostsReducer = createReducer<Record<string, string[] | undefined>>({}, builder =>
    builder
        .addCase(choicesChanged, (hostsByStoreId, { payload: { dataStoreId, choicesByOrigin } }) => {
            const hosts = listCertificates(choicesByOrigin).map(({ host }) => host);
            hostsByStoreId[dataStoreId] = [...new Set([...(hostsByStoreId[dataStoreId] ?? []), ...hosts])];
        })
        .addCase(choicesRemoved, (hostsByStoreId, { payload: dataStoreId }) => {
            delete hostsByStoreId[dataStoreId];
        }),
);

/** True if the page may have loaded `url` with a certificate that the system does not trust. */
export function selectIsUrlUnverified(state: RootState, pageId: string | undefined, url: string): boolean {
    const page = selectPage(state, pageId);
    const hosts = (page && state.unverifiedHosts[page.dataStoreId]) ?? [];
    return hosts.some(host => host === getHttpsHost(url));
}

/**
 * Sends each page its store's exceptions, and unloads the pages of a host that has lost one. A reload would succeed
 * over the connection that is still open, and keep it open.
 */
export function applyCertificateExceptions(context: EffectContext): void {
    const { dispatch, getState, onStateChange, services } = context;
    applyPageSetting(
        context,
        (state, page) => listCertificates(selectStoreChoices(state, page.dataStoreId)),
        (pageId, certificates) =>
            services.webEngine.setCertificateExceptions(
                pageId,
                certificates.map(({ host, fingerprint }) => ({ host, fingerprint })),
            ),
    );
    onStateChange(
        state => state.permissions,
        (permissions, previousPermissions) => {
            for (const { id, dataStoreId, url, failure } of selectPages(getState())) {
                const choicesByOrigin = permissions.get(dataStoreId);
                const hasLostCertificate = listCertificates(previousPermissions.get(dataStoreId))
                    .filter(({ origin, fingerprint }) => choicesByOrigin?.get(origin)?.certificate !== fingerprint)
                    .some(({ host }) => host === getHttpsHost(url));
                if (hasLostCertificate && !failure) {
                    dispatch(
                        pageUpdated({ ...UNLOADED_VIEW_FIELDS, id, failure: { url, reason: 'exceptionRevoked' } }),
                    );
                }
            }
        },
    );
}
