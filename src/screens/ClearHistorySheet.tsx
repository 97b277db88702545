import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Choice } from '../components/ChoiceRow';
import { FooterButtons } from '../components/FooterButtons';
import { ItemRow } from '../components/ItemRow';
import { ProgressMeter } from '../components/ProgressMeter';
import { RowGroup } from '../components/RowGroup';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { SwitchRow } from '../components/SwitchRow';
import { useAppDispatch } from '../hooks/storeHooks';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { clearHistory } from '../store/history/historyThunks';
import { SPACING } from '../theme/tokens';
import type { HistoryTimeRange } from '../types/history';
import type { ScreenProps } from '../types/routes';

const TIME_RANGE_CHOICES: Choice<HistoryTimeRange>[] = [
    { value: 'hour', label: 'Last hour' },
    { value: 'day', label: 'Last 24 hours' },
    { value: 'week', label: 'Last 7 days' },
    { value: 'all', label: 'All time' },
];

/** Deletes a time range of one Space's history, optionally with that Space's cookies and website data. */
export function ClearHistorySheet({ navigation, route }: ScreenProps<'ClearHistory'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const space = useRouteSpace(spaceId);
    const [timeRange, setTimeRange] = useState<HistoryTimeRange>('hour');
    const [includesWebsiteData, setIncludesWebsiteData] = useState(false);
    const [progress, setProgress] = useState<number | null>(null);
    // The History screen's search field may still have the focus.
    useEffect(() => Keyboard.dismiss(), []);

    const submitChoices = async (): Promise<void> => {
        setProgress(0);
        const isCleared = await dispatch(clearHistory(spaceId, timeRange, includesWebsiteData, setProgress));
        setProgress(null);
        if (isCleared && navigation.isFocused()) {
            navigation.goBack();
        }
    };

    return (
        <SheetFrame title="Clear History" subtitle={space && `Only in ${space.name}`} onClose={navigation.goBack}>
            <ScrollBody>
                <RowGroup footnote="Your tabs, saved pages and Archive are kept.">
                    {TIME_RANGE_CHOICES.map(({ value, label }) => (
                        <ItemRow
                            key={value}
                            title={label}
                            kind="radio"
                            isChecked={value === timeRange}
                            onPress={() => setTimeRange(value)}
                        />
                    ))}
                </RowGroup>
                <RowGroup>
                    <SwitchRow
                        title="Cookies and website data"
                        description="Clears them for all time, which signs you out of sites in this Space."
                        value={includesWebsiteData}
                        onValueChange={setIncludesWebsiteData}
                    />
                </RowGroup>
            </ScrollBody>
            {progress !== null && (
                <View style={styles.progress}>
                    <ProgressMeter label="Clearing history" progress={progress} />
                </View>
            )}
            <FooterButtons actions={[{ label: 'Clear History', variant: 'destructive', onPress: submitChoices }]} />
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
