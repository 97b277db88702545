import { use, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RenderErrorBoundary } from './src/components/RenderErrorBoundary';
import { SpacePaletteProvider } from './src/components/SpacePaletteProvider';
import { createAppRuntime, type AppRuntime } from './src/context/appRuntime';
import { ServicesContext } from './src/context/ServicesContext';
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
const runtimeByServices = new WeakMap<Services, Promise<AppRuntime>>();

async function startRuntime(services: Services): Promise<AppRuntime> {
    const runtime = createAppRuntime(services);
    await runtime.startApp();
    return runtime;
}

function getStartedRuntime(services: Services): Promise<AppRuntime> {
    const runtime = runtimeByServices.get(services) ?? startRuntime(services);
    runtimeByServices.set(services, runtime);
    return runtime;
}

/**
 * Runs the app on the services that the entry point supplies. The views wait for the launch, so that the engine
 * prepares the first page while their modules load.
 */
export function App({ services }: AppProps): ReactNode {
    const runtime = use(getStartedRuntime(services));
    return <AppViews runtime={runtime} />;
}
