import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { clearArchive } from '../../src/store/archive/archiveThunks';
import { clearHistory } from '../../src/store/history/historyThunks';
import { captureWarnings } from '../support/expectedWarnings';
import { restartTestApp, startTestApp, type TestApp } from '../support/testApp';

function killAtVacuum({ services: { sqlConnection, faults } }: TestApp) {
    const { executeSql } = sqlConnection;
    sqlConnection.executeSql = (statement, parameters) => {
        if (statement === 'vacuum') {
            faults.failAfterSteps(0);
        }
        return executeSql(statement, parameters);
    };
}

async function listStatementsOfNextLaunch(app: TestApp) {
    app.configureServices = ({ sqlConnection }) => jest.spyOn(sqlConnection, 'executeSql');
    const { services } = await restartTestApp(app);
    return jest.mocked(services.sqlConnection.executeSql).mock.calls.map(([statement]) => statement);
}

describe.each([
    ['history', clearHistory(FIRST_SPACE_ID, 'all', false)],
    ['the archive', clearArchive(FIRST_SPACE_ID)],
])('the launch after clearing %s', (_description, deletion) => {
    it('vacuums the database if the app was killed before it did', async () => {
        captureWarnings();
        const app = await startTestApp();
        killAtVacuum(app);

        await app.dispatch(deletion);

        expect(await listStatementsOfNextLaunch(app)).toContain('vacuum');
    });

    it('does not repeat a finished vacuum', async () => {
        const app = await startTestApp();

        await app.dispatch(deletion);

        expect(await listStatementsOfNextLaunch(app)).not.toContain('vacuum');
    });
});
