import path from 'node:path';
import { z } from 'zod';
import { RefusalError } from '../src/utils/refusalError';
import { findChromium } from './findChromium';

export interface DevSettings {
    /** 0 selects a free port. */
    previewPort: number;
    dataDirectory: string;
    chromiumPath: string;
}

const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Reads the environment, and throws a `RefusalError` for an invalid value. */
export function readDevSettings(): DevSettings {
    const { ATOLL_DEV_PORT: portText, ATOLL_DEV_DATA_DIRECTORY: dataDirectory } = process.env;
    const { data: previewPort } = portSchema.safeParse(portText || 5173);
    if (previewPort === undefined) {
        throw new RefusalError(`ATOLL_DEV_PORT=${portText} is not a port number from 0 to 65535.`);
    }
    return { previewPort, dataDirectory: path.resolve(dataDirectory || '.dev-data'), chromiumPath: findChromium() };
}
