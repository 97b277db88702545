const SECRET_COLUMNS = ['secretRef', 'previousSecretRef', 'noteSecretRef', 'totpSecretRef'];

const RELEASE_OLD_SECRETS = SECRET_COLUMNS.map(
    column => `insert into unreferencedSecrets select old.${column} where old.${column} is not null;`,
).join('\n');

const RETAIN_NEW_SECRETS = `
    delete from unreferencedSecrets where secretRef in (${SECRET_COLUMNS.map(column => `new.${column}`)});`;

/** Gives a login a note and a TOTP secret, and extends the triggers that track released secrets to them. */
export const LOGIN_SECRET_STATEMENTS: readonly string[] = [
    'alter table logins add column noteSecretRef text',
    'alter table logins add column totpSecretRef text',
    'drop trigger loginInserted',
    'drop trigger loginUpdated',
    'drop trigger loginDeleted',
    `create trigger loginInserted after insert on logins begin ${RETAIN_NEW_SECRETS} end`,
    `create trigger loginUpdated after update of ${SECRET_COLUMNS} on logins
        begin ${RELEASE_OLD_SECRETS} ${RETAIN_NEW_SECRETS} end`,
    `create trigger loginDeleted after delete on logins begin ${RELEASE_OLD_SECRETS} end`,
];
