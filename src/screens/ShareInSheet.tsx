import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { LinkChooser } from '../components/links/LinkChooser';
import { useAppSelector } from '../hooks/storeHooks';
import type { ScreenProps } from '../types/routes';

/** Asks which Space each waiting link opens in, and closes after the last. */
export function ShareInSheet({ navigation }: ScreenProps<'ShareIn'>): ReactNode {
    const links = useAppSelector(state => state.sharedLinks);
    const link = links.at(0);
    const [firstLink] = useState(link);
    const shouldClose = useIsFocused() && !link;
    useEffect(() => {
        if (shouldClose) {
            navigation.goBack();
        }
    }, [navigation, shouldClose]);

    return (
        link && (
            <LinkChooser
                key={link.url}
                link={link}
                laterLinkCount={links.length - 1}
                followsAnotherLink={link !== firstLink}
            />
        )
    );
}
