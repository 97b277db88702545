export type SpaceRoutes = {
    SpaceSwitcher: undefined;
    /** Creates a Space when `spaceId` is absent. */
    SpaceEditor: { spaceId?: string };
    SpaceSettings: { spaceId: string };
    ThemeStudio: { spaceId: string };
    Appearance: undefined;
    Settings: undefined;
    About: undefined;
    LicenseNotice: { name: string };
};
