jest.mock('@op-engineering/op-sqlite', () => ({
    ANDROID_DATABASE_PATH: '/app/databases/',
    IOS_LIBRARY_PATH: '/app/Library',
    open: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
    Dirs: { CacheDir: '/app/cache' },
    FileSystem: { exists: jest.fn(), mv: jest.fn(), unlink: jest.fn() },
}));

/** Loads the adapter for one platform. `calls` lists what it asks of the native modules, in order. */
function loadAdapter(platformName: string) {
    jest.resetModules();
    require('react-native').Platform.OS = platformName;
    const calls: string[] = [];
    const executeQuery = (sql: string) => ({ rows: [], rowsAffected: calls.push(sql) });
    const database = { execute: executeQuery, executeSync: executeQuery, close: () => calls.push('close') };
    require('@op-engineering/op-sqlite').open.mockReturnValue(database);
    const { FileSystem } = require('react-native-file-access');
    FileSystem.exists.mockImplementation(async (filePath: string) => /atoll\.sqlite(-wal)?$/.test(filePath));
    FileSystem.mv.mockImplementation(async (source: string, target: string) => calls.push(`mv ${source} ${target}`));
    return { ...require('../../src/native/sqlConnection'), calls };
}

describe('sqlConnection', () => {
    it.each([
        ['android', ["pragma temp_store_directory = '/app/cache'", 'select 1', 'select 2']],
        ['ios', ['select 1', 'select 2']],
    ])('names a temporary directory only where the system has none: %s', async (platformName, expectedCalls) => {
        const { sqlConnection, calls } = loadAdapter(platformName);

        await sqlConnection.executeSql('select 1', []);
        await sqlConnection.executeSql('select 2', []);

        expect(calls).toEqual(expectedCalls);
    });
});

describe('databaseQuarantine', () => {
    it.each([
        ['android', '/app/databases/atoll.sqlite'],
        ['ios', '/app/Library/atoll.sqlite'],
    ])('closes the database before it moves its files on %s', async (platformName, filePath) => {
        const { sqlConnection, databaseQuarantine, calls } = loadAdapter(platformName);
        await sqlConnection.executeSql('select 1', []);

        await databaseQuarantine.quarantineDatabase();

        expect(calls.slice(-3)).toEqual([
            'close',
            `mv ${filePath}-wal ${filePath}.damaged-wal`,
            `mv ${filePath} ${filePath}.damaged`,
        ]);
    });
});
