import { Platform } from 'react-native';
import { GOOGLE_CLIENT_ID } from '../constants/buildSettings';
import type { CloudAccount, CredentialState, IdTokenResult } from '../types/cloudAccount';
import NativeCloudAccount from './specs/NativeCloudAccount';

export const cloudAccount: CloudAccount = {
    providerName: Platform.OS === 'ios' ? 'Apple Account' : 'Google Account',
    requestIdToken: () => NativeCloudAccount.requestIdToken(GOOGLE_CLIENT_ID) as Promise<IdTokenResult>,
    getCredentialState: userId => NativeCloudAccount.getCredentialState(userId) as Promise<CredentialState>,
};
