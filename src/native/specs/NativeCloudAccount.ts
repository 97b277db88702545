import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeIdTokenResult = {
    /** `issued`, `noAccount` or `cancelled`. */
    status: string;
    /** Empty unless `status` is `issued`. */
    idToken: string;
};

export interface Spec extends TurboModule {
    /** `googleClientId` is the audience of the token on Android; iOS ignores it. */
    requestIdToken(googleClientId: string): Promise<NativeIdTokenResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CloudAccount');
