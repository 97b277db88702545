import { describeError } from './describeError';
import { parseSettings } from './settings';
import { startSyncServer } from './syncServer';

async function startServer(): Promise<void> {
    const server = await startSyncServer(parseSettings(process.env), true);
    process.once('SIGINT', server.close);
    process.once('SIGTERM', server.close);
}

startServer().catch(error => {
    console.error(`Sync server failed to start:\n${describeError(error)}`);
    process.exitCode = 1;
});
