import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {vatWarningOn} from '../money/index.js';
import {phoneField} from '../records/index.js';
import {matcherFor, searchKeyOf} from '../search/index.js';
import {samePhoneAs} from '../search/phoneNumbers.js';
import {openLedger} from '../testing/ledger.js';
import {
  customerEdits,
  customerWithContact,
  findCustomers,
  recentCustomers,
  restoringEdit,
} from './customers.js';
import {findJobs} from './jobList.js';

const openDirectory = () => {
  const ledger = openLedger();
  const ids = [
    {name: 'Zoë O’Brien', phone: '07700 900123', address: '1 Elm Rd\nZZ1 5AB'},
    {name: 'Łukasz Wójcik', phone: '+44 7700 900456', address: 'zz29xy'},
    {name: 'émile Strauß', email: 'Emile@example.com'},
    {name: 'Gone Away', deleted: true},
  ].map(fields => ledger.add('customer', fields));
  return {ledger, ids};
};
const namesOf = customers => customers.map(({name}) => name);

test('search ignores case, accents and spacing, and finds phones and postcodes', () => {
  const {recordIndex} = openDirectory().ledger;
  const queries = {
    'Zoë O’Brien': [
      'ZOE',
      "o'brien zoe",
      'obrien',
      'zz15ab',
      'ZZ1 5AB',
      '07700 900123',
      '(07700) 900-123',
      '+44 7700 900123',
      '+44 (0)7700 9001',
      '\u202a+44 7700\u2011900123\u202c',
      '+44 7700 900123, obrien',
    ],
    'Łukasz Wójcik': ['lukasz wojcik', 'ZZ2 9XY', '07700900456', '900456'],
    'émile Strauß': ['strauss', 'E\u0301mile', ' emile@EXAMPLE '],
  };
  for (const [name, ways] of Object.entries(queries)) {
    for (const query of ways) {
      assert.deepEqual(
        namesOf(findCustomers(recordIndex, query)),
        [name],
        query,
      );
    }
  }
  for (const query of [
    'gone',
    '.*',
    '07700 900999',
    '+44 7700 900999',
    'zoe 07700 900456',
  ]) {
    assert.deepEqual(findCustomers(recordIndex, query), [], query);
  }
});

test('a number is a double of itself, and finds itself, however each is written', () => {
  const ways = [
    '07700 900123',
    '7700 900123',
    '+44 7700 900123',
    '0044 7700 900123',
    '+44 (0)7700 900123',
    '+44 07700 900123',
    '447700900123',
  ];
  for (const phone of ways) {
    const ledger = openLedger();
    const id = ledger.add('customer', {name: 'Ann Example', phone});
    const duplicateOf = typed =>
      customerWithContact(ledger.recordIndex, {phone: phoneField.parse(typed)})
        ?.id;
    for (const typed of ways) {
      assert.equal(duplicateOf(typed), id, `${phone}, ${typed}`);
      for (const query of [typed, `ann ${typed}`]) {
        assert.equal(
          findCustomers(ledger.recordIndex, query).length,
          1,
          `${phone}, ${query}`,
        );
      }
    }
    for (const other of ['07700 900124', '+44 7700 900124', '900123']) {
      assert.equal(duplicateOf(other), undefined, `${phone}, ${other}`);
    }
  }
});

test('any country’s code may be left off, but two codes are two numbers', () => {
  const digits = (min, max) => fc.integer({min, max}).map(String);
  fc.assert(
    fc.property(digits(1, 998), digits(1e7, 1e9), (code, national) => {
      const isSame = samePhoneAs(`00${code}${national}`);
      return (
        isSame(`0${national}`) &&
        isSame(national) &&
        !isSame(`00${Number(code) + 1}${national}`)
      );
    }),
    {seed: 8},
  );
});

test('customers are listed by name, with the archived apart', () => {
  const {recordIndex} = openDirectory().ledger;
  assert.deepEqual(namesOf(findCustomers(recordIndex, '')), [
    'émile Strauß',
    'Łukasz Wójcik',
    'Zoë O’Brien',
  ]);
  assert.deepEqual(namesOf(findCustomers(recordIndex, '', {archived: true})), [
    'Gone Away',
  ]);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text =>
      matcherFor(text)(searchKeyOf(text)),
    ),
    {seed: 8},
  );
});

