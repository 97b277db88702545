import type { AuthenticationResult, DeviceAuthenticator } from '../types/device';
import NativeDeviceAuthenticator from './specs/NativeDeviceAuthenticator';

export const deviceAuthenticator: DeviceAuthenticator = {
    authenticateUser: reason => NativeDeviceAuthenticator.authenticateUser(reason) as Promise<AuthenticationResult>,
};
