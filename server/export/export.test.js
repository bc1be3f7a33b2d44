import assert from 'node:assert/strict';
import {test} from 'node:test';
import {unzipSync} from 'fflate';
import {
  cancellationFields,
  creditNoteFields,
} from '../../core/billing/index.js';
import {sentDocumentOf} from '../../core/records/index.js';
import {
  addDraft,
  addJob,
  bodyOf,
  plainPicture,
  recordOf,
  serverFor,
  TILES,
} from '../testing/index.js';

const exportOf = async owner => {
  const files = unzipSync(await bodyOf(owner.get('/account/export')));
  return {files, textOf: name => Buffer.from(files[name]).toString()};
};

/** The rows of a CSV file whose cells hold no comma, by heading. */
const rowsOf = csv => {
  const [headings, ...rows] = csv
    .slice(1)
    .trim()
    .split('\r\n')
    .map(row => row.split(','));
  return rows.map(cells =>
    Object.fromEntries(
      cells.map((cell, at) => [headings[at].slice(1, -1), cell]),
    ),
  );
};

test('the spreadsheets hold what stands, with no cell that would run', async t => {
  const owner = await (await serverFor(t)).signUp();
  await owner.change('business', owner.businessId, {vatRate: 20});
  const jobId = await addJob(owner, {title: '@Café "hall"'}, {name: '=1+2;=3'});
  const firstId = await addDraft(owner, 'invoice', jobId);
  await owner.send('invoice', firstId);
  const pay = amount =>
    owner.add('payment', {
      jobId,
      invoiceId: firstId,
      amount,
      paidOn: '2026-10-02',
    });
  await pay(100);
  await owner.add('undo', {jobId, factId: await pay(55)});
  const revisionId = await owner.add('invoice', {
    jobId,
    revisionOf: firstId,
    lines: [{...TILES, qty: 12}],
  });
  await owner.send('invoice', revisionId);
  await addDraft(owner, 'invoice');

  const {textOf} = await exportOf(owner);
  assert.equal(textOf('invoices.csv')[0], '\ufeff');
  const [invoice, ...others] = rowsOf(textOf('invoices.csv'));
  assert.deepEqual(others, []);
  const wanted = {
    Number: '"INV-0001-2"',
    Issued: `"${(await recordOf(owner, 'invoice', revisionId)).issuedAt}"`,
    Customer: `"'=1+2;=3"`,
    Job: `"'@Café ""hall"""`,
    Supplied: `"${(await recordOf(owner, 'invoice', revisionId)).suppliedOn}"`,
    'CIS materials': '',
    Net: '300.00',
    VAT: '60.00',
    Total: '360.00',
    Paid: '100.00',
    Outstanding: '260.00',
  };
  assert.deepEqual(invoice, {...invoice, ...wanted});
  assert.deepEqual(
    rowsOf(textOf('payments.csv')).map(({Date, Invoice, Amount}) => [
      Date,
      Invoice,
      Amount,
    ]),
    [['"2026-10-02"', '"INV-0001"', '100.00']],
  );
});

test('credit notes and refunds are negative, and CIS and reverse charge have their columns', async t => {
  const owner = await (await serverFor(t)).signUp();
  await owner.change('business', owner.businessId, {
    vatRate: 20,
    vatNumber: 'GB000000000',
  });
  const jobId = await addJob(owner, {}, {isContractor: true});
  const invoiceId = await owner.add('invoice', {
    jobId,
    lines: [TILES],
    cisRate: 20,
    materialsCost: 75,
    reverseCharge: true,
  });
  await owner.send('invoice', invoiceId);
  await owner.add('payment', {
    jobId,
    invoiceId,
    amount: 235,
    paidOn: '2026-10-02',
  });
  await owner.send(
    'invoice',
    await owner.add(
      'invoice',
      cancellationFields(await recordOf(owner, 'invoice', invoiceId)),
    ),
  );
  await owner.add('payment', {
    jobId,
    invoiceId,
    amount: 235,
    paidOn: '2026-10-03',
    isRefund: true,
  });

  const {textOf} = await exportOf(owner);
  const columns = [
    'Number',
    'Credits',
    'Net',
    'VAT',
    'Reverse charge VAT',
    'CIS materials',
    'CIS withheld',
    'To pay',
    'Credited',
    'Paid',
    'Outstanding',
  ];
  assert.deepEqual(
    rowsOf(textOf('invoices.csv')).map(row =>
      columns.map(name => row[name]).join(),
    ),
    [
      '"INV-0001",,275.00,0.00,55.00,75.00,40.00,235.00,235.00,0.00,0.00',
      '"CN-0001","INV-0001",-275.00,0.00,-55.00,-75.00,-40.00,-235.00,-235.00,0.00,0.00',
    ],
  );
  assert.deepEqual(
    rowsOf(textOf('payments.csv')).map(({Amount}) => Amount),
    ['235.00', '-235.00'],
  );
});

