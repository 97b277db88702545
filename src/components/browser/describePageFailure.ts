import CircleStop from 'lucide-react-native/icons/circle-stop';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PageFailure } from '../../types/pages';
import { formatHost } from '../../utils/url/url';
import type { StatusMessageProps } from '../StatusMessage';

function describeHttpError(host: string, httpStatus: PageFailure['httpStatus']): StatusMessageProps {
    const answer = `${host} answered with ${httpStatus ? `error ${httpStatus}` : 'an error'}.`;
    if (httpStatus === 404 || httpStatus === 410) {
        return { icon: SearchX, title: "Can't find this page", message: `${answer} Check the address.` };
    }
    if (httpStatus === 401 || httpStatus === 403) {
        return {
            icon: Lock,
            title: "You don't have access",
            message: `${answer} Sign in to the site, or check that this is the right Space.`,
        };
    }
    return {
        icon: TriangleAlert,
        title: "This page isn't working",
        message: `${answer} Check the address, or try again later.`,
    };
}

export function describePageFailure({ reason, url, httpStatus }: PageFailure): StatusMessageProps {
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
        exceptionRevoked: {
            icon: ShieldAlert,
            title: 'Certificate no longer trusted',
            message: `Atoll closed this page because you stopped trusting a certificate of ${host}. Retry to connect again.`,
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
        formResultExpired: {
            icon: TriangleAlert,
            title: 'This page has expired',
            message: `You already sent a form to ${host} to get this page. Retry only if you want to send it again.`,
        },
        httpError: describeHttpError(host, httpStatus),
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
        download: {
            icon: Download,
            title: 'This address is a file',
            message: `${host} offers a download instead of a page. Find your files under Downloads in the menu.`,
        },
        crashed: {
            icon: TriangleAlert,
            title: 'This page stopped working',
            message: `${host} crashed or ran out of memory.`,
        },
    };
    return messages[reason];
}
