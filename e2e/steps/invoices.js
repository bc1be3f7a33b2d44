// Billing a job and getting paid, as a tiler does it. `sendDraft` sends an invoice too.
import assert from 'node:assert/strict';
import {EXAMPLE_CUSTOMER} from '../../core/documents/testing/bathroom.js';
import {fillIn} from './forms.js';

export const invoicePath = invoiceId =>
  `/?screen=InvoiceEditor&invoiceId=${invoiceId}`;

/** Each phrase is in a PDF's text or a message, however it is spaced. */
export const assertSays = (text, ...phrases) => {
  const flat = text.replace(/\s+/g, ' ');
  phrases.forEach(phrase =>
    assert.ok(flat.includes(phrase), `"${phrase}" is not in: ${flat}`),
  );
};

/** A job with its quote accepted, made over HTTP. */
export const acceptedJob = async (account, {customer, job, quote}) => {
  const customerId = await account.add('customer', {
    ...EXAMPLE_CUSTOMER,
    ...customer,
  });
  const jobId = await account.add('job', {
    customerId,
    title: 'Family bathroom',
    ...job,
  });
  const quoteId = await account.add('quote', {jobId, ...quote});
  await account.send('quote', quoteId);
  await account.add('decision', {jobId, quoteId, outcome: 'accepted'});
  return {customerId, jobId, quoteId};
};

/** Waits for a row of totals, such as `seeTotal(phone, 'Outstanding', '£230.00')`. */
export const seeTotal = (phone, label, amount) =>
  phone.page
    .getByRole('group', {name: `${label} ${amount}`, exact: true})
    .first()
    .waitFor();

/** One tap, from an accepted quote or from Job Detail. */
export const createInvoice = async phone => {
  await phone.tap(/^Create invoice/);
  await phone.see('Draft invoice');
};

/** One tap, where the accepted quote asks for a deposit. */
export const billDeposit = async phone => {
  await phone.tap(/^Bill the deposit/);
  await phone.see('Draft deposit invoice');
};

/** From a sent invoice. `isQueried` expects the question about an overpayment or a repeat. */
export const recordPayment = async (
  phone,
  amount,
  {method, note, isQueried} = {},
) => {
  await phone.tap('Record payment');
  await fillIn(phone, {Amount: amount, 'Note (optional)': note});
  if (method) {
    await phone.tap(method);
  }
  await phone.tap('Save payment');
  if (isQueried) {
    await phone.tap('Record it');
  }
  await phone.control('Save payment').waitFor({state: 'detached'});
};

export const markPaid = async phone => {
  await phone.tap('Mark paid');
  await phone.control('Mark paid').waitFor({state: 'detached'});
};

/** From Job Detail. */
export const addChange = async (
  phone,
  description,
  price,
  {isOmission} = {},
) => {
  await phone.tap(/^Add a change/);
  if (isOmission) {
    await phone.tap('Omission');
  }
  await fillIn(phone, {'What has changed': description, Price: price});
  await phone.tap('Save change');
  await phone.control('Save change').waitFor({state: 'detached'});
};

/** From a sent invoice to its draft credit note. `amount` includes any VAT. */
export const startCreditNote = async (phone, amount) => {
  await phone.tap('Lower the price');
  await phone.fill('Amount', amount);
  await phone.tap('Create credit note');
  await phone.see('Draft credit note');
};
