import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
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

/** Metro loads a module when an import is first used, so `getComponent` keeps the screens out of the launch. */
function ScreenStackView(): ReactNode {
    return (
        <Stack.Navigator
            initialRouteName="Browser"
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, title: 'Atoll' }}>
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
            <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
            <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="LicenseNotice" getComponent={() => LicenseNoticeScreen} />
            <Stack.Screen name="LinkRules" getComponent={() => LinkRulesScreen} />
            <Stack.Screen name="LoginDetails" getComponent={() => LoginDetailsScreen} />
            <Stack.Screen name="LoginEditor" getComponent={() => LoginEditorScreen} />
            <Stack.Screen name="LoginExclusions" getComponent={() => LoginExclusionsScreen} />
            <Stack.Screen name="LoginImport" getComponent={() => LoginImportScreen} />
            <Stack.Screen name="NewTabSearch" getComponent={() => NewTabSearchScreen} options={SEARCH_SCREEN_OPTIONS} />
            <Stack.Screen name="Passwords" getComponent={() => PasswordsScreen} />
            <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
            <Stack.Screen name="SearchEngineEditor" getComponent={() => SearchEngineEditorScreen} />
            <Stack.Screen name="SearchEngines" getComponent={() => SearchEnginesScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="SitePermissions" getComponent={() => SitePermissionsScreen} />
            <Stack.Screen name="SiteSettings" getComponent={() => SiteSettingsScreen} />
            <Stack.Screen name="SpaceEditor" getComponent={() => SpaceEditorScreen} />
            <Stack.Screen name="SpaceSettings" getComponent={() => SpaceSettingsScreen} />
            <Stack.Screen name="SyncSettings" getComponent={() => SyncSettingsScreen} />
            <Stack.Screen name="ThemeStudio" getComponent={() => ThemeStudioScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
                <Stack.Screen name="ClearHistory" getComponent={() => ClearHistorySheet} />
                <Stack.Screen name="MoveItems" getComponent={() => MoveItemsSheet} />
                <Stack.Screen name="PageMenu" getComponent={() => PageMenuSheet} />
                <Stack.Screen name="SaveToFolder" getComponent={() => SaveToFolderSheet} />
                <Stack.Screen name="ShareIn" getComponent={() => ShareInSheet} />
                <Stack.Screen name="SpaceSwitcher" getComponent={() => SpaceSwitcherSheet} />
                <Stack.Screen name="SplitViewChooser" getComponent={() => SplitViewChooserSheet} />
                <Stack.Screen name="Translate" getComponent={() => TranslateSheet} />
            </Stack.Group>
        </Stack.Navigator>
    );
}

const ScreenStack = memo(ScreenStackView);

/** The app's one stack. It takes the palette's neutral colors, so that no transition flashes white. */
export function AppNavigator({ onRetryLaunch }: AppNavigatorProps): ReactNode {
    const { isDark, background, surface, text, border } = usePalette();
    const launchStatus = useAppSelector(state => state.launch.status);
    const theme = useMemo<Theme>(
        () => ({
            ...DefaultTheme,
            dark: isDark,
            colors: { ...DefaultTheme.colors, background, card: surface, text, border },
        }),
        [isDark, background, surface, text, border],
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
