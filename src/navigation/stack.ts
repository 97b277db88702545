import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RouteParams } from '../types/routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** For a screen that renders a `SheetFrame`. Leave a sheet for another screen with `navigation.replace`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: 150,
};
