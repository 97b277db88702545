import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HistoryRoutes } from './historyRoutes';
import type { LayoutRoutes } from './layoutRoutes';
import type { LibraryRoutes } from './libraryRoutes';
import type { LoginRoutes } from './loginRoutes';
import type { PageToolRoutes } from './pageToolRoutes';
import type { PermissionRoutes } from './permissionRoutes';
import type { SpaceRoutes } from './spaceRoutes';
import type { SyncRoutes } from './syncRoutes';
import type { TabRoutes } from './tabRoutes';

export type RouteParams = HistoryRoutes &
    LayoutRoutes &
    LibraryRoutes &
    LoginRoutes &
    PageToolRoutes &
    PermissionRoutes &
    SpaceRoutes &
    SyncRoutes &
    TabRoutes;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
