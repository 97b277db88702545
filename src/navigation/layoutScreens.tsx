import { BrowserScreen } from '../screens/BrowserScreen';
import { SplitViewChooserSheet } from '../screens/SplitViewChooserSheet';
import { SHEET_OPTIONS, Stack } from './stack';

export const layoutScreens = (
    <>
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="SplitViewChooser" component={SplitViewChooserSheet} options={SHEET_OPTIONS} />
    </>
);
