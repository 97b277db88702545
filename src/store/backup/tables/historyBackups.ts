import { sql } from 'kysely';
import * as v from 'valibot';
import { insertHistoryEntries, readEntryIdByUrl } from '../../../storage/historyBatches';
import { insertNewRows, readRowBatches } from '../../../storage/tableBatches';
import { createIntegerSchema } from '../../../utils/integerSchema';
import { buildPageSearchText } from '../../../utils/textSearch';
import {
    buildSpaceQuery,
    timeSchema,
    urlSchema,
    type FieldSchemas,
    type LocalTableBackup,
    type TableRow,
} from './tableBackup';

const visitFields = {
    title: v.string(),
    visitCount: createIntegerSchema(1),
    lastVisitAt: timeSchema,
    frecency: v.pipe(v.number(), v.finite()),
} satisfies FieldSchemas<TableRow<'historySnapshots'>, 'entryId' | 'searchText'>;

const entrySchema = v.object({ url: urlSchema, site: v.string(), ...visitFields } satisfies FieldSchemas<
    TableRow<'historyEntries'>,
    'id' | 'host' | 'searchText'
>);

/** `url` identifies the snapshot's entry, whose id is local to a database. */
const snapshotSchema = v.object({ url: urlSchema, ...visitFields });

export const historyEntryBackup: LocalTableBackup<v.InferOutput<typeof entrySchema>> = {
    schema: entrySchema,
    getCountKey: () => 'historyEntryCount',
    readItems({ transaction, spaceId }, onItems) {
        const query = buildSpaceQuery('historyEntries', Object.keys(entrySchema.entries), spaceId);
        return readRowBatches(transaction, query, onItems);
    },
    writeItems: (entries, { database, spaceId }) => insertHistoryEntries(database, spaceId, entries),
};

export const historySnapshotBackup: LocalTableBackup<v.InferOutput<typeof snapshotSchema>> = {
    schema: snapshotSchema,
    readItems({ transaction, spaceId }, onItems) {
        const columns = [
            sql`(select url from historyEntries where id = entryId) as url`,
            ...Object.keys(visitFields).map(name => sql.id(name)),
        ];
        const condition = sql`(select spaceId from historyEntries where id = entryId) = ${spaceId}`;
        return readRowBatches(transaction, { tableName: 'historySnapshots', columns, condition }, onItems);
    },
    async writeItems(snapshots, { database, spaceId }) {
        const urls = snapshots.map(({ url }) => url);
        const entryIdByUrl = await readEntryIdByUrl(database, spaceId, urls);
        const rows = snapshots.flatMap(({ url, ...visit }) => {
            const entryId = entryIdByUrl.get(url);
            return entryId === undefined
                ? []
                : { entryId, searchText: buildPageSearchText(visit.title, url), ...visit };
        });
        return snapshots.length - rows.length + (await insertNewRows(database, 'historySnapshots', rows));
    },
};
