import { createServer, type OutgoingHttpHeaders } from 'node:http';
import { listenOnLoopback } from '../../../dev/listenOnLoopback';

const HTML_HEADERS = { 'Content-Type': 'text/html;charset=utf-8' };
const DEFAULT_RESPONSE = { body: '<h1>Welcome</h1>', headers: {} };

/** Starts an HTTP proxy that answers for every host itself, so that no request leaves the machine. */
export async function startProxySite() {
    const responseByUrl = new Map<string, { body: string; headers: OutgoingHttpHeaders }>();
    const requestedUrls: string[] = [];
    const server = createServer((request, response) => {
        const { body, headers } = responseByUrl.get(request.url!) ?? DEFAULT_RESPONSE;
        requestedUrls.push(request.url!);
        response.writeHead(200, { ...HTML_HEADERS, ...headers }).end(body);
    });

    return {
        proxyUrl: `http://127.0.0.1:${await listenOnLoopback(server, 0, '')}`,
        requestedUrls,
        setResponse(url: string, body: string, headers: OutgoingHttpHeaders = {}) {
            responseByUrl.set(url, { body, headers });
        },
        close: () => server.close().closeAllConnections(),
    };
}

export type ProxySite = Awaited<ReturnType<typeof startProxySite>>;
