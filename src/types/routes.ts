import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SavedLogin, TotpLink } from './logins';
import type { BrowsingScope } from './pages';

export type RouteParams = {
    Browser: undefined;
    SplitViewChooser: undefined;

    /** Saves a tab as its row lists it or, with `usesShownPage`, as its page shows it; or a link that has no tab. */
    SaveToFolder: { tabId: string; usesShownPage?: boolean } | { spaceId: string; url: string; title: string };
    MoveItems: { spaceId: string; itemIds: string[] };

    PageMenu: undefined;
    ShareIn: undefined;
    Translate: { pageId: string };

    NewTabSearch: undefined;
    History: { spaceId: string };
    ClearHistory: { spaceId: string };
    SearchEngines: undefined;
    /** Without `engineId`, adds an engine. */
    SearchEngineEditor: { engineId?: string };

    Archive: { spaceId: string };
    Bookmarks: { spaceId: string };
    Downloads: BrowsingScope;

    /** The only entry point of the login screens: it owns the lock that they depend on. */
    Passwords: { spaceId: string; startsExport?: boolean; totpLink?: TotpLink };
    LoginDetails: { spaceId: string; loginId: string };
    LoginEditor: { spaceId: string; login?: Pick<SavedLogin, 'id' | 'origin' | 'username'>; totpLink?: TotpLink };
    LoginImport: { spaceId: string };
    LoginExclusions: { spaceId: string };

    SiteSettings: { spaceId: string; isPrivate: boolean; origin: string };
    SitePermissions: { spaceId: string };

    SpaceSwitcher: undefined;
    /** Creates a Space when `spaceId` is absent. */
    SpaceEditor: { spaceId?: string };
    SpaceSettings: { spaceId: string };
    LinkRules: { spaceId: string };
    ThemeStudio: { spaceId: string };
    Appearance: undefined;
    Settings: undefined;
    About: undefined;
    LicenseNotice: { name: string };

    SyncSettings: undefined;

    /** With `spaceId`, only that Space starts out chosen. */
    Backup: { spaceId?: string };
    Restore: undefined;
    Import: { spaceId: string };
};

export type AppRoute = { [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] } }[keyof RouteParams];

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
