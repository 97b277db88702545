import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeIdTokenResult = {
    /** `issued`, `noAccount` or `cancelled`. */
    status: string;
    /** Empty unless `status` is `issued`. */
    idToken: string;
    /** Apple's `credential.user`. Empty on Android, and unless `status` is `issued`. */
    userId: string;
};

export interface Spec extends TurboModule {
    /** `googleClientId` is the audience of the token on Android; iOS ignores it. */
    requestIdToken(googleClientId: string): Promise<NativeIdTokenResult>;
    /** Resolves a `CredentialState`. */
    getCredentialState(userId: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CloudAccount');
