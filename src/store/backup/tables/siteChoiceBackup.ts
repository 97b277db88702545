import * as v from 'valibot';
import { PERMISSION_KINDS, SITE_CHOICE_KINDS } from '../../../constants/permissions';
import { definePlainBackup, originSchema, type LocalTableBackup } from './tableBackup';

const rowBackup = definePlainBackup(
    'sitePermissions',
    { origin: originSchema, kind: v.picklist(SITE_CHOICE_KINDS), value: v.string() },
    'permissionCount',
);

const portableChoiceSchema = v.variant('kind', [
    v.object({ origin: originSchema, kind: v.picklist(PERMISSION_KINDS), value: v.picklist(['allow', 'deny']) }),
    v.object({ origin: originSchema, kind: v.literal('contentMode'), value: v.picklist(['mobile', 'desktop']) }),
]);

/** Neither writes nor accepts a certificate exception, so each one has been confirmed on the device that uses it. */
export const siteChoiceBackup: LocalTableBackup<object> = {
    ...rowBackup,
    schema: portableChoiceSchema,
    readItems: (source, onItems) =>
        rowBackup.readItems(source, rows => onItems(rows.filter(row => v.is(portableChoiceSchema, row)))),
};
