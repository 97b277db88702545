import { PageMenuSheet } from '../screens/PageMenuSheet';
import { ShareInSheet } from '../screens/ShareInSheet';
import { TranslateSheet } from '../screens/TranslateSheet';
import { SHEET_OPTIONS, Stack } from './stack';

export const pageToolScreens = (
    <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="PageMenu" component={PageMenuSheet} />
        <Stack.Screen name="ShareIn" component={ShareInSheet} />
        <Stack.Screen name="Translate" component={TranslateSheet} />
    </Stack.Group>
);
