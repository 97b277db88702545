const RELEASE_OLD_SECRETS = `
    insert into unreferencedSecrets values (old.secretRef);
    insert into unreferencedSecrets select old.previousSecretRef where old.previousSecretRef is not null;`;

const RETAIN_NEW_SECRETS = 'delete from unreferencedSecrets where secretRef in (new.secretRef, new.previousSecretRef);';

export const LOGIN_STATEMENTS: readonly string[] = [
    `create table logins (
        id text primary key,
        spaceId text not null,
        origin text not null,
        site text not null,
        username text not null,
        searchText text not null,
        secretRef text not null,
        previousSecretRef text,
        isDraft integer not null,
        passwordChangedAt integer not null,
        lastUsedAt integer
    ) strict`,
    'create unique index loginsByAccount on logins (spaceId, origin, username) where isDraft = 0',
    'create index loginsBySite on logins (spaceId, site, origin, username, isDraft)',
    'create table loginExclusions (spaceId text not null, origin text not null, primary key (spaceId, origin)) strict',
    'create table unreferencedSecrets (secretRef text primary key) strict',
    // A row and the list of secrets to delete change in one statement, so a crash cannot separate them.
    `create trigger loginInserted after insert on logins begin ${RETAIN_NEW_SECRETS} end`,
    `create trigger loginUpdated after update of secretRef, previousSecretRef on logins
        begin ${RELEASE_OLD_SECRETS} ${RETAIN_NEW_SECRETS} end`,
    `create trigger loginDeleted after delete on logins begin ${RELEASE_OLD_SECRETS} end`,
];
