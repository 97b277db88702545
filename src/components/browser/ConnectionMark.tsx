import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { selectIsUrlUnverified } from '../../store/permissions/certificateExceptions';

export interface ConnectionMarkProps {
    url: string;
    /** Defaults to the page that owns the address bar. */
    pageId?: string;
}

/** Warns of plain http, and of a certificate that only the user vouches for. */
export function ConnectionMark({ url, pageId }: ConnectionMarkProps): ReactNode {
    const { danger } = usePalette();
    const isUnverified = useAppSelector(state =>
        selectIsUrlUnverified(state, pageId ?? selectCurrentPage(state)?.id, url),
    );
    if (!isUnverified && !url.startsWith('http:')) {
        return null;
    }
    const Icon = isUnverified ? ShieldAlert : LockOpen;
    return (
        <View accessible role="img" aria-label={isUnverified ? 'Certificate not verified' : 'Not secure'}>
            <Icon size={15} color={danger} />
        </View>
    );
}
