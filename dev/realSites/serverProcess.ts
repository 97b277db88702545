import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { homedir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../listenOnLoopback';

export interface RunningSite {
    url: string;
    stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 100;

/** Returns the path of a program in the conda environment that .ci/run creates. */
export function findSiteProgram(programName: string): string {
    const cacheDirectory = process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache');
    const programPath = path.join(cacheDirectory, 'atoll/real-sites/bin', programName);
    if (!existsSync(programPath)) {
        throw new Error(`${programPath} does not exist. See "Real sites" in docs/development/testing.md.`);
    }
    return programPath;
}

export async function findFreePort(): Promise<number> {
    const server = createServer();
    const port = await listenOnLoopback(server, 0, '');
    await once(server.close(), 'close');
    return port;
}

function isPortServing(port: number): Promise<boolean> {
    return fetch(`http://127.0.0.1:${port}`, { method: 'HEAD', redirect: 'manual' }).then(
        () => true,
        () => false,
    );
}

/** Resolves once `child` answers HTTP requests on the port of `url`. If it exits first, rejects with its output. */
export async function waitForServer(child: ChildProcessWithoutNullStreams, url: string): Promise<RunningSite> {
    let output = '';
    let isRunning = true;
    child.stdout.on('data', chunk => (output += chunk));
    child.stderr.on('data', chunk => (output += chunk));
    child.on('close', () => (isRunning = false));

    while (!(await isPortServing(Number(new URL(url).port)))) {
        if (!isRunning) {
            throw new Error(`${child.spawnfile} ended with exitCode=${child.exitCode}: ${output.trim()}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
    return {
        url,
        async stop() {
            // The site's data is discarded, so there is nothing for a graceful shutdown to save.
            if (child.kill('SIGKILL')) {
                await once(child, 'exit');
            }
        },
    };
}
