import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { SOCKET_PATH } from '../protocol';

/** The Host check stops DNS rebinding, and the Origin and token checks stop other pages. */
function isAuthorized({ headers, socket, url }: IncomingMessage, token: string): boolean {
    const allowedHosts = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`];
    return (
        allowedHosts.includes(headers.host ?? '') &&
        headers.origin === `http://${headers.host}` &&
        url === `${SOCKET_PATH}?token=${token}`
    );
}

/** Calls `onConnection` for each socket that the preview's own page opens. Vite handles the other upgrade paths. */
export function acceptSockets(httpServer: Server, token: string, onConnection: (socket: WebSocket) => void): void {
    const socketServer = new WebSocketServer({ noServer: true });
    httpServer.on('upgrade', (request, stream, head) => {
        if (isAuthorized(request, token)) {
            socketServer.handleUpgrade(request, stream, head, onConnection);
        } else if (request.url?.startsWith(SOCKET_PATH)) {
            stream.on('error', () => stream.destroy());
            stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
        }
    });
}
