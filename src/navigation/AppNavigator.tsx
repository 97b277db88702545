import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAppSelector } from '../hooks/storeHooks';
import { AboutScreen } from '../screens/AboutScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { ArchiveScreen } from '../screens/ArchiveScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { ClearHistorySheet } from '../screens/ClearHistorySheet';
import { DownloadsScreen } from '../screens/DownloadsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { LicenseNoticeScreen } from '../screens/LicenseNoticeScreen';
import { LinkRulesScreen } from '../screens/LinkRulesScreen';
import { LoginDetailsScreen } from '../screens/LoginDetailsScreen';
import { LoginEditorScreen } from '../screens/LoginEditorScreen';
import { LoginExclusionsScreen } from '../screens/LoginExclusionsScreen';
import { LoginImportScreen } from '../screens/LoginImportScreen';
import { MoveItemsSheet } from '../screens/MoveItemsSheet';
import { NewTabSearchScreen } from '../screens/NewTabSearchScreen';
import { PageMenuSheet } from '../screens/PageMenuSheet';
import { PasswordsScreen } from '../screens/PasswordsScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SaveToFolderSheet } from '../screens/SaveToFolderSheet';
import { SearchEngineEditorScreen } from '../screens/SearchEngineEditorScreen';
import { SearchEnginesScreen } from '../screens/SearchEnginesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareInSheet } from '../screens/ShareInSheet';
import { SitePermissionsScreen } from '../screens/SitePermissionsScreen';
import { SiteSettingsScreen } from '../screens/SiteSettingsScreen';
import { SpaceEditorScreen } from '../screens/SpaceEditorScreen';
import { SpaceSettingsScreen } from '../screens/SpaceSettingsScreen';
import { SpaceSwitcherSheet } from '../screens/SpaceSwitcherSheet';
import { SplitViewChooserSheet } from '../screens/SplitViewChooserSheet';
import { SyncSettingsScreen } from '../screens/SyncSettingsScreen';
import { ThemeStudioScreen } from '../screens/ThemeStudioScreen';
import { TranslateSheet } from '../screens/TranslateSheet';
import { MOTION_DURATION_MS } from '../theme/tokens';
import type { RouteParams } from '../types/routes';
import { RouteLayout } from './RouteLayout';

const Stack = createNativeStackNavigator<RouteParams>();

/** For a screen that renders a `SheetFrame`. Leave a sheet for another screen with `navigation.replace`. */
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade', animationDuration: 150 } as const;

const SEARCH_SCREEN_OPTIONS = { animation: 'fade', animationDuration: MOTION_DURATION_MS } as const;

/** From iOS 26 a swipe anywhere goes back, which competes with dragging a slider. The edge swipe remains. */
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface AppNavigatorProps {
    onRetryLaunch: () => Promise<void>;
}

function renderScreenLayout({ route, children }: PropsWithChildren<{ route: { params?: object } }>): ReactElement {
    return <RouteLayout routeParams={route.params}>{children}</RouteLayout>;
}

function ScreenStack(): ReactNode {
    return (
        <Stack.Navigator
            initialRouteName="Browser"
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, title: 'Atoll' }}>
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Screen name="Archive" component={ArchiveScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="LicenseNotice" component={LicenseNoticeScreen} />
            <Stack.Screen name="LinkRules" component={LinkRulesScreen} />
            <Stack.Screen name="LoginDetails" component={LoginDetailsScreen} />
            <Stack.Screen name="LoginEditor" component={LoginEditorScreen} />
            <Stack.Screen name="LoginExclusions" component={LoginExclusionsScreen} />
            <Stack.Screen name="LoginImport" component={LoginImportScreen} />
            <Stack.Screen name="NewTabSearch" component={NewTabSearchScreen} options={SEARCH_SCREEN_OPTIONS} />
            <Stack.Screen name="Passwords" component={PasswordsScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="SearchEngineEditor" component={SearchEngineEditorScreen} />
            <Stack.Screen name="SearchEngines" component={SearchEnginesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SitePermissions" component={SitePermissionsScreen} />
            <Stack.Screen name="SiteSettings" component={SiteSettingsScreen} />
            <Stack.Screen name="SpaceEditor" component={SpaceEditorScreen} />
            <Stack.Screen name="SpaceSettings" component={SpaceSettingsScreen} />
            <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
            <Stack.Screen name="ThemeStudio" component={ThemeStudioScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
                <Stack.Screen name="ClearHistory" component={ClearHistorySheet} />
                <Stack.Screen name="MoveItems" component={MoveItemsSheet} />
                <Stack.Screen name="PageMenu" component={PageMenuSheet} />
                <Stack.Screen name="SaveToFolder" component={SaveToFolderSheet} />
                <Stack.Screen name="ShareIn" component={ShareInSheet} />
                <Stack.Screen name="SpaceSwitcher" component={SpaceSwitcherSheet} />
                <Stack.Screen name="SplitViewChooser" component={SplitViewChooserSheet} />
                <Stack.Screen name="Translate" component={TranslateSheet} />
            </Stack.Group>
        </Stack.Navigator>
    );
}

/** The app's one stack. It takes the palette's colors, so that no transition flashes white. */
export function AppNavigator({ onRetryLaunch }: AppNavigatorProps): ReactNode {
    const { isDark, background, surface, text, border, accent } = usePalette();
    const launchStatus = useAppSelector(state => state.launch.status);
    const theme = useMemo<Theme>(
        () => ({
            ...DefaultTheme,
            dark: isDark,
            colors: { background, card: surface, text, border, primary: accent, notification: accent },
        }),
        [isDark, background, surface, text, border, accent],
    );

    return (
        <NavigationContainer theme={theme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {launchStatus === 'ready' ? (
                <ScreenStack />
            ) : (
                <LaunchScreen status={launchStatus} onRetry={onRetryLaunch} />
            )}
        </NavigationContainer>
    );
}
