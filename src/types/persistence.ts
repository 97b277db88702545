export type SqlValue = string | number | null;

export interface SqlResult {
    rows: Record<string, unknown>[];
    affectedRowCount: number;
}

/** One SQLite connection. The first statement opens the file, and rejects if it cannot be opened. */
export interface SqlConnection {
    executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
}

export interface SqlFileConnection extends SqlConnection {
    filePath: string;
    /** The next statement opens the file again. */
    close(): void;
}

/** Holds at most one damaged database, from which the app copies what is still readable. */
export interface DatabaseQuarantine {
    /** Moves the app's database here, in place of an earlier one. The app's next statement creates an empty one. */
    quarantineDatabase(): Promise<void>;
    hasQuarantinedDatabase(): Promise<boolean>;
    executeQuarantinedSql: SqlConnection['executeSql'];
    /** Resolves even if there is none. */
    deleteQuarantinedDatabase(): Promise<void>;
}

/** The subset of AsyncStorage that holds settings and small state. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}

/** Holds one secret per `secretRef`. A backup that is restored to another device cannot read them. */
export interface SecretStore {
    /** Resolves null if no item exists, and rejects if one exists but cannot be read. */
    readSecret(secretRef: string): Promise<string | null>;
    writeSecret(secretRef: string, secret: string): Promise<void>;
    /** Resolves even if no item exists. */
    deleteSecret(secretRef: string): Promise<void>;
}
