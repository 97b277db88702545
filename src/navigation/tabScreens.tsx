import { MoveItemsScreen } from '../screens/MoveItemsScreen';
import { SaveToFolderScreen } from '../screens/SaveToFolderScreen';
import { SHEET_OPTIONS, Stack } from './stack';

export const tabScreens = (
    <>
        <Stack.Screen name="SaveToFolder" component={SaveToFolderScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="MoveItems" component={MoveItemsScreen} options={SHEET_OPTIONS} />
    </>
);
