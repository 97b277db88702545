/** The sum of the sizes that a ZIP archive declares for its entries. */
export const MAX_UNPACKED_MEGABYTES = 500;

export const MAX_ZIP_ENTRY_COUNT = 1_000;

export const MAX_JSON_FILE_MEGABYTES = 200;

/** Distinct URLs, summed over the history files of one export. */
export const MAX_IMPORTED_PAGE_COUNT = 200_000;
