import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpSyncClient } from '../../src/sync/httpSyncClient';

const EMPTY_PAGE = JSON.stringify({ records: [], changeToken: '0', hasMore: false, serverTime: 0 });

const servers = [];

async function startHttpServer(handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    servers.push(server);
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}

const pullPage = url => createHttpSyncClient(url).pull('token', { changeToken: null });

afterEach(() => {
    jest.useRealTimers();
    servers.splice(0).forEach(server => server.close().closeAllConnections());
});

it.each(['http://sync.example', 'http://127.0.0.1.example', 'sync.example'])('refuses serverUrl=%s', serverUrl => {
    expect(() => createHttpSyncClient(serverUrl)).toThrow('must use https');
});

it('sends Cache-Control: no-store', async () => {
    const handleRequest = jest.fn((_request, response) => response.end(EMPTY_PAGE));

    await pullPage(await startHttpServer(handleRequest));

    expect(handleRequest.mock.calls[0][0].headers['cache-control']).toBe('no-store');
});

it('times out after 15 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const url = await startHttpServer(() => jest.advanceTimersByTime(15_000));

    await expect(pullPage(url)).rejects.toMatchObject({ kind: 'timeout' });
});

it('reports a dropped connection as unreachable', async () => {
    const url = await startHttpServer(request => request.socket.destroy());

    await expect(pullPage(url)).rejects.toMatchObject({ kind: 'unreachable' });
});

it('refuses a response that does not follow the protocol', async () => {
    const url = await startHttpServer((_request, response) => response.end('<html>Hotel Wi-Fi</html>'));

    await expect(pullPage(url)).rejects.toMatchObject({ kind: 'refused' });
});

it('refuses a response from a redirect to another origin', async () => {
    const targetUrl = await startHttpServer((_request, response) => response.end(EMPTY_PAGE));
    const url = await startHttpServer((_request, response) => response.writeHead(307, { Location: targetUrl }).end());

    await expect(pullPage(url)).rejects.toThrow('redirected');
    await expect(pullPage(targetUrl)).resolves.toMatchObject({ records: [] });
});
