import type { SearchEngine } from './records';

/** A setting that names a search engine. */
export type SearchEngineSetting = { kind: 'global' } | { kind: 'private' } | { kind: 'space'; spaceId: string };

export type SearchEngineDraft = Pick<SearchEngine, 'name' | 'template'>;
