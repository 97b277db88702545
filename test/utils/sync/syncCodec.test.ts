import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { DEFAULT_SEARCH_ENGINE } from '../../../src/constants/searchEngines';
import { createFirstLaunchRecords } from '../../../src/utils/records/spaces';
import { createTodayTab } from '../../../src/utils/records/tabs';
import { decodeWireRecords } from '../../../src/utils/sync/syncCodec';
import { encodeWireRecords } from '../../fixtures/wireRecords';

const WIRE_RECORDS = encodeWireRecords({
    ...createFirstLaunchRecords(),
    tabs: [createTodayTab(FIRST_SPACE_ID, 'https://example.com/', 0, 0)],
    searchEngines: [DEFAULT_SEARCH_ENGINE],
});

function buildModifiedRecord(type, payloadFields, recordFields = {}) {
    const record = WIRE_RECORDS.find(wireRecord => wireRecord.type === type);
    return { ...record, payload: JSON.stringify({ ...JSON.parse(record.payload), ...payloadFields }), ...recordFields };
}

it('encodes decoded records unchanged', () => {
    expect(encodeWireRecords(decodeWireRecords(WIRE_RECORDS))).toEqual(WIRE_RECORDS);
});

it('ignores a dataStoreId in a payload', () => {
    const record = buildModifiedRecord('spaces', { dataStoreId: FIRST_SPACE_ID });

    expect(decodeWireRecords([record]).spaces).toMatchObject([{ name: 'Personal', dataStoreId: '' }]);
});

it.each([
    ['a file URL', buildModifiedRecord('tabs', { url: 'file:///data/atoll.sqlite' })],
    ['an unknown tab state', buildModifiedRecord('tabs', { state: 'private' })],
    ['an empty Space name', buildModifiedRecord('spaces', { name: ' ' })],
    ['a color that is not hex', buildModifiedRecord('themes', { sidebarColor: 'url(x)' })],
    ['an http search template', buildModifiedRecord('searchEngines', { template: 'http://example.com/?q=%s' })],
    ['an id that is not a UUID', buildModifiedRecord('spaces', {}, { id: 'constructor' })],
    ['malformed JSON', buildModifiedRecord('tabs', {}, { payload: '{' })],
    ['a newer payloadVersion', buildModifiedRecord('tabs', {}, { payloadVersion: 2 })],
    ['an unknown type', buildModifiedRecord('tabs', {}, { type: 'logins' })],
])('skips only the record with %s', (_description, invalidRecord) => {
    expect(decodeWireRecords([invalidRecord, ...WIRE_RECORDS])).toEqual(decodeWireRecords(WIRE_RECORDS));
});
