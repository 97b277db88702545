import { MoveItemsSheet } from '../screens/MoveItemsSheet';
import { SaveToFolderSheet } from '../screens/SaveToFolderSheet';
import { SHEET_OPTIONS, Stack } from './stack';

export const tabScreens = (
    <>
        <Stack.Screen name="SaveToFolder" component={SaveToFolderSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="MoveItems" component={MoveItemsSheet} options={SHEET_OPTIONS} />
    </>
);
