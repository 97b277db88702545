import Link from 'lucide-react-native/icons/link';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { FooterButtons } from '../components/FooterButtons';
import { IconBadge } from '../components/IconBadge';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { SpaceChooser } from '../components/spaces/SpaceChooser';
import { AccentProvider } from '../context/AccentProvider';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/storeHooks';
import { openUrlInNewTab } from '../store/browsing/tabThunks';
import { sharedLinkRemoved } from '../store/links/sharedLinksSlice';
import { selectCurrentSpace, selectSpace, selectSpaceTheme } from '../store/spaces/spaceSelectors';
import { sidebarClosed } from '../store/ui/browserSlice';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';
import { formatCount } from '../utils/formatCount';
import { formatHost, stripCredentials } from '../utils/url/url';

function LinkSummary({ url }: { url: string }): ReactNode {
    return (
        <View style={styles.link}>
            <IconBadge icon={Link} size={38} />
            <View style={styles.linkTexts}>
                <AppText variant="button" numberOfLines={1} ellipsizeMode="head">
                    {formatHost(url)}
                </AppText>
                <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
                    {stripCredentials(url)}
                </AppText>
            </View>
        </View>
    );
}

/** Asks which Space each link from another app opens in. */
export function ShareInSheet({ navigation }: ScreenProps<'ShareIn'>): ReactNode {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const [url = '', ...laterUrls] = useAppSelector(state => state.sharedLinks);
    const [chosenSpaceId, setChosenSpaceId] = useState<string>();
    const space = useAppSelector(state => selectSpace(state, chosenSpaceId) ?? selectCurrentSpace(state));
    const color = useAppSelector(state => selectSpaceTheme(state, space.id).sidebarColor);
    const hasOpenedLink = useRef(false);

    const showNextLink = (): void => {
        dispatch(sharedLinkRemoved(url));
        if (store.getState().sharedLinks.length > 0 || !navigation.isFocused()) {
            return;
        }
        // The sheet closes first, because a form beneath it may ask before it closes.
        navigation.goBack();
        if (hasOpenedLink.current) {
            dispatch(sidebarClosed());
            navigation.popTo('Browser');
        }
    };
    const openLink = async (): Promise<void> => {
        if (await dispatch(openUrlInNewTab(url, { spaceId: space.id, isPrivate: false }))) {
            hasOpenedLink.current = true;
            showNextLink();
        }
    };

    return (
        <AccentProvider color={color}>
            <SheetFrame
                title="Open in which Space?"
                subtitle={laterUrls.length > 0 ? `${formatCount(laterUrls.length, 'more link')} waiting` : undefined}
                onClose={showNextLink}>
                <ScrollBody>
                    <LinkSummary url={url} />
                    <SpaceChooser selectedSpaceId={space.id} onChooseSpace={setChosenSpaceId} />
                </ScrollBody>
                <FooterButtons
                    actions={[
                        { label: laterUrls.length > 0 ? 'Skip' : 'Cancel', onPress: showNextLink },
                        { label: `Open in ${space.name}`, onPress: openLink },
                    ]}
                />
            </SheetFrame>
        </AccentProvider>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    linkTexts: { flex: 1, gap: 2 },
});
