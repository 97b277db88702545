// The messages between the preview (in the developer's browser), the Node host, and the pages that the host runs.
import type { EngineEvent } from '../src/types/engineEvents';
import type { Size } from '../src/types/layout';
import type { DatabaseQuarantine, KeyValueStore, SqlConnection } from '../src/types/persistence';
import type { Keystore } from '../src/types/secrets';
import type { WebEngine } from '../src/types/webEngine';
import type { CryptographyCommand } from './cryptography/previewCryptography';

export const SOCKET_PATH = '/host';
export const TOKEN_META_NAME = 'atoll-host-token';
export const BINDING_NAME = 'atollHostBinding';

export interface Point {
    x: number;
    y: number;
}

export type MouseAction = 'mousePressed' | 'mouseMoved' | 'mouseReleased';
export type TouchAction = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export type PageInput =
    | { kind: 'mouse'; action: MouseAction; point: Point; isPressed: boolean; clickCount: number }
    | { kind: 'touch'; action: TouchAction; point: Point }
    | { kind: 'longPress'; point: Point }
    | { kind: 'wheel'; point: Point; deltaX: number; deltaY: number }
    | { kind: 'key'; shortcut: string }
    | { kind: 'text'; text: string };

export interface UploadedFile {
    name: string;
    mimeType: string;
    base64: string;
}

/** The members of `WebEngine` that dev/preview implements itself. */
type PreviewMemberName = 'PageView' | 'subscribe' | 'exportPdf' | 'printPage' | 'setSystemAutofill';

export interface EngineCommands extends Omit<WebEngine, PreviewMemberName> {
    mountPage(pageId: string, size: Size): void;
    unmountPage(pageId: string): void;
    resizePage(pageId: string, size: Size): void;
    sendInput(pageId: string, input: PageInput): void;
    /** Resolves the PDF in base64. */
    renderPdf(pageId: string): Promise<string>;
    /** Resolves the content of a downloaded file in base64. */
    readDownload(filePath: string): Promise<string>;
    /** Answers the page's latest `fileChooser` message. */
    chooseFiles(pageId: string, files: UploadedFile[]): void;
}

export interface SecretCommands extends Keystore {
    executeSecretSql: SqlConnection['executeSql'];
    quarantineSecretDatabase(): Promise<void>;
    runCryptography: CryptographyCommand;
}

export type HostCommands = EngineCommands & SqlConnection & DatabaseQuarantine & KeyValueStore & SecretCommands;

export type HostMessage =
    | { kind: 'result'; callId: number; value: unknown }
    | { kind: 'error'; callId: number; message: string }
    | { kind: 'event'; event: EngineEvent }
    | { kind: 'fileChooser'; pageId: string; isMultiple: boolean }
    | { kind: 'frame'; pageId: string; jpegBase64: string };

/** The settings of a page that dev/pageScript applies. */
export interface DocumentSettings {
    isActive: boolean;
    isMediaSuspended: boolean;
    zoomPercent: number;
    linkScope: string | null;
}

/** What the host calls in a page, through the `atollPageScript` global. */
export interface PageScript {
    applySettings(settings: DocumentSettings): void;
    findText(query: string): void;
    findNextMatch(isForward: boolean): void;
    stopFinding(): void;
    stopCapture(): void;
    receiveReply(body: string): void;
    receivePermissionAnswer(callId: number, isGranted: boolean): void;
}
