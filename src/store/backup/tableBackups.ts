import * as v from 'valibot';
import type { TableName } from '../../storage/tableBatches';
import { isValidFavicon } from '../../utils/favicons';
import { createIntegerSchema } from '../../utils/integerSchema';
import { parseLinkPattern } from '../../utils/url/linkPatterns';
import { SPACE_DATA_OWNERS } from './spaceDataOwners';
import { historyEntryBackup, historySnapshotBackup } from './tables/historyBackups';
import { loginBackup } from './tables/loginBackup';
import { folderBackup, splitGroupBackup, tabBackup } from './tables/recordBackups';
import { siteChoiceBackup } from './tables/siteChoiceBackup';
import { definePlainBackup, originSchema, timeSchema, type TableBackup } from './tables/tableBackup';

/** How a backup holds each table. A new table is a type error until it has an entry. */
export const TABLE_BACKUPS: Record<TableName, TableBackup | 'inManifest' | 'deviceState'> = {
    tabs: tabBackup,
    folders: folderBackup,
    splitGroups: splitGroupBackup,
    logins: loginBackup,
    loginExclusions: definePlainBackup('loginExclusions', { origin: originSchema }),
    historyEntries: historyEntryBackup,
    historySnapshots: historySnapshotBackup,
    favicons: definePlainBackup('favicons', { host: v.string(), dataUri: v.pipe(v.string(), v.check(isValidFavicon)) }),
    retentionPolicies: definePlainBackup('retentionPolicies', {
        period: v.picklist(['month', 'year']),
        checkedAt: timeSchema,
        uncountedMs: createIntegerSchema(0),
        gapEndedAt: timeSchema,
    }),
    sitePermissions: siteChoiceBackup,
    linkRules: definePlainBackup(
        'linkRules',
        {
            host: v.pipe(
                v.string(),
                v.check(host => parseLinkPattern(host)?.pathPrefix === ''),
            ),
            pathPrefix: v.pipe(v.string(), v.regex(/^(\/[^\s?#]*)?$/)),
        },
        'linkRuleCount',
    ),

    spaces: 'inManifest',
    themes: 'inManifest',
    searchEngines: 'inManifest',
    searchDefaults: 'inManifest',

    clampedTimes: 'deviceState',
    erasureState: 'deviceState',
    recoveryReports: 'deviceState',
    spaceDeletions: 'deviceState',
    spaceSnapshots: 'deviceState',
    syncState: 'deviceState',
    unreferencedSecrets: 'deviceState',
    waitingLinks: 'deviceState',
};

/** The tables that a backup holds for each Space, in the order of `SPACE_DATA_OWNERS`. */
export const SPACE_TABLE_BACKUPS: ReadonlyMap<string, TableBackup> = new Map(
    SPACE_DATA_OWNERS.flatMap(owner => owner.tableNames).flatMap(tableName => {
        const tableBackup = TABLE_BACKUPS[tableName];
        return typeof tableBackup === 'string' ? [] : [[tableName, tableBackup]];
    }),
);
