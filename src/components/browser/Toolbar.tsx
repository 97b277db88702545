import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageHistory } from '../../hooks/browser/usePageHistory';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { shareCurrentPage } from '../../store/browsing/shareUrl';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { IconAction } from '../IconAction';
import { TabCountButton } from './TabCountButton';

/** Back and forward. */
export function HistoryButtons(): ReactNode {
    const { canGoBack, canGoForward, goBack, goForward } = usePageHistory();
    return (
        <>
            <IconAction icon={ChevronLeft} label="Go back" size={26} isDisabled={!canGoBack} onPress={goBack} />
            <IconAction
                icon={ChevronRight}
                label="Go forward"
                size={26}
                isDisabled={!canGoForward}
                onPress={goForward}
            />
        </>
    );
}

/** Share, the tab count and the menu. */
export function PageButtons(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const hasPage = useAppSelector(state => selectCurrentPage(state) !== undefined);
    return (
        <>
            <IconAction
                icon={Share}
                label="Share page"
                isDisabled={!hasPage}
                onPress={() => dispatch(shareCurrentPage())}
            />
            <TabCountButton />
            <IconAction icon={Ellipsis} label="Menu" onPress={() => navigation.navigate('PageMenu')} />
        </>
    );
}

/** The row of buttons below the address bar. */
export function Toolbar(): ReactNode {
    return (
        <View style={styles.toolbar}>
            <HistoryButtons />
            <PageButtons />
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
});
