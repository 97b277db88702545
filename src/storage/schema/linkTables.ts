import type { Generated } from 'kysely';
import type { LinkRule } from '../../types/links';

export interface LinkTables {
    linkRules: LinkRule;
    waitingLinks: { position: Generated<number>; url: string };
}
