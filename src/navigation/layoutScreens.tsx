import { BrowserScreen } from '../screens/BrowserScreen';
import { Stack } from './stack';

export const layoutScreens = <Stack.Screen name="Browser" component={BrowserScreen} />;
