import { LoginDetailsScreen } from '../screens/LoginDetailsScreen';
import { LoginEditorScreen } from '../screens/LoginEditorScreen';
import { LoginExclusionsScreen } from '../screens/LoginExclusionsScreen';
import { LoginImportScreen } from '../screens/LoginImportScreen';
import { PasswordsScreen } from '../screens/PasswordsScreen';
import { Stack } from './stack';

export const loginScreens = (
    <>
        <Stack.Screen name="Passwords" component={PasswordsScreen} />
        <Stack.Screen name="LoginDetails" component={LoginDetailsScreen} />
        <Stack.Screen name="LoginEditor" component={LoginEditorScreen} />
        <Stack.Screen name="LoginImport" component={LoginImportScreen} />
        <Stack.Screen name="LoginExclusions" component={LoginExclusionsScreen} />
    </>
);
