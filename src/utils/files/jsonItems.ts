import { JSONParser, TokenType } from '@streamparser/json';
import { MAX_JSON_FILE_MEGABYTES } from '../../constants/browserImport';
import type { TransferOptions } from '../../types/progress';
import { RefusalError } from '../refusalError';
import { assertFileSize, readChunks, type ByteSource } from './byteSource';

/** The parser holds an item in memory until it ends. */
const MAX_ITEM_BYTE_COUNT = 2 ** 22;

/** The parser's time per value grows with the depth. */
const MAX_DEPTH = 32;

const DEPTH_CHANGE_BY_TOKEN: Partial<Record<TokenType, number>> = {
    [TokenType.LEFT_BRACE]: 1,
    [TokenType.LEFT_BRACKET]: 1,
    [TokenType.RIGHT_BRACE]: -1,
    [TokenType.RIGHT_BRACKET]: -1,
};

const DAMAGE_MESSAGE = 'This file is damaged, cut off or not saved as UTF-8. Export it again.';

/** Passes each value that matches one of `paths`, such as `$.items.*`, to `onItem`, and retains none. */
export async function readJsonItems(
    source: ByteSource,
    paths: string[],
    onItem: (item: unknown) => void,
    options: TransferOptions,
): Promise<void> {
    assertFileSize(source.byteCount, MAX_JSON_FILE_MEGABYTES, 'Export a smaller part of your data.');
    const parser = new JSONParser({ paths, keepStack: false });
    let depth = 0;
    let byteCountSinceItem = 0;
    parser.onToken = ({ token }) => {
        depth += DEPTH_CHANGE_BY_TOKEN[token] ?? 0;
        if (depth > MAX_DEPTH) {
            throw new RefusalError(DAMAGE_MESSAGE);
        }
    };
    parser.onValue = ({ value }) => {
        byteCountSinceItem = 0;
        onItem(value);
    };
    const parseChunk = (bytes: Uint8Array): void => {
        byteCountSinceItem += bytes.length;
        if (byteCountSinceItem > MAX_ITEM_BYTE_COUNT) {
            throw new RefusalError(DAMAGE_MESSAGE);
        }
        try {
            parser.write(bytes);
        } catch (error) {
            // The parser's own errors quote the input, which can be a password, so they must not reach a log.
            throw error instanceof RefusalError ? error : new RefusalError(DAMAGE_MESSAGE);
        }
    };
    await readChunks(source, parseChunk, options);
    if (!parser.isEnded) {
        throw new RefusalError(DAMAGE_MESSAGE);
    }
}
