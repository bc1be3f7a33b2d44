import assert from 'node:assert/strict';
import {daysBetween, formatLongDay} from '../../../core/calendar/index.js';
import {addHallJob, openHallJob, TILES} from '../hallJob.js';

const LABOUR = {
  id: 'labour',
  description: 'Laying',
  qty: 1.15,
  unit: 'day',
  unitPrice: 42.5,
};

const figuresOf = ({lines, subtotal, vat, total}) => ({
  lines: lines.map(line => [line.description, line.qty, line.lineTotal]),
  sums: [subtotal, vat, total],
});

export const acceptToInvoice = {
  number: 5,
  name: 'Accept to invoice: lines and totals match, and it is due after the payment terms',
  run: async ({signUp, open}) => {
    const account = await signUp({paymentTermsDays: 21});
    const jobId = await addHallJob(account);
    await account.send(
      'quote',
      await account.add('quote', {jobId, lines: [TILES, LABOUR]}),
    );
    const phone = await open({account});
    await openHallJob(phone);
    await phone.tap('Record the answer');
    await phone.tap('Mark accepted');
    await phone.tap(/^Create invoice/);
    await phone.see('Draft invoice');
    await phone.tap('Send');
    const {text} = await phone.shared(() => phone.tap('Send INV-0001'));

    const [[quote], [invoice]] = await Promise.all(
      ['quote', 'invoice'].map(account.records),
    );
    assert.deepEqual(figuresOf(invoice), figuresOf(quote));
    assert.deepEqual(figuresOf(invoice).sums, [323.88, 64.78, 388.66]);
    assert.equal(daysBetween(invoice.issuedAt, invoice.dueAt), 21);
    for (const part of ['£388.66', formatLongDay(invoice.dueAt)]) {
      assert.ok(text.includes(part), `${part} is not in the PDF`);
    }
  },
};
