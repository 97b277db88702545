import { useColorScheme } from 'react-native';
import { selectIsPrivateShown } from '../store/spaces/spaceSelectors';
import { useAppSelector } from './storeHooks';

/** Follows the system, except that Private Browsing is always dark. */
export function useIsDarkMode(): boolean {
    const isPrivate = useAppSelector(selectIsPrivateShown);
    return useColorScheme() === 'dark' || isPrivate;
}
