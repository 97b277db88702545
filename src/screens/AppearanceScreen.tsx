import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { PaddedCell } from '../components/PaddedCell';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SegmentedControl, type Segment } from '../components/SegmentedControl';
import { SliderRow } from '../components/SliderRow';
import { BrowserPreview } from '../components/spaces/BrowserPreview';
import { SwitchRow } from '../components/SwitchRow';
import { MAX_TAB_CORNER_RADIUS, MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '../constants/settings';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { settingsChanged } from '../store/settings/settingsSlice';
import { selectCurrentSpace, selectSpaceTheme } from '../store/spaces/spaceSelectors';
import type { Appearance } from '../types/settings';

const MATERIALS: Segment<Appearance['sidebarMaterial']>[] = [
    { value: 'solid', label: 'Solid' },
    { value: 'translucent', label: 'Translucent' },
];

/** The appearance settings, which apply to every Space. */
export function AppearanceScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const settings = useAppSelector(state => state.settings);
    const space = useAppSelector(selectCurrentSpace);
    const theme = useAppSelector(state => selectSpaceTheme(state, space.id));
    const changeAppearance = (fields: Partial<Appearance>): unknown => dispatch(settingsChanged(fields));

    return (
        <ScreenFrame title="Appearance">
            <ScrollBody>
                <BrowserPreview space={space} theme={theme} />
                <RowGroup title="Window" footnote="Light and dark follow your device's setting.">
                    <SwitchRow
                        title="Window border"
                        description="Frames the page in the Space's color"
                        value={settings.windowBorder}
                        onValueChange={windowBorder => changeAppearance({ windowBorder })}
                    />
                    <SwitchRow
                        title="Borders"
                        description="Outlines tabs and the address bar"
                        value={settings.borders}
                        onValueChange={borders => changeAppearance({ borders })}
                    />
                    <PaddedCell>
                        <AppText variant="label">Sidebar material</AppText>
                        <SegmentedControl
                            label="Sidebar material"
                            segments={MATERIALS}
                            value={settings.sidebarMaterial}
                            onValueChange={sidebarMaterial => changeAppearance({ sidebarMaterial })}
                        />
                    </PaddedCell>
                    <SliderRow
                        title="Tab corner radius"
                        value={settings.tabCornerRadius}
                        minimumValue={0}
                        maximumValue={MAX_TAB_CORNER_RADIUS}
                        step={1}
                        onValueChange={tabCornerRadius => changeAppearance({ tabCornerRadius })}
                    />
                </RowGroup>
                <RowGroup title="Pages" footnote="Applies to every tab that has no zoom of its own.">
                    <SliderRow
                        title="Default zoom"
                        value={settings.defaultZoom}
                        unit="%"
                        minimumValue={MIN_ZOOM_PERCENT}
                        maximumValue={MAX_ZOOM_PERCENT}
                        step={5}
                        onValueChange={defaultZoom => changeAppearance({ defaultZoom })}
                    />
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
