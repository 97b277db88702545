import { stripCredentials } from '../utils/url/url';
import { truncateWriteAheadLog, type Database } from './database';

/** Reads the URLs, oldest first. */
export async function readWaitingUrls(database: Database): Promise<string[]> {
    const rows = await database.selectFrom('waitingLinks').select('url').orderBy('position').execute();
    return rows.map(({ url }) => url);
}

export async function appendWaitingUrls(database: Database, urls: readonly string[]): Promise<void> {
    if (urls.length > 0) {
        await database
            .insertInto('waitingLinks')
            .values(urls.map(url => ({ url: stripCredentials(url) })))
            .execute();
    }
}

/**
 * Removes `url` and its text from the stored files, without a vacuum. Emptying the table zeroes all of its pages,
 * including the stale copies that B-tree rebalancing leaves, which deleting one row would not.
 */
export async function eraseWaitingUrl(database: Database, url: string): Promise<void> {
    await database.transaction().execute(async transaction => {
        const otherUrls = (await readWaitingUrls(transaction)).filter(storedUrl => storedUrl !== stripCredentials(url));
        await transaction.deleteFrom('waitingLinks').execute();
        await appendWaitingUrls(transaction, otherUrls);
    });
    await truncateWriteAheadLog(database);
}