test('a row that holds credit adds across, and a credit note names its invoice’s row', async t => {
  const owner = await (await serverFor(t)).signUp();
  const jobId = await addJob(owner);
  const send = async fields => {
    const id = await owner.add('invoice', {jobId, ...fields});
    await owner.send('invoice', id);
    return recordOf(owner, 'invoice', id);
  };
  const lines = [{...TILES, qty: 1, unitPrice: 1050}];
  const first = await send({lines});
  await owner.add('payment', {
    jobId,
    invoiceId: first.id,
    amount: 1050,
    paidOn: '2026-10-02',
  });
  await send(creditNoteFields(first, {portion: {basis: 'net', value: 150}}));
  await send({lines, revisionOf: first.id});

  const columns = [
    'Number',
    'Credits',
    'To pay',
    'Credited',
    'Paid',
    'Outstanding',
    'Held as credit',
  ];
  assert.deepEqual(
    rowsOf((await exportOf(owner)).textOf('invoices.csv')).map(row =>
      columns.map(name => row[name]).join(),
    ),
    [
      '"CN-0001","INV-0001-2",-150.00,-150.00,0.00,0.00,0.00',
      '"INV-0001-2",,1050.00,150.00,1050.00,0.00,150.00',
    ],
  );
});

test('an invoice that two phones both sent is counted once', async t => {
  const owner = await (await serverFor(t)).signUp();
  const jobId = await addJob(owner);
  const [first, second] = [
    await addDraft(owner, 'invoice', jobId),
    await addDraft(owner, 'invoice', jobId),
  ];
  await owner.send('invoice', first);
  await owner.send('invoice', second, {
    document: sentDocumentOf(await recordOf(owner, 'invoice', first)),
  });
  const rows = rowsOf((await exportOf(owner)).textOf('invoices.csv'));
  assert.deepEqual(
    rows.map(({Total, Outstanding, Status}) => [Total, Outstanding, Status]),
    [
      ['275.00', '275.00', '"sent"'],
      ['', '0.00', '"double"'],
    ],
  );
});

test('the export holds every record and picture, under safe names', async t => {
  const owner = await (await serverFor(t)).signUp();
  const jobId = await addJob(owner, {title: '../En-suite: Zoë/2'});
  await bodyOf(
    owner.upload(await plainPicture().jpeg().toBuffer(), {
      id: 'wall',
      jobId,
      kind: 'after',
    }),
  );
  await owner.add('photo', {jobId, storageKey: 'still-on-the-phone'});
  await bodyOf(
    owner.upload(await plainPicture().png().toBuffer(), {id: 'fern'}),
  );
  await owner.change('business', owner.businessId, {logoKey: 'fern'});

  const {files, textOf} = await exportOf(owner);
  const photo = 'photos/En-suite Zoë 2 - Ann Example/1 after wall.jpg';
  assert.deepEqual(Object.keys(files), [
    'invoices.csv',
    'payments.csv',
    'records.json',
    'logos/fern.png',
    photo,
  ]);
  assert.deepEqual(
    Buffer.from(files[photo]),
    await bodyOf(owner.get('/photos/wall')),
  );
  const exported = JSON.parse(textOf('records.json'));
  assert.equal(
    Object.values(exported).flat().length,
    (await owner.pull()).records.length,
  );
  assert.deepEqual(exported.job, await owner.records('job'));
});
