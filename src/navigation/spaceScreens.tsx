import { AboutScreen } from '../screens/AboutScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { LicenseNoticeScreen } from '../screens/LicenseNoticeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SpaceEditorScreen } from '../screens/SpaceEditorScreen';
import { SpaceSettingsScreen } from '../screens/SpaceSettingsScreen';
import { SpaceSwitcherSheet } from '../screens/SpaceSwitcherSheet';
import { ThemeStudioScreen } from '../screens/ThemeStudioScreen';
import { SHEET_OPTIONS, Stack } from './stack';

/** From iOS 26 a swipe anywhere goes back, which competes with dragging a slider. The edge swipe remains. */
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const spaceScreens = (
    <>
        <Stack.Screen name="SpaceSwitcher" component={SpaceSwitcherSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="SpaceEditor" component={SpaceEditorScreen} />
        <Stack.Screen name="SpaceSettings" component={SpaceSettingsScreen} />
        <Stack.Screen name="ThemeStudio" component={ThemeStudioScreen} options={SLIDER_SCREEN_OPTIONS} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} options={SLIDER_SCREEN_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="LicenseNotice" component={LicenseNoticeScreen} />
    </>
);
