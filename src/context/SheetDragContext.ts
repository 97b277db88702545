import { createContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

/** Creates a gesture that drags the surrounding sheet. It is null outside a sheet. */
export const SheetDragContext = createContext<(() => PanGesture) | null>(null);
