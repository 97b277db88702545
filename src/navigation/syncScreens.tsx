import { SyncSettingsScreen } from '../screens/SyncSettingsScreen';
import { Stack } from './stack';

export const syncScreens = <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />;
