// This import must stay first: other modules use the polyfills while they load.
import './src/native/installPolyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { SYNC_SERVER_URL } from './src/constants/buildSettings';
import { keystore } from './src/native/keystore';
import { nativeServices } from './src/native/nativeServices';
import { createSecretSqlConnection } from './src/native/sqlConnection';
import { createSecretServices } from './src/storage/secrets/encryptedSecretStore';
import { SECRET_DATABASE_FILE_NAME } from './src/storage/secrets/secretDatabase';
import { createHttpSyncClient } from './src/sync/httpSyncClient';

const services = {
    ...nativeServices,
    ...createSecretServices(
        createSecretSqlConnection(SECRET_DATABASE_FILE_NAME),
        keystore,
        nativeServices.cryptography,
    ),
    syncClient: SYNC_SERVER_URL ? createHttpSyncClient(SYNC_SERVER_URL) : null,
};

function NativeApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
