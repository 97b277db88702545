import type { Services } from '../types/services';
import { appLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { cloudAccount } from './cloudAccount';
import { connectivity } from './connectivity';
import { cryptography } from './cryptography';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceLocale } from './deviceLocale';
import { externalApps } from './externalApps';
import { files } from './files';
import { foldMonitor } from './foldMonitor';
import { haptics } from './haptics';
import { incomingLinks } from './incomingLinks';
import { keyValueStore } from './keyValueStore';
import { screenPrivacy } from './screenPrivacy';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { databaseQuarantine, sqlConnection } from './sqlConnection';
import { systemPermissions } from './systemPermissions';
import { translator } from './translator';
import { webEngine } from './webEngine';

export const nativeServices: Omit<Services, 'secretStore' | 'secretStoreMaintenance' | 'syncClient'> = {
    appLifecycle,
    clipboard,
    cloudAccount,
    connectivity,
    databaseQuarantine,
    cryptography,
    deviceAuthenticator,
    deviceLocale,
    externalApps,
    files,
    foldMonitor,
    haptics,
    incomingLinks,
    keyValueStore,
    screenPrivacy,
    screenReader,
    sharing,
    sqlConnection,
    systemPermissions,
    translator,
    webEngine,
};
