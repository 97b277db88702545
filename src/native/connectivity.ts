import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device';

// By default NetInfo polls a Google URL on iOS. The app contacts no host but the sync server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
    // isConnected is null while the state is unknown, which is no reason to hold a request back.
    subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
