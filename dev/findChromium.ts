import { existsSync } from 'node:fs';
import path from 'node:path';
import { RefusalError } from '../src/utils/refusalError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the Chromium executable, or throws a `RefusalError`. */
export function findChromium(): string {
    const { ATOLL_CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = process.env;
    if (configuredPath) {
        if (!existsSync(configuredPath)) {
            throw new RefusalError(`Chromium was not found at ATOLL_CHROMIUM_PATH=${configuredPath}.`);
        }
        return configuredPath;
    }
    const directories = searchPath.split(path.delimiter);
    const candidatePaths = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
    const executablePath = [...candidatePaths, ...MACOS_PATHS].find(existsSync);
    if (!executablePath) {
        throw new RefusalError('Chromium was not found. Install Chromium or Chrome, or set ATOLL_CHROMIUM_PATH.');
    }
    return executablePath;
}
