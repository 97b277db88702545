import { spawnSync } from 'node:child_process';

/** Runs `command` silently. Throws if it cannot be started, or with its output if it fails. */
export function runCommand(command: string, commandArguments: string[], workingDirectory = '.'): void {
    const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
        cwd: workingDirectory,
        encoding: 'utf8',
    });
    if (error) {
        throw 'code' in error && error.code === 'ENOENT'
            ? new Error(`${command} is not on PATH; install it first`)
            : error;
    }
    if (status !== 0) {
        throw new Error(`${command} ${commandArguments.join(' ')} exited with status=${status}\n${stdout}${stderr}`);
    }
}
