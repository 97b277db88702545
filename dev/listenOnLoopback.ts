import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { RefusalError } from '../src/utils/refusalError';

/** Binds 127.0.0.1 and resolves the bound port. If `port` is in use, the `RefusalError` ends with `conflictHint`. */
export async function listenOnLoopback(server: Server, port: number, conflictHint: string): Promise<number> {
    try {
        await once(server.listen(port, '127.0.0.1'), 'listening');
    } catch (error) {
        const isInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
        throw isInUse ? new RefusalError(`Port ${port} is in use. ${conflictHint}`) : error;
    }
    return (server.address() as AddressInfo).port;
}
