// Every chunk after the manifest holds items of one table of one Space.
import * as v from 'valibot';
import { MAX_BATCH_ROW_COUNT } from '../../storage/tableBatches';
import { BackupFileError } from '../../utils/backup/backupErrors';
import { parseJsonAs } from '../../utils/json';
import { SPACE_TABLE_BACKUPS } from './tableBackups';

/** Keeps the encoding and parsing of a chunk short when its items are large, as favicons and notes are. */
const TARGET_CHUNK_LENGTH = 128 * 1024;

const itemChunkSchema = v.object({
    spaceId: v.string(),
    table: v.string(),
    items: v.pipe(v.array(v.unknown()), v.maxLength(MAX_BATCH_ROW_COUNT)),
});

export interface ItemChunk {
    spaceId: string;
    tableName: string;
    items: object[];
    /** The items that are invalid, or of a table that this release does not know. */
    skippedCount: number;
}

/** Returns the text of one or more chunks for a batch of items. */
export function formatItemChunks(spaceId: string, tableName: string, items: readonly object[]): string[] {
    const groups: string[][] = [];
    let groupLength = Infinity;
    for (const item of items) {
        if (groupLength >= TARGET_CHUNK_LENGTH) {
            groups.push([]);
            groupLength = 0;
        }
        const json = JSON.stringify(item);
        groups[groups.length - 1].push(json);
        groupLength += json.length;
    }
    return groups.map(group => `{"spaceId":"${spaceId}","table":"${tableName}","items":[${group.join()}]}`);
}

export function parseItemChunk(text: string): ItemChunk {
    const chunk = parseJsonAs(itemChunkSchema, text);
    if (!chunk) {
        throw new BackupFileError('altered');
    }
    const schema = SPACE_TABLE_BACKUPS.get(chunk.table)?.schema ?? v.never();
    const items = chunk.items.flatMap(item => {
        const result = v.safeParse(schema, item);
        return result.success ? [result.output] : [];
    });
    return { spaceId: chunk.spaceId, tableName: chunk.table, items, skippedCount: chunk.items.length - items.length };
}