test('a job is found by its customer and its title together', () => {
  const {ledger, ids} = openDirectory();
  ledger.add('job', {customerId: ids[0], title: 'Kitchen'});
  ledger.add('job', {customerId: ids[0], title: 'Porch'});
  ledger.add('job', {customerId: ids[1], title: 'Kitchen'});
  const titles = query =>
    findJobs(ledger.recordIndex, query).map(f => f.job.title);
  assert.deepEqual(titles('zoe'), ['Porch', 'Kitchen']);
  assert.deepEqual(titles('kitchen zoe'), ['Kitchen']);
  assert.deepEqual(namesOf(recentCustomers(ledger.recordIndex, 2)), [
    'Łukasz Wójcik',
    'Zoë O’Brien',
  ]);
});

test('a job is found by the number of its quote', () => {
  const ledger = openLedger();
  const [, jobId] = [ledger.addJob(), ledger.addJob()];
  const lines = [{id: 'a', description: 'Tiling', qty: 1, unitPrice: 25}];
  ledger.send('quote', ledger.add('quote', {jobId, lines}));
  assert.deepEqual(findJobs(ledger.recordIndex, 'q-0001'), [
    ledger.jobRecords(jobId),
  ]);
});

test('a new address moves enquiries and jobs with no site, and no others', () => {
  const ledger = openLedger();
  const customerId = ledger.add('customer', {name: 'A', address: 'Old'});
  const jobIds = ['Old', '', 'Elsewhere', 'Old'].map(siteAddress =>
    ledger.add('job', {customerId, title: 'Floor', siteAddress}),
  );
  ledger.add('move', {jobId: jobIds[3], to: 'complete'});
  const customer = ledger.get('customer', customerId);
  ledger.commit(customerEdits(ledger.recordIndex, customer, {address: 'New'}));
  assert.deepEqual(
    jobIds.map(id => ledger.get('job', id).siteAddress),
    ['New', 'New', 'Elsewhere', 'Old'],
  );
});

test('a site that follows its customer to a new house leaves its position behind', () => {
  const address = '1 Elm Road, Leeds';
  const latitudeAfter = changed => {
    const ledger = openLedger();
    const customerId = ledger.add('customer', {name: 'A', address});
    const jobId = ledger.add('job', {
      customerId,
      title: 'Floor',
      siteAddress: address,
      siteLat: 53.8,
      siteLng: -1.5,
    });
    const customer = ledger.get('customer', customerId);
    ledger.commit(
      customerEdits(ledger.recordIndex, customer, {address: changed}),
    );
    return ledger.get('job', jobId).siteLat;
  };
  assert.equal(latitudeAfter('Flat 2, 1 Elm Rd\nLeeds'), 53.8);
  assert.equal(latitudeAfter('9 Oak Road, Leeds'), null);
});

test('a deleted customer comes back as they were', () => {
  const {ledger, ids} = openDirectory();
  const {version, ...customer} = ledger.get('customer', ids[2]);
  const contact = {email: 'emile@example.com'};
  ledger.commit([{type: 'customer', recordId: ids[2], remove: true}]);
  assert.equal(customerWithContact(ledger.recordIndex, contact), null);
  ledger.commit([restoringEdit('customer', customer)]);
  const back = customerWithContact(ledger.recordIndex, contact);
  assert.deepEqual(back, {...customer, version: back.version});
});

test('a VAT rate and a VAT number get a warning when one comes without the other', () => {
  assert.equal(vatWarningOn({vatRate: 20, vatNumber: null}).field, 'vatNumber');
  assert.equal(vatWarningOn({vatRate: 0, vatNumber: 'GB1'}).field, 'vatRate');
  assert.equal(vatWarningOn({vatRate: 20, vatNumber: 'GB1'}), null);
  assert.equal(vatWarningOn({vatRate: 0, vatNumber: null}), null);
});
