import { ClearHistorySheet } from '../screens/ClearHistorySheet';
import { HistoryScreen } from '../screens/HistoryScreen';
import { NewTabSearchScreen } from '../screens/NewTabSearchScreen';
import { SearchEngineEditorScreen } from '../screens/SearchEngineEditorScreen';
import { SearchEnginesScreen } from '../screens/SearchEnginesScreen';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { SHEET_OPTIONS, Stack } from './stack';

export const historyScreens = (
    <>
        <Stack.Screen
            name="NewTabSearch"
            component={NewTabSearchScreen}
            options={{ animation: 'fade', animationDuration: MOTION_DURATION_MS }}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="ClearHistory" component={ClearHistorySheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="SearchEngines" component={SearchEnginesScreen} />
        <Stack.Screen name="SearchEngineEditor" component={SearchEngineEditorScreen} />
    </>
);
