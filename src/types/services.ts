import type { CloudAccount } from './cloudAccount';
import type { Cryptography } from './cryptography';
import type {
    AppLifecycle,
    Connectivity,
    DeviceAuthenticator,
    DeviceLocale,
    FoldMonitor,
    Haptics,
    ScreenPrivacy,
    ScreenReader,
    SystemPermissions,
} from './device';
import type { DatabaseQuarantine, KeyValueStore, SecretStore, SqlConnection } from './persistence';
import type { SecretStoreMaintenance } from './secrets';
import type { Clipboard, ExternalApps, Files, IncomingLinks, Sharing } from './sharing';
import type { SyncClient } from './syncClient';
import type { Translator } from './translator';
import type { WebEngine } from './webEngine';

/** Everything that needs a device. The entry point passes an implementation of each to `App`. */
export interface Services {
    appLifecycle: AppLifecycle;
    clipboard: Clipboard;
    cloudAccount: CloudAccount;
    connectivity: Connectivity;
    databaseQuarantine: DatabaseQuarantine;
    cryptography: Cryptography;
    deviceAuthenticator: DeviceAuthenticator;
    deviceLocale: DeviceLocale;
    externalApps: ExternalApps;
    files: Files;
    foldMonitor: FoldMonitor;
    haptics: Haptics;
    incomingLinks: IncomingLinks;
    keyValueStore: KeyValueStore;
    screenPrivacy: ScreenPrivacy;
    screenReader: ScreenReader;
    secretStore: SecretStore;
    secretStoreMaintenance: SecretStoreMaintenance;
    sharing: Sharing;
    sqlConnection: SqlConnection;
    /** Null in a build that has no sync server address. */
    syncClient: SyncClient | null;
    systemPermissions: SystemPermissions;
    translator: Translator;
    webEngine: WebEngine;
}
