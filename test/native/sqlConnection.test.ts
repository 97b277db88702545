import { open } from '@op-engineering/op-sqlite';
import { sqlConnection } from '../../src/native/sqlConnection';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

describe('sqlConnection', () => {
    it('moves temporary storage to memory before the first statement', async () => {
        const execute = jest.fn((_sql: string) => ({ rows: [], rowsAffected: 0 }));
        (open as jest.Mock).mockReturnValue({ execute, executeSync: execute });

        await sqlConnection.executeSql('select 1', []);
        await sqlConnection.executeSql('select 2', []);

        expect(execute.mock.calls.map(([sql]) => sql)).toEqual(['pragma temp_store = memory', 'select 1', 'select 2']);
    });
});
