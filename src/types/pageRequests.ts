/** `protectedMedia` is the device identifier that DRM asks for on Android. It needs no permission of the system's. */
export type DevicePermissionKind = 'camera' | 'mic' | 'location' | 'protectedMedia';

/** `origin` is always the serialized origin that the engine reports for the requesting frame or server. */
export interface PermissionRequest {
    kind: 'permission';
    origin: string;
    permissionKinds: DevicePermissionKind[];
}

export interface HttpAuthRequest {
    kind: 'httpAuth';
    origin: string;
    realm: string;
    /** True if the server refused the previous answer. */
    isRetry: boolean;
}

export interface DialogRequest {
    kind: 'dialog';
    origin: string;
    dialogKind: 'alert' | 'confirm' | 'prompt';
    message: string;
    defaultText: string;
}

/** Unlike the other requests, it stays open when its page navigates. */
export interface DownloadRequest {
    kind: 'download';
    origin: string;
    fileName: string;
    mimeType: string;
    /** Null when the response has no Content-Length. */
    byteCount: number | null;
}

/** Something that a page waits for until `WebEngine.answerRequest` is called. */
export type PageRequest = PermissionRequest | HttpAuthRequest | DialogRequest | DownloadRequest;

export interface RequestAnswer {
    isAccepted: boolean;
    /** The result of a `prompt` dialog. */
    text?: string;
    /** The credentials for an `httpAuth` request. */
    username?: string;
    password?: string;
}
