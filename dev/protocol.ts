// The messages between the preview (in the developer's browser), the Node host, and the pages that the host runs.
import type { EngineEvent } from '../src/types/engineEvents';
import type { Size } from '../src/types/layout';
import type { DevicePermissionKind } from '../src/types/pageRequests';
import type { KeyValueStore, SecretStore, SqlConnection } from '../src/types/persistence';
import type { WebEngine } from '../src/types/webEngine';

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

export interface EngineCommands extends Omit<WebEngine, 'PageView' | 'subscribe' | 'setBlockingPolicy' | 'exportPdf'> {
    mountPage(pageId: string, size: Size): void;
    unmountPage(pageId: string): void;
    resizePage(pageId: string, size: Size): void;
    sendInput(pageId: string, input: PageInput): void;
    /** Resolves the PDF in base64. */
    renderPdf(pageId: string): Promise<string>;
}

export type HostCommands = EngineCommands & SqlConnection & KeyValueStore & SecretStore;

export type HostMessage =
    | { kind: 'result'; callId: number; value: unknown }
    | { kind: 'error'; callId: number; message: string }
    | { kind: 'event'; event: EngineEvent }
    | { kind: 'frame'; pageId: string; jpegBase64: string };

/** What the page script posts to the host. */
export type PageMessage =
    | { kind: 'scriptEvent'; body: string }
    | { kind: 'scriptRequest'; body: string }
    | { kind: 'permissionRequest'; callId: number; permissionKinds: DevicePermissionKind[] }
    | { kind: 'documentState'; changes: Partial<DocumentState> }
    | { kind: 'linkLongPressed'; url: string; text: string }
    | { kind: 'externalNavigation'; url: string; hasUserGesture: boolean }
    | { kind: 'findResult'; matchCount: number; activeMatchIndex: number };

export interface DocumentState {
    title: string;
    isCapturing: boolean;
}

export interface PageSettings {
    isActive: boolean;
    isMediaSuspended: boolean;
    zoomPercent: number;
}

/** What the host calls in a page, through the `atollPageScript` global. */
export interface PageScript {
    applySettings(settings: PageSettings): void;
    findText(query: string): void;
    findNextMatch(isForward: boolean): void;
    stopFinding(): void;
    receiveReply(body: string): void;
    receivePermissionAnswer(callId: number, isGranted: boolean): void;
}
