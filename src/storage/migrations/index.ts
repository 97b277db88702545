import { HISTORY_STATEMENTS } from './v1/historyStatements';
import { LOGIN_STATEMENTS } from './v1/loginStatements';
import { PERMISSION_STATEMENTS } from './v1/permissionStatements';
import { RECORD_STATEMENTS } from './v1/recordStatements';
import { SYNC_STATEMENTS } from './v1/syncStatements';
import { LINK_STATEMENTS } from './v2/linkStatements';
import { LOGIN_SECRET_STATEMENTS } from './v2/loginStatements';
import { MERGE_STATEMENTS } from './v2/mergeStatements';
import { SITE_CHOICE_STATEMENTS } from './v2/permissionStatements';
import { RECOVERY_STATEMENTS } from './v2/recoveryStatements';
import { RETENTION_STATEMENTS } from './v2/retentionStatements';

export type Migration = readonly string[];

/** The statements at index N take the database from format version N to N + 1. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
    [...RECORD_STATEMENTS, ...HISTORY_STATEMENTS, ...LOGIN_STATEMENTS, ...PERMISSION_STATEMENTS, ...SYNC_STATEMENTS],
    [
        ...MERGE_STATEMENTS,
        ...RECOVERY_STATEMENTS,
        ...LOGIN_SECRET_STATEMENTS,
        ...LINK_STATEMENTS,
        ...SITE_CHOICE_STATEMENTS,
        ...RETENTION_STATEMENTS,
    ],
];
