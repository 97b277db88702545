import type { LinkRule } from '../../types/links';

export interface LinkTables {
    linkRules: LinkRule;
    waitingLinks: { position: number; url: string };
}
