// This import must stay first: other modules use the polyfills while they load.
import './src/native/installPolyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { SYNC_SERVER_URL } from './src/constants/buildSettings';
import { nativeServices } from './src/native/nativeServices';
import { createHttpSyncClient } from './src/sync/httpSyncClient';

const services = { ...nativeServices, syncClient: SYNC_SERVER_URL ? createHttpSyncClient(SYNC_SERVER_URL) : null };

function NativeApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
