import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectHostCertificates } from '../../store/permissions/certificateExceptions';
import { updateSiteChoices } from '../../store/permissions/permissionThunks';
import type { BrowsingScope } from '../../types/pages';
import { formatFingerprint } from '../../utils/permissionLabels';
import { formatOrigin } from '../../utils/url/formatOrigin';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface CertificateGroupsProps {
    scope: BrowsingScope;
    origin: string;
}

/** Each certificate that the user accepted for the host of `origin`, and the way to revoke it. */
export function CertificateGroups({ scope, origin }: CertificateGroupsProps): ReactNode {
    const dispatch = useAppDispatch();
    const certificates = useAppSelector(state => selectHostCertificates(state, scope, origin), shallowEqual);
    return certificates.map(certificate => (
        <RowGroup
            key={certificate.origin}
            title="Unverified certificate"
            footnote="Stopping also closes this site's open pages.">
            <ItemRow
                title={`Trusted for ${formatOrigin(certificate.origin)}`}
                description={`SHA-256 fingerprint:\n${formatFingerprint(certificate.fingerprint)}`}
                icon={ShieldAlert}
            />
            <ItemRow
                title="Stop Trusting"
                icon={ShieldOff}
                isDestructive
                onPress={() => dispatch(updateSiteChoices(scope, certificate.origin, { certificate: undefined }))}
            />
        </RowGroup>
    ));
}
