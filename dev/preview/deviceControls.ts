// The parts of a device that a developer sets, with a query parameter or through `atollPreview` in the console.
import type {
    AppLifecycle,
    AuthenticationResult,
    DeviceLocale,
    Fold,
    FoldMonitor,
    LifecycleState,
    ScreenReader,
} from '../../src/types/device';
import type { AppShortcut, IncomingLinks } from '../../src/types/sharing';
import { createEmitter } from '../emitter';

const HINGE_WIDTH = 24;
const AUTHENTICATION_FAILURES: AuthenticationResult[] = ['cancelled', 'passcodeNotSet', 'failed'];

const queryParameters = new URLSearchParams(location.search);
const foldChanges = createEmitter();
const linkArrivals = createEmitter();
const memoryWarnings = createEmitter();
const lifecycleChanges = createEmitter<LifecycleState>();
const queuedTexts: string[] = [];
let appShortcuts: AppShortcut[] = [];
let foldPosture = queryParameters.get('fold');
let lifecycleState: LifecycleState = 'active';

export const deviceControls = {
    shareText(text: string): void {
        queuedTexts.push(text);
        linkArrivals.emitValue();
    },
    /** Chooses one of the shortcuts that touching and holding the app's icon lists. */
    chooseShortcut(title: string): void {
        const shortcut = appShortcuts.find(candidate => candidate.title === title);
        if (!shortcut) {
            throw new Error(`No shortcut has title=${title}`);
        }
        deviceControls.shareText(shortcut.url);
    },
    setFold(posture: Fold['posture'] | null): void {
        foldPosture = posture;
        foldChanges.emitValue();
    },
    setLifecycleState(state: LifecycleState): void {
        lifecycleState = state;
        lifecycleChanges.emitValue(state);
    },
    sendMemoryWarning: (): void => memoryWarnings.emitValue(),
};

function getFold(): Fold | null {
    if (foldPosture !== 'book' && foldPosture !== 'flat') {
        return null;
    }
    const width = foldPosture === 'flat' ? HINGE_WIDTH : 0;
    const bounds = { x: (innerWidth - width) / 2, y: 0, width, height: innerHeight };
    return { posture: foldPosture, orientation: 'vertical', bounds };
}

export const foldMonitor: FoldMonitor = {
    subscribe(listener) {
        listener(getFold());
        return foldChanges.subscribe(() => listener(getFold()));
    },
};

/** A web page cannot detect or control a screen reader. */
export const screenReader: ScreenReader = {
    subscribe(listener) {
        listener(false);
        return () => {};
    },
    announceMessage() {},
    moveFocus() {},
};

export const incomingLinks: IncomingLinks = {
    takeQueuedTexts: async () => queuedTexts.splice(0),
    subscribe: linkArrivals.subscribe,
    setShortcuts(shortcuts) {
        appShortcuts = shortcuts;
    },
};

export const deviceLocale: DeviceLocale = {
    getSettings() {
        const languageTag = queryParameters.get('locale') ?? navigator.language;
        const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
        return { languageTag, uses24HourClock: !hour12 };
    },
};

export const appLifecycle: AppLifecycle = {
    getState: () => lifecycleState,
    subscribeToState: lifecycleChanges.subscribe,
    subscribeToMemoryWarnings: memoryWarnings.subscribe,
};

export async function getAuthenticationResult(): Promise<AuthenticationResult> {
    return AUTHENTICATION_FAILURES.find(result => result === queryParameters.get('authentication')) ?? 'authenticated';
}

export async function isSystemPermissionGranted(): Promise<boolean> {
    return queryParameters.get('systemPermissions') !== 'denied';
}

export function initializeDevice(): void {
    queryParameters.getAll('share').forEach(deviceControls.shareText);
    const insets = queryParameters.get('insets')?.split(',');
    if (insets) {
        document.body.classList.add('has-insets');
        document.body.style.setProperty('--insets', insets.map(inset => `${Number(inset)}px`).join(' '));
    }
    addEventListener('resize', () => foldChanges.emitValue());
    document.addEventListener('visibilitychange', () => {
        deviceControls.setLifecycleState(document.hidden ? 'background' : 'active');
    });
}
