import { nodeCryptography } from '../../dev/cryptography/nodeCryptography';
import { createEmitter } from '../../dev/emitter';
import { createScriptedTranslator } from '../../dev/scriptedTranslator';
import type { Fold, LifecycleState } from '../../src/types/device';
import type { Services } from '../../src/types/services';
import type { AppShortcut } from '../../src/types/sharing';
import { createFakeFiles } from './fakeFiles';
import { createFakePersistence, createFaultInjector, type FakeDisk } from './fakePersistence';
import { createFakeWebEngine } from './fakeWebEngine';

function createFakeLifecycle() {
    const states = createEmitter<LifecycleState>();
    const memoryWarnings = createEmitter();
    let currentState: LifecycleState = 'active';
    return {
        getState: () => currentState,
        subscribeToState: states.subscribe,
        subscribeToMemoryWarnings: memoryWarnings.subscribe,
        emitMemoryWarning: memoryWarnings.emitValue,
        changeState(state: LifecycleState) {
            currentState = state;
            states.emitValue(state);
        },
    };
}

function createFakeIncomingLinks() {
    const changes = createEmitter();
    const queuedTexts: string[] = [];
    let shortcuts: AppShortcut[] = [];
    return {
        takeQueuedTexts: async () => queuedTexts.splice(0),
        subscribe: changes.subscribe,
        getShortcuts: () => shortcuts,
        setShortcuts(newShortcuts: AppShortcut[]) {
            shortcuts = newShortcuts;
        },
        shareText(text: string) {
            queuedTexts.push(text);
            changes.emitValue();
        },
    };
}

/** Services that succeed and keep nothing. A test observes or changes them with `jest.spyOn`. */
function createStatelessServices(): Pick<
    Services,
    | 'clipboard'
    | 'cloudAccount'
    | 'deviceAuthenticator'
    | 'deviceLocale'
    | 'externalApps'
    | 'haptics'
    | 'screenPrivacy'
    | 'secretStoreMaintenance'
    | 'sharing'
    | 'syncClient'
    | 'systemPermissions'
> {
    return {
        clipboard: { copyText: () => {}, copySecret: () => {} },
        cloudAccount: {
            providerName: 'Test Account',
            requestIdToken: async () => ({ status: 'noAccount' }),
            getCredentialState: async () => 'unknown',
        },
        deviceAuthenticator: { authenticateUser: async () => 'authenticated' },
        deviceLocale: { getSettings: () => ({ languageTag: 'en-US', uses24HourClock: false }) },
        externalApps: {
            openUrl: async () => {},
            openAppLink: async () => true,
            openFile: async () => true,
            canBecomeDefaultBrowser: true,
            requestDefaultBrowserRole: async () => true,
        },
        haptics: { playFeedback: () => {} },
        screenPrivacy: { setProtected: () => {}, setKeyboardPrivate: () => {} },
        secretStoreMaintenance: {
            markNewInstallation: async () => {},
            migrateKeystoreItems: async () => {},
            listSecretRefs: async () => [],
            readKeyStatus: async () => ({ canWrite: true, unreadableSecretRefs: [] }),
            addKey: async () => {},
        },
        sharing: { shareUrl: async () => {}, shareFile: async () => {}, shareViewImage: async () => {} },
        syncClient: null,
        systemPermissions: { requestPermission: async () => true, openSystemSettings: async () => {} },
    };
}

/** The services of one run of the app on `disk`. They use no Jest API, so benchmarks share them. */
export function createFakeServices(disk: FakeDisk) {
    const faults = createFaultInjector();
    return {
        ...createStatelessServices(),
        ...createFakePersistence(disk, faults.beginStep),
        faults,
        appLifecycle: createFakeLifecycle(),
        connectivity: createEmitter<boolean>(),
        cryptography: nodeCryptography,
        files: createFakeFiles(disk),
        foldMonitor: createEmitter<Fold | null>(),
        incomingLinks: createFakeIncomingLinks(),
        screenReader: { ...createEmitter<boolean>(), announceMessage() {}, moveFocus() {} },
        translator: createScriptedTranslator(),
        webEngine: createFakeWebEngine(disk.dataStores, faults.beginStep),
    };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
