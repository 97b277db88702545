import './mockTurboModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { webEngine } from '../../src/native/webEngine';

const { WebEngine } = NativeModules;
const { PageView } = webEngine;

function getNativeView() {
    return screen.root.findByType('RNCWebView');
}

function createCancelableEvent(nativeEvent) {
    const preventDefault = jest.fn();
    return {
        nativeEvent,
        persist() {},
        preventDefault,
        isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
    };
}

beforeEach(() => {
    WebEngine.onEngineEvent.mockReturnValue({ remove() {} });
});

describe('PageView', () => {
    it('passes pageId to the native view, with the message bridge and window handler of the library off', () => {
        render(<PageView pageId="page-1" />);

        expect(getNativeView().props).toMatchObject({
            pageId: 'page-1',
            messagingEnabled: false,
            hasOnOpenWindowEvent: false,
        });
    });

    it.each([
        'newSource',
        'profile',
        'incognito',
        'sharedCookiesEnabled',
        'basicAuthCredential',
        'injectedJavaScript',
        'injectedJavaScriptBeforeContentLoaded',
    ])('passes no %s to the native view', propName => {
        render(<PageView pageId="page-1" />);

        expect(getNativeView().props[propName]).toBeUndefined();
    });

    it.each([true, false])('sets pullToRefreshEnabled opposite to hasEditedFields=%s', hasEditedFields => {
        render(<PageView pageId="page-1" hasEditedFields={hasEditedFields} />);

        expect(getNativeView().props.pullToRefreshEnabled).toBe(!hasEditedFields);
    });

    it('mounts a new native view when pageId changes', () => {
        render(<PageView pageId="page-1" />);
        const firstView = getNativeView();

        screen.rerender(<PageView pageId="page-2" />);

        expect(getNativeView() === firstView).toBe(false);
    });

    it('neither shows nor logs a load error', () => {
        const warn = jest.spyOn(console, 'warn');
        render(<PageView pageId="page-1" />);

        fireEvent(getNativeView(), 'loadingError', createCancelableEvent({ url: 'https://example.com/', code: -2 }));

        expect(screen.queryByText(/./)).toBeNull();
        expect(warn).not.toHaveBeenCalled();
    });

    it('reports progress to a listener until it unsubscribes', () => {
        const listener = jest.fn();
        const unsubscribe = webEngine.subscribe(listener);
        render(<PageView pageId="page-1" />);

        fireEvent(getNativeView(), 'loadingProgress', { nativeEvent: { progress: 0.4, url: 'https://example.com/' } });
        unsubscribe();
        fireEvent(getNativeView(), 'loadingProgress', { nativeEvent: { progress: 1 } });

        expect(listener.mock.calls).toEqual([[{ type: 'loadProgressed', pageId: 'page-1', progress: 0.4 }]]);
    });
});

describe('webEngine', () => {
    it('passes site levels as a map from origin to level', () => {
        webEngine.setBlockingPolicy('page-1', {
            level: 'strict',
            siteLevels: [{ origin: 'https://a.example', level: 'off' }],
        });

        expect(WebEngine.setBlockingPolicy).toHaveBeenCalledWith('page-1', 'strict', { 'https://a.example': 'off' });
    });

    it('passes certificate exceptions as a map from host to fingerprints', () => {
        webEngine.setCertificateExceptions('page-1', [
            { host: 'nas', fingerprint: 'aa' },
            { host: 'constructor', fingerprint: 'bb' },
            { host: 'nas', fingerprint: 'cc' },
        ]);

        expect(WebEngine.setCertificateExceptions).toHaveBeenCalledWith('page-1', {
            nas: ['aa', 'cc'],
            constructor: ['bb'],
        });
    });

    it.each(['setLinkScope', 'setPageStateId'])('passes an empty string for null in %s', methodName => {
        webEngine[methodName]('page-1', null);

        expect(WebEngine[methodName]).toHaveBeenCalledWith('page-1', '');
    });

    it('passes an empty string for each absent field of an answer', () => {
        webEngine.answerRequest('page-1', 'request-1', { isAccepted: true, username: 'ada' });

        expect(WebEngine.answerRequest).toHaveBeenCalledWith('page-1', 'request-1', true, '', 'ada', '');
    });

    it('sanitizes the file name of a PDF export', async () => {
        await webEngine.exportPdf('page-1', 'A/B.pdf');

        expect(WebEngine.exportPdf).toHaveBeenCalledWith('page-1', 'A_B.pdf');
    });
});
