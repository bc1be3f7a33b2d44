import assert from 'node:assert/strict';
import {test} from 'node:test';

import {documentHtml} from '../documents/index.js';
import {linesFrom} from '../documents/testing/bathroom.js';
import {extrasOfferedIn} from '../quotes/index.js';
import {messageFor} from '../sending/index.js';
import {contractorTermsOf} from './contractorTerms.js';
import {jobAccountOf} from './jobAccount.js';
import {openBilledJob} from './testing/billedJob.js';
import {splashbackLines} from './testing/splashback.js';

const CONTRACTOR = {isContractor: true, cisRate: 20, reverseCharge: true};

for (const [name, setting, costShare, expected] of [
  ['reverse charge', {}, 0.8, [0, 97, 77, 408]],
  [
    'reverse charge, CIS 30 %',
    {customer: {cisRate: 30}},
    0.8,
    [0, 97, 115.5, 369.5],
  ],
  ['an end user', {customer: {reverseCharge: false}}, 0.8, [97, 0, 77, 505]],
  [
    'a tiler with no VAT',
    {business: {vatNumber: null, vatRate: 0}},
    0.96,
    [0, 0, 73, 412],
  ],
  ['a homeowner', {customer: {isContractor: false}}, 0.8, [97, 0, 0, 582]],
]) {
  test(`the splashback, for ${name}, is paid once what is left after CIS is in`, () => {
    const job = openBilledJob({
      business: setting.business,
      customer: {...CONTRACTOR, ...setting.customer},
      quote: {lines: splashbackLines(costShare)},
    });
    const invoice = job.final();
    const {vat, reverseVat, withheld, toPay} = invoice.frozen;
    assert.deepEqual([vat, reverseVat, withheld, toPay], expected);
    const html = documentHtml(job.printable(invoice), {
      medium: 'screen',
    }).replace(/<style>.*<\/style>/s, '');
    assert.equal(
      /Reverse charge: Customer to pay the VAT/.test(html),
      reverseVat > 0,
    );
    assert.equal(/CIS/.test(html), withheld > 0);
    assert.equal(/VAT/.test(html), vat + reverseVat > 0);
    job.pay(invoice, toPay);
    job.ledger.today = '2027-01-01';
    assert.deepEqual([job.status(invoice), job.jobStatus()], ['paid', 'paid']);
  });
}

test('under CIS a deposit takes its share of the materials, and a credit gives back what was withheld', () => {
  const job = openBilledJob({
    customer: CONTRACTOR,
    quote: {lines: splashbackLines()},
  });
  const [deposit, final] = [job.early(40), job.final()];
  assert.deepEqual(
    [deposit.frozen.materials, deposit.frozen.withheld, final.frozen.withheld],
    [40, 30.8, 46.2],
  );
  assert.deepEqual(
    [deposit.frozen.reverseVat, final.frozen.reverseVat],
    [38.8, 58.2],
  );
  assert.equal(job.credit(final, 50).frozen.toPay, 40);
  job.cancellation(final);
  assert.deepEqual(
    [job.outstanding(final), job.status(final)],
    [0, 'credited'],
  );
});

const BAGS = [
  {id: 'bags', category: 'material', qty: 13, unitPrice: 26, cost: 19.5},
];
const omitLeveller = job =>
  job.variation(-338, {description: 'Leveller', supplies: BAGS});
const cisOf = ({frozen}) => [frozen.materials, frozen.withheld, frozen.toPay];

/** £2,338 net, with materials that cost £653.50. */
const openFloors = () =>
  openBilledJob({
    customer: CONTRACTOR,
    quote: {
      lines: linesFrom([
        ['Laying', 1, 'each', 1500, {category: 'labour'}],
        ['Tiles', 20, 'box', 25, {category: 'material', cost: 20}],
        ['Leveller', 13, 'bag', 26, {category: 'material', cost: 19.5}],
      ]),
    },
  });

test('the credit note for an omission names it, and takes off its own materials', () => {
  const job = openFloors();
  job.final();
  omitLeveller(job);
  const note = job.excess();
  assert.deepEqual(cisOf(note), [253.5, 16.9, 321.1]);
  assert.equal(note.lines[0].description, 'Omitted: Leveller');
  assert.equal(
    job.printable(note).statements.at(-1),
    'The CIS withheld falls by £16.90: 20 % of £84.50, after materials costing £253.50.',
  );

  job.variation(-100, {description: 'Skirting'});
  const next = job.excess();
  assert.deepEqual(cisOf(next), [0, 20, 80]);
  assert.equal(next.lines[0].description, 'Omitted: Skirting');
});

