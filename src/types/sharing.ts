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
    /** Reads the file as UTF-8. Check `byteCount` first. */
    readText(): Promise<string>;
}

export interface Files {
    /** Shows the system's file picker. Resolves null if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Writes `text` as UTF-8 to a new temporary file named `fileName`, and resolves its path. */
    writeTemporaryFile(fileName: string, text: string): Promise<string>;
    /** Shows the system's save sheet. Resolves true once the copy is complete, or false if the user cancels. */
    saveFile(filePath: string, mimeType: string): Promise<boolean>;
    deleteFile(filePath: string): Promise<void>;
    /** Deletes every temporary file: exports, downloads and photos taken for an upload. */
    deleteTemporaryFiles(): Promise<void>;
}

/** Links and text that other apps share with Atoll or ask it to open. */
export interface IncomingLinks {
    /** Removes and returns the queued items, oldest first. An item is a URL or text that may contain one. */
    takeQueuedTexts(): Promise<string[]>;
    /** Calls `listener` whenever the queue may have new items. */
    subscribe(listener: () => void): Unsubscribe;
}

export interface ExternalApps {
    /** Opens a non-http URL in another app. Rejects if no app handles it. */
    openUrl(url: string): Promise<void>;
    /** False on iOS, where a default browser needs an entitlement from Apple. */
    canBecomeDefaultBrowser: boolean;
    /** Shows the system's prompt, and resolves whether Atoll is the default browser afterwards. */
    requestDefaultBrowserRole(): Promise<boolean>;
}
