import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Padding = Record<'paddingTop' | 'paddingRight' | 'paddingBottom' | 'paddingLeft', number>;

export function useSafeAreaPadding(): Padding {
    const { top, right, bottom, left } = useSafeAreaInsets();
    return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
