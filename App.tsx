import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RenderErrorBoundary } from './src/components/RenderErrorBoundary';
import { createAppRuntime, type AppRuntime } from './src/context/appRuntime';
import { ServicesContext } from './src/context/ServicesContext';
import { SpacePaletteProvider } from './src/context/SpacePaletteProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/types/services';

interface AppProps {
    services: Services;
}

interface AppViewsProps {
    runtime: AppRuntime;
}

/** The providers and the navigator. */
export function AppViews({ runtime }: AppViewsProps): ReactNode {
    return (
        <ServicesContext value={runtime.services}>
            <StoreProvider store={runtime.store}>
                <SpacePaletteProvider>
                    <GestureHandlerRootView>
                        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                            <KeyboardProvider>
                                <RenderErrorBoundary>
                                    <AppNavigator onRetryLaunch={runtime.startApp} />
                                </RenderErrorBoundary>
                            </KeyboardProvider>
                        </SafeAreaProvider>
                    </GestureHandlerRootView>
                </SpacePaletteProvider>
            </StoreProvider>
        </ServicesContext>
    );
}

/** Android mounts the root again each time that it recreates the activity, and the runtime must outlive that. */
const runtimeByServices = new WeakMap<Services, AppRuntime>();

function getStartedRuntime(services: Services): AppRuntime {
    let runtime = runtimeByServices.get(services);
    if (!runtime) {
        runtime = createAppRuntime(services);
        runtimeByServices.set(services, runtime);
        runtime.startApp();
    }
    return runtime;
}

/** Runs the app on the services that the entry point supplies. */
export function App({ services }: AppProps): ReactNode {
    return <AppViews runtime={getStartedRuntime(services)} />;
}
