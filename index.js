// This import must stay first: other modules use the polyfills while they load.
import './src/native/installPolyfills';
import { AppRegistry } from 'react-native';
import { AppViews } from './App';
import { name as appName } from './app.json';
import { SYNC_SERVER_URL } from './src/constants/buildSettings';
import { createAppRuntime } from './src/context/appRuntime';
import { nativeServices } from './src/native/nativeServices';
import { createHttpSyncClient } from './src/sync/httpSyncClient';

const services = { ...nativeServices, syncClient: SYNC_SERVER_URL ? createHttpSyncClient(SYNC_SERVER_URL) : null };

// Outside the component, because Android mounts the root again each time that it recreates the activity.
const runtime = createAppRuntime(services);
runtime.startApp();

function NativeApp() {
    return <AppViews runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
