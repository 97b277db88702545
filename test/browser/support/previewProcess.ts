import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** The process behind `npm run dev`, on a free port and with a new data directory. */
export class PreviewProcess {
    readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'atoll-preview-'));
    previewUrl = '';
    testSiteUrl = '';
    private child: ChildProcess | null = null;

    /** `environment` overrides the preview's environment variables. */
    constructor(private readonly environment: Record<string, string> = {}) {}

    /** Resolves once both URLs are printed. If the process exits first, rejects with its output. */
    start() {
        const child = spawn(process.execPath, ['--import', 'tsx', 'dev/startDev.ts'], {
            cwd: PROJECT_DIRECTORY,
            env: {
                ...process.env,
                ATOLL_DEV_PORT: '0',
                ATOLL_DEV_DATA_DIRECTORY: this.dataDirectory,
                // A socket directory with no server, so that no test reaches the developer's sync database.
                DATABASE_URL: `postgresql:///atoll?host=${this.dataDirectory}`,
                ...this.environment,
            },
        });
        this.child = child;

        return new Promise<void>((resolve, reject) => {
            let output = '';
            const appendOutput = (chunk: Buffer) => {
                output += chunk;
                const match = output.match(/Preview: +(\S+)\nTest site: +(\S+)\n/);
                if (match) {
                    [, this.previewUrl, this.testSiteUrl] = match;
                    resolve();
                }
            };
            child.stdout.on('data', appendOutput);
            child.stderr.on('data', appendOutput);
            child.on('close', exitCode => {
                this.child = null;
                reject(new Error(`exitCode=${exitCode}: ${output.trim()}`));
            });
        });
    }

    async stop(signal: NodeJS.Signals = 'SIGTERM') {
        if (this.child?.kill(signal)) {
            await once(this.child, 'close');
        }
    }

    async dispose() {
        await this.stop();
        rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    }
}
