import { NativeModules } from 'react-native';

function createModuleMock(methodNames) {
    return Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
}

/** Mocks of the native side only: importing this first lets the adapters run over the libraries' real JavaScript. */
const turboModules = {
    ExternalApps: createModuleMock(['openUrl']),
    FileAccess: {
        ...createModuleMock([
            'appendFile',
            'cp',
            'exists',
            'mkdir',
            'readFile',
            'readFileChunk',
            'unlink',
            'writeFile',
        ]),
        getConstants: () => ({}),
    },
    IncomingLinks: {},
    Privacy: { getTemporaryDirectory: async () => '/cache/temporary' },
    QuickBase64: {
        base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
        base64ToArrayBuffer: base64 => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
    },
    RNCWebViewModule: {},
    RNDocumentPicker: createModuleMock(['pick', 'releaseSecureAccess', 'writeDocuments']),
    RNKeychainManager: {
        ...createModuleMock(['getGenericPasswordForOptions', 'setGenericPasswordForOptions']),
        getConstants: () => ({}),
    },
    RNShare: { ...createModuleMock(['isBase64File', 'open']), getConstants: () => ({}) },
    RNViewShot: {},
    WebEngine: createModuleMock([
        'answerRequest',
        'exportPdf',
        'onEngineEvent',
        'setBlockingPolicy',
        'setCertificateExceptions',
        'setLinkScope',
        'setPageStateId',
    ]),
};

Object.assign(NativeModules, turboModules);

afterEach(() => {
    const methods = Object.values(turboModules).flatMap(Object.values);
    methods.filter(jest.isMockFunction).forEach(method => method.mockReset());
});
