import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS, type Permission } from 'react-native-permissions';
import type { SystemPermissions } from '../types/device';
import type { DevicePermissionKind } from '../types/pageRequests';

/** A function, so that the library does not load at launch. */
function getPermissionsByKind(): Record<Exclude<DevicePermissionKind, 'protectedMedia'>, Permission[]> {
    const { ANDROID, IOS } = PERMISSIONS;
    return Platform.OS === 'ios'
        ? { camera: [IOS.CAMERA], mic: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] }
        : {
              camera: [ANDROID.CAMERA],
              mic: [ANDROID.RECORD_AUDIO],
              // Android 12 requires both in one request, and the user may grant the coarse one only.
              location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
          };
}

export const systemPermissions: SystemPermissions = {
    async requestPermission(kind) {
        if (kind === 'protectedMedia') {
            return true;
        }
        const statuses = await requestMultiple(getPermissionsByKind()[kind]);
        return Object.values(statuses).includes(RESULTS.GRANTED);
    },
    openSystemSettings: () => openSettings('application'),
};
