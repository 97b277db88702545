export interface Appearance {
    windowBorder: boolean;
    sidebarMaterial: 'solid' | 'translucent';
    tabCornerRadius: number;
    borders: boolean;
    defaultZoom: number;
}

/** `paused` replaces a stored limit that could not be read, until the user chooses again. */
export type AutoArchiveLimit = '12h' | '24h' | '7d' | 'never' | 'paused';

export interface Settings extends Appearance {
    autoArchiveLimit: AutoArchiveLimit;
    /** Applies where the window is wide enough to dock the sidebar. */
    isSidebarCollapsed: boolean;
    lastFolderIdBySpaceId: Record<string, string>;
    /** The Spaces whose pages the system's password manager can see. */
    systemAutofillSpaceIds: string[];
    /** The sync server's clock minus this device's. */
    serverClockOffsetMs: number;
}

export interface Selection {
    spaceId: string | null;
    /** A Space with no entry shows the new-tab page. */
    tabIdBySpaceId: Record<string, string>;
}
