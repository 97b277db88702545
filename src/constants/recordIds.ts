// Every device creates these records with the same ids, so that sync does not duplicate them.
// The first Space's `syncId` starts as its `id`, like every Space's.
export const FIRST_SPACE_ID = '00000000-0000-4000-8000-000000000001';
export const FIRST_THEME_ID = '00000000-0000-4000-8000-000000000002';
export const SEARCH_DEFAULTS_ID = '00000000-0000-4000-8000-000000000003';
