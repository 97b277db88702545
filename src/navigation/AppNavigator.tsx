import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAppSelector } from '../hooks/storeHooks';
import { LaunchScreen } from '../screens/LaunchScreen';
import { historyScreens } from './historyScreens';
import { layoutScreens } from './layoutScreens';
import { libraryScreens } from './libraryScreens';
import { loginScreens } from './loginScreens';
import { pageToolScreens } from './pageToolScreens';
import { permissionScreens } from './permissionScreens';
import { RouteLayout } from './RouteLayout';
import { spaceScreens } from './spaceScreens';
import { Stack } from './stack';
import { syncScreens } from './syncScreens';
import { tabScreens } from './tabScreens';

interface AppNavigatorProps {
    onRetryLaunch: () => Promise<void>;
}

function renderScreenLayout({ route, children }: PropsWithChildren<{ route: { params?: object } }>): ReactElement {
    return <RouteLayout routeParams={route.params}>{children}</RouteLayout>;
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
                <Stack.Navigator
                    initialRouteName="Browser"
                    screenLayout={renderScreenLayout}
                    screenOptions={{ headerShown: false, title: 'Atoll' }}>
                    {layoutScreens}
                    {historyScreens}
                    {libraryScreens}
                    {loginScreens}
                    {pageToolScreens}
                    {permissionScreens}
                    {spaceScreens}
                    {syncScreens}
                    {tabScreens}
                </Stack.Navigator>
            ) : (
                <LaunchScreen status={launchStatus} onRetry={onRetryLaunch} />
            )}
        </NavigationContainer>
    );
}
