import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSidebar } from '../../hooks/sidebar/useSidebar';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { TapTarget } from '../TapTarget';

/** Shows the Space's icon and opens the sidebar, where pages fill both displays and no address bar is on screen. */
export function SidebarButton(): ReactNode {
    const scope = useAppSelector(selectCurrentScope);
    const { openSidebar } = useSidebar();
    return (
        <TapTarget label="Open sidebar" onPress={openSidebar} style={styles.button}>
            <SpaceIcon {...scope} size={30} />
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'flex-end', justifyContent: 'center' },
});
