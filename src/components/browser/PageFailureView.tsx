import CircleStop from 'lucide-react-native/icons/circle-stop';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { PageFailure } from '../../types/pages';
import { formatHost } from '../../utils/url/url';
import { StatusBody } from '../StatusBody';
import type { StatusMessageProps } from '../StatusMessage';

interface PageFailureViewProps {
    failure: PageFailure;
    onRetry: () => void;
}

function describePageFailure({ reason, url, isFormSubmission }: PageFailure): StatusMessageProps {
    const host = formatHost(url);
    const messages: Record<PageFailure['reason'], StatusMessageProps> = {
        offline: { icon: WifiOff, title: "You're offline", message: `Connect to the internet to open ${host}.` },
        hostNotFound: {
            icon: SearchX,
            title: "Can't find this site",
            message: `Check the spelling of ${host}, and your connection.`,
        },
        unreachable: {
            icon: Unplug,
            title: "Can't reach this site",
            message: `${host} isn't answering. Try again in a moment.`,
        },
        certificate: {
            icon: ShieldAlert,
            title: "This connection isn't private",
            message: `The certificate of ${host} isn't valid, so someone could be impersonating the site. Atoll won't open it.`,
        },
        clientCertificate: {
            icon: ShieldAlert,
            title: 'This site needs a certificate',
            message: `${host} asks for a certificate from your device, which Atoll can't send. Ask its owner for another way to sign in.`,
        },
        handshake: {
            icon: ShieldAlert,
            title: "Can't connect securely",
            message: `Atoll and ${host} couldn't agree on a secure connection. Check the address, or tell the site's owner.`,
        },
        redirectLoop: {
            icon: TriangleAlert,
            title: 'This page keeps redirecting',
            message: `${host} redirected too many times. Clearing its cookies in Site Settings may help.`,
        },
        httpError: {
            icon: TriangleAlert,
            title: "This page isn't working",
            message: `${host} answered with an error. Check the address, or try again later.`,
        },
        unsafe: {
            icon: OctagonAlert,
            title: 'This site is unsafe',
            message: `Google Safe Browsing reports that ${host} may steal your information or install harmful software. Atoll won't open it.`,
        },
        storeUnavailable: {
            icon: ShieldAlert,
            title: "This page wasn't opened",
            message: "Atoll couldn't reach this Space's own storage, and never loads a page outside it.",
        },
        stopped: { icon: CircleStop, title: 'Loading was stopped', message: `Retry to open ${host}.` },
        crashed: {
            icon: TriangleAlert,
            title: 'This page stopped working',
            message: `${host} crashed or ran out of memory.`,
        },
    };
    const status = messages[reason];
    return isFormSubmission ? { ...status, message: `Your form may not have been sent. ${status.message}` } : status;
}

/** Covers a page that failed to load or crashed. */
export function PageFailureView({ failure, onRetry }: PageFailureViewProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
            <StatusBody {...describePageFailure(failure)} action={{ label: 'Retry', onPress: onRetry }} />
        </View>
    );
}