test('an extra that is taken back after the final invoice is credited with its materials', () => {
  const job = openFloors();
  const extra = job.variation(120, {materialsCost: 70});
  job.final();
  job.undo(extra);
  const note = job.excess();
  assert.deepEqual(cisOf(note), [70, 10, 110]);
  assert.equal(note.lines[0].description, 'Taken back: Box in the pipes');
});

test('an omission larger than the final invoice gives back the same CIS, against the deposit', () => {
  const job = openFloors();
  const deposit = job.early(90);
  job.final();
  omitLeveller(job);
  const note = job.excess();
  assert.equal(note.invoiceId, deposit.id);
  assert.deepEqual(cisOf(note), [253.5, 16.9, 321.1]);
});

test('omitted labour is not credited against a further invoice that withheld too little', () => {
  const job = openFloors();
  const final = job.final();
  job.variation(200, {materialsCost: 180});
  job.final();
  job.variation(-150);
  const note = job.excess();
  assert.equal(note.invoiceId, final.id);
  assert.deepEqual(cisOf(note), [0, 30, 120]);
});

test('cancelling more than an omission takes its materials, and a share of the others', () => {
  const job = openFloors();
  const final = job.final();
  omitLeveller(job);
  const note = job.credit(final, 1338, {lowersPrice: false});
  assert.deepEqual(cisOf(note), [453.5, 176.9, 1161.1]);
  assert.deepEqual(cisOf(job.final()), [200, 160, 840]);
});

test('a credit note’s materials can be typed over, whichever kind it is', () => {
  for (const lowersPrice of [true, false]) {
    const job = openFloors();
    const id = job.drafts.credit(job.final(), 338, {lowersPrice});
    job.ledger.change('invoice', id, {materialsCost: 253.5});
    assert.deepEqual(cisOf(job.send(id)), [253.5, 16.9, 321.1]);
  }
});

test('a contractor’s terms say the reverse charge only where it can apply', () => {
  const titlesOf = (customer, business) =>
    Object.values(
      contractorTermsOf(
        {...CONTRACTOR, ...customer},
        {vatNumber: 'GB123456789', vatRate: 20, ...business},
      ),
    )
      .filter(Boolean)
      .map(({title}) => title);
  const endUser = {cisRate: 30, reverseCharge: false};
  assert.deepEqual(titlesOf(), ['CIS 20 %', 'Reverse charge']);
  assert.deepEqual(titlesOf(endUser), ['CIS 30 %', 'No reverse charge']);
  assert.deepEqual(titlesOf(endUser, {vatNumber: null}), ['CIS 30 %']);
  assert.deepEqual(titlesOf({}, {vatNumber: null}), [
    'CIS 20 %',
    'Reverse charge not in use',
  ]);
});

test('under the reverse charge the quote, a change and the job ask for what is billed', () => {
  const lines = linesFrom([
    ['Tiling', 1, 'each', 1000.05],
    ['Sealing', 1, 'each', 80, {optional: true}],
  ]);
  const job = openBilledJob({
    customer: CONTRACTOR,
    quote: {lines, depositPercent: 25},
  });
  const {recordIndex, today} = job.ledger;
  const [quote] = job.jobRecords().quotes;
  const {document, statements} = job.printable(quote, 'quote');
  assert.deepEqual(statements, [
    'Reverse charge: Customer to pay the VAT to HMRC. VAT at 20 % is £200.01, and is not in the total.',
    'The agreed deposit is 25 % (£250.01).',
  ]);
  assert.match(
    messageFor(recordIndex, 'quote', quote.id, today).message,
    /It comes to £1,000\.05/,
  );
  assert.equal(extrasOfferedIn(document)[0].price, '+£80.00');
  assert.equal(job.early().total, 250.01);

  assert.match(
    job.printable(job.variation(100), 'variation').message,
    /from £1,000\.05 to £1,100\.05/,
  );
  const {price, unbilled} = jobAccountOf(job.jobRecords());
  assert.deepEqual([price.total, unbilled.total], [1100.05, 850.04]);
  assert.equal(job.final().total, 850.04);
});
