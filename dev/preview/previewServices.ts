import { createSecretServices } from '../../src/storage/secrets/encryptedSecretStore';
import type { Connectivity } from '../../src/types/device';
import type { Keystore } from '../../src/types/secrets';
import type { Services } from '../../src/types/services';
import { logError } from '../../src/utils/log';
import { createPreviewCryptography } from '../cryptography/previewCryptography';
import { createScriptedTranslator } from '../scriptedTranslator';
import { createDevSyncServices } from '../sync/devSyncServices';
import {
    appLifecycle,
    deviceLocale,
    foldMonitor,
    getAuthenticationResult,
    incomingLinks,
    isSystemPermissionGranted,
    screenReader,
} from './deviceControls';
import { downloadFile, files } from './files';
import { bindQuery } from './hostConnection';
import { showSystemNotice } from './systemNotice';
import { webEngine } from './webEngine';

const connectivity: Connectivity = {
    subscribe(listener) {
        const controller = new AbortController();
        for (const eventType of ['online', 'offline']) {
            addEventListener(eventType, () => listener(navigator.onLine), { signal: controller.signal });
        }
        listener(navigator.onLine);
        return () => controller.abort();
    },
};

const cryptography = createPreviewCryptography(bindQuery('runCryptography'));

const keystore: Keystore = {
    readSecret: bindQuery('readSecret'),
    writeSecret: bindQuery('writeSecret'),
    deleteSecret: bindQuery('deleteSecret'),
    listSecretRefs: bindQuery('listSecretRefs'),
};

function copyText(text: string): void {
    navigator.clipboard.writeText(text).catch(error => logError('Clipboard write failed', error));
}

export const previewServices: Services = {
    ...createDevSyncServices(),
    ...createSecretServices(
        { executeSql: bindQuery('executeSecretSql'), quarantineDatabase: bindQuery('quarantineSecretDatabase') },
        keystore,
        cryptography,
    ),
    appLifecycle,
    clipboard: { copyText, copySecret: copyText },
    connectivity,
    databaseQuarantine: {
        quarantineDatabase: bindQuery('quarantineDatabase'),
        hasQuarantinedDatabase: bindQuery('hasQuarantinedDatabase'),
        executeQuarantinedSql: bindQuery('executeQuarantinedSql'),
        deleteQuarantinedDatabase: bindQuery('deleteQuarantinedDatabase'),
    },
    cryptography,
    deviceAuthenticator: { authenticateUser: getAuthenticationResult },
    deviceLocale,
    externalApps: {
        openUrl: url => showSystemNotice(`A phone opens ${url} in another app.`),
        openAppLink: url => showSystemNotice(`A phone opens ${url} in the app that claims it.`).then(() => true),
        openFile: filePath => downloadFile(filePath).then(() => true),
        canBecomeDefaultBrowser: true,
        requestDefaultBrowserRole: () => showSystemNotice('A phone asks for the default browser.').then(() => true),
    },
    files,
    foldMonitor,
    haptics: { playFeedback: () => {} },
    incomingLinks,
    keyValueStore: { getItem: bindQuery('getItem'), setItem: bindQuery('setItem') },
    screenPrivacy: { setProtected: () => {}, setKeyboardPrivate: () => {} },
    screenReader,
    sharing: {
        shareUrl: url => showSystemNotice(`A phone shows the share sheet for ${url}`),
        shareFile: downloadFile,
        shareViewImage: () => showSystemNotice('A phone shows the share sheet with a picture of this view.'),
    },
    sqlConnection: { executeSql: bindQuery('executeSql') },
    systemPermissions: {
        requestPermission: isSystemPermissionGranted,
        openSystemSettings: () => showSystemNotice('A phone opens its settings for Atoll.'),
    },
    translator: createScriptedTranslator(),
    webEngine,
};
