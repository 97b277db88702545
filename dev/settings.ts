import path from 'node:path';
import * as v from 'valibot';
import { RefusalError } from '../src/utils/refusalError';
import { findChromium } from './findChromium';

export interface DevSettings {
    /** 0 selects a free port. */
    previewPort: number;
    dataDirectory: string;
    chromiumPath: string;
}

const portSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(65_535));

/** Reads the environment, and throws a `RefusalError` for an invalid value. */
export function readDevSettings(): DevSettings {
    const { ATOLL_DEV_PORT: portText, ATOLL_DEV_DATA_DIRECTORY: dataDirectory } = process.env;
    const previewPort = Number(portText || 5173);
    if (!v.is(portSchema, previewPort)) {
        throw new RefusalError(`ATOLL_DEV_PORT=${portText} is not a port number from 0 to 65535.`);
    }
    return { previewPort, dataDirectory: path.resolve(dataDirectory || '.dev-data'), chromiumPath: findChromium() };
}
