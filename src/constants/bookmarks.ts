export const MAX_BOOKMARK_FILE_MEGABYTES = 50;

/** Applies separately to a file's links and to its folders. */
export const MAX_BOOKMARK_ENTRY_COUNT = 50_000;

export const MAX_BOOKMARK_FOLDER_DEPTH = 32;

/** The root folder that receives every import. */
export const IMPORT_FOLDER_NAME = 'Imported Bookmarks';
