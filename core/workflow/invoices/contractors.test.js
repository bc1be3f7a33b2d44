import assert from 'node:assert/strict';
import {test} from 'node:test';

import {linesFrom} from '../../documents/testing/bathroom.js';
import * as core from '../../index.js';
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
    const html = core
      .documentHtml(job.printable(invoice), {
        medium: 'screen',
      })
      .replace(/<style>.*<\/style>/s, '');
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

test('under the reverse charge the quote, a change and the job ask for what is billed', () => {
  const lines = linesFrom([
    ['Tiling', 1, 'each', 1000.05],
    ['Sealing', 1, 'each', 80, {optional: true}],
  ]);
  const job = openBilledJob({
    customer: CONTRACTOR,
    quote: {lines, depositPercent: 25},
  });
  const {books, today} = job.ledger;
  const [quote] = job.file().quotes;
  const {document, statements} = job.printable(quote, 'quote');
  assert.deepEqual(statements, [
    'Reverse charge: Customer to pay the VAT to HMRC. VAT at 20 % is £200.01, and is not in the total.',
    'A deposit of 25 % (£250.01) is invoiced when you accept.',
  ]);
  assert.match(
    core.messageFor(books, 'quote', quote.id, today).message,
    /It comes to £1,000\.05/,
  );
  assert.equal(core.extrasOfferedIn(document)[0].price, '+£80.00');
  assert.equal(job.early().total, 250.01);

  assert.match(
    job.printable(job.change(100), 'variation').message,
    /from £1,000\.05 to £1,100\.05/,
  );
  const {price, unbilled} = core.jobAccountOf(job.file());
  assert.deepEqual([price.total, unbilled.total], [1100.05, 850.04]);
  assert.equal(job.final().total, 850.04);
});
