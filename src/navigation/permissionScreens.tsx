import { SitePermissionsScreen } from '../screens/SitePermissionsScreen';
import { SiteSettingsScreen } from '../screens/SiteSettingsScreen';
import { Stack } from './stack';

export const permissionScreens = (
    <>
        <Stack.Screen name="SiteSettings" component={SiteSettingsScreen} />
        <Stack.Screen name="SitePermissions" component={SitePermissionsScreen} />
    </>
);
