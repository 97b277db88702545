import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Resolves an `AuthenticationResult`. */
    authenticateUser(reason: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceAuthenticator');
