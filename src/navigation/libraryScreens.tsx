import { ArchiveScreen } from '../screens/ArchiveScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { Stack } from './stack';

export const libraryScreens = (
    <>
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
    </>
);
