import { once } from 'node:events';
import { isIP } from 'node:net';
import { connect } from 'node:tls';

const CONNECT_TIMEOUT_MS = 5000;
const HTTPS_PORT = 443;

/**
 * Resolves the SHA-256 of the certificate that the server of `url` presents, or null if the handshake fails. DevTools
 * does not report a certificate that Chromium has refused, so this makes a handshake of its own, and sends no request.
 */
export async function fetchCertificateFingerprint(url: string): Promise<string | null> {
    const { hostname, port } = new URL(url);
    const host = hostname.replace(/^\[|\]$/g, '');
    const servername = isIP(host) ? undefined : host;
    const socket = connect({ host, port: Number(port || HTTPS_PORT), servername, rejectUnauthorized: false });
    try {
        await once(socket, 'secureConnect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
        return socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase();
    } catch {
        return null;
    } finally {
        socket.destroy();
    }
}
