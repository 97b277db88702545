import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Unsubscribe } from './subscription';

/** The share methods resolve when the system's sheet closes, whether or not the user shared anything. */
export interface Sharing {
    shareUrl(url: string, title: string): Promise<void>;
    shareFile(filePath: string, mimeType: string): Promise<void>;
    /** Captures a view as a PNG image and offers it in the share sheet. */
    shareViewImage(viewRef: RefObject<View | null>): Promise<void>;
}

export interface Clipboard {
    copyText(text: string): void;
    /** Copies `secret` marked as sensitive: kept out of clipboard previews and off the user's other devices. */
    copySecret(secret: string): void;
}

export interface PickedFile {
    name: string;
    byteCount: number;
    /** Reads the file as UTF-8, and closes it. Check `byteCount` first. */
    readText(): Promise<string>;
    /** Reads `maxByteCount` bytes from `offset`, or fewer if the file ends first. Call `close` after the last read. */
    readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
    /** Gives up the access that the picker granted. Resolves even if the file is closed already. */
    close(): Promise<void>;
}

export interface Files {
    /** Shows the system's file picker. Resolves null if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Writes `text` as UTF-8 to a new temporary file named `fileName`, and resolves its path. */
    writeTemporaryFile(fileName: string, text: string): Promise<string>;
    /** Appends to a file that `writeTemporaryFile` has created. */
    appendBytes(filePath: string, bytes: Uint8Array): Promise<void>;
    /** Shows the system's save sheet. Resolves true once the copy is complete, or false if the user cancels. */
    saveFile(filePath: string, mimeType: string): Promise<boolean>;
    deleteFile(filePath: string): Promise<void>;
    /** Deletes every temporary file: exports, shared copies and photos taken for an upload. */
    deleteTemporaryFiles(): Promise<void>;
}

export interface AppShortcut {
    title: string;
    /** An `atoll:` URL, which also identifies the shortcut. */
    url: string;
}

/** Links and text that other apps share with Atoll or ask it to open. */
export interface IncomingLinks {
    /** Removes and returns the queued items, oldest first. An item is shared text, or an http(s) or `atoll:` URL. */
    takeQueuedTexts(): Promise<string[]>;
    /** Calls `listener` whenever the queue may have new items. */
    subscribe(listener: () => void): Unsubscribe;
    /** Replaces the app icon's shortcuts with as many of these as the system shows. Choosing one queues its `url`. */
    setShortcuts(shortcuts: AppShortcut[]): void;
}

export interface ExternalApps {
    /**
     * Opens a non-http URL in another app, and rejects if none handles it. Android sends it to browsable activities
     * only, and clears the component, selector and flags of an `intent:` URL.
     */
    openUrl(url: string): Promise<void>;
    /** Opens an http(s) URL in the app that claims it, never in a browser. Resolves false if there is none. */
    openAppLink(url: string): Promise<boolean>;
    /** Shows a downloaded file: in Quick Look on iOS, in another app on Android. Resolves false if nothing can. */
    openFile(filePath: string, mimeType: string): Promise<boolean>;
    /** False on iOS, where a default browser needs an entitlement from Apple. */
    canBecomeDefaultBrowser: boolean;
    /** Shows the system's prompt, and resolves whether Atoll is the default browser afterwards. */
    requestDefaultBrowserRole(): Promise<boolean>;
}
