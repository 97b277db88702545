import type { DeviceLocale } from '../types/device';
import NativeDeviceMonitor from './specs/NativeDeviceMonitor';

export const deviceLocale: DeviceLocale = {
    getSettings: () => NativeDeviceMonitor.getLocaleSettings(),
};
