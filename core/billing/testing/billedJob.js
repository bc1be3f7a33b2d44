// A job to bill in tests, worked through the edits that the screens make.
import {printableFor} from '../../documents/index.js';
import {linesFrom} from '../../documents/testing/bathroom.js';
import {jobStatus} from '../../jobs/index.js';
import {undoEdit} from '../../records/index.js';
import {freezeDraft, sendProblem} from '../../sending/index.js';
import {openLedger} from '../../testing/ledger.js';
import {
  cancellationFields,
  creditNoteFields,
  excessCreditFields,
} from '../creditNotes.js';
import {
  earlyInvoiceFields,
  finalInvoiceFields,
  invoiceRevisionEdit,
} from '../drafts.js';
import {invoiceStatus, outstandingOn} from '../invoiceStatus.js';
import {paymentEdits} from '../payments.js';
import {takingsIn} from '../takings.js';
import {variationEdit} from '../variationPrintable.js';

export const oneLine = unitPrice =>
  linesFrom([['Tiling', 1, 'each', unitPrice]]);

/** With a `quote`, the job starts with it accepted. Each send gives the sent record. */
export const openBilledJob = ({
  business,
  customer,
  job,
  quote,
  ledger = openLedger(business),
} = {}) => {
  const jobId = ledger.addJob(job, customer);
  const jobRecords = () => ledger.jobRecords(jobId);
  const get = id => ledger.get('invoice', id);
  const draft = fields => ledger.add('invoice', {jobId, ...fields});
  const send = id => get(ledger.send('invoice', id).recordId);
  const portion = (value, basis) => ({portion: {basis, value}});
  const sendQuote = fields => {
    const quoteId = ledger.add('quote', {jobId, ...fields});
    ledger.send('quote', quoteId);
    return ledger.get('quote', quoteId);
  };
  const acceptSent = quoted => {
    ledger.add('decision', {jobId, quoteId: quoted.id, outcome: 'accepted'});
    return quoted;
  };
  const accept = fields => acceptSent(sendQuote(fields));
  const drafts = {
    final: more => draft({...finalInvoiceFields(jobRecords()), ...more}),
    early: (value, basis = 'percent') =>
      draft({
        ...earlyInvoiceFields(jobRecords()),
        ...(value !== undefined && portion(value, basis)),
      }),
    credit: (invoice, value, {basis = 'net', lowersPrice = true} = {}) =>
      draft(creditNoteFields(invoice, {lowersPrice, ...portion(value, basis)})),
    cancellation: invoice => draft(cancellationFields(invoice)),
    excess: variation => draft(excessCreditFields(jobRecords(), variation?.id)),
    revision: (invoice, changed = {}) => {
      const edit = invoiceRevisionEdit(jobRecords(), invoice, ledger.newId());
      ledger.commit([edit, {...edit, fields: changed}]);
      return edit.recordId;
    },
  };
  if (quote) {
    accept(quote);
  }

  return {
    ...{
      ledger,
      jobId,
      jobRecords,
      get,
      draft,
      drafts,
      send,
      accept,
      sendQuote,
      acceptSent,
    },
    /** Sends and accepts a revision of the job's first quote. */
    acceptRevision: fields =>
      accept({...fields, revisionOf: jobRecords().quotes[0].id}),
    ...Object.fromEntries(
      Object.entries(drafts).map(([name, start]) => [
        name,
        (...given) => send(start(...given)),
      ]),
    ),
    refusalOf: id =>
      sendProblem(ledger.recordIndex, 'invoice', get(id), ledger.today),
    queryOn: (type, id) => ledger.queriesOn(type, ledger.get(type, id))[0],
    /** Freezes a draft now, as a phone with no signal does. Call the result to sync it. */
    sendOffline: recordId => {
      const {document} = freezeDraft(
        ledger.recordIndex,
        'invoice',
        get(recordId),
        ledger.today,
      );
      const posted = JSON.parse(JSON.stringify(document));
      return () =>
        get(
          ledger.trySend({type: 'invoice', recordId, document: posted}).reply
            .recordId,
        );
    },
    variation: (price, more) => {
      const fields = {
        jobId,
        description: 'Box in the pipes',
        price: Math.abs(price),
        isOmission: price < 0,
        agreedOn: ledger.today,
        agreedBy: 'Example Customer',
        ...more,
      };
      const edit = variationEdit(ledger.recordIndex, fields, ledger.newId());
      ledger.commit([edit]);
      return ledger.get('variation', edit.recordId);
    },
    pay: (invoice, amount, more) => {
      const fields = {paidOn: ledger.today, ...more};
      const [edit] = paymentEdits([{invoice, amount}], fields, ledger.newId);
      ledger.commit([edit]);
      return ledger.get('payment', edit.recordId);
    },
    undo: event => ledger.commit([undoEdit(event)]),
    status: invoice =>
      invoiceStatus(jobRecords(), get(invoice.id), ledger.today),
    outstanding: invoice => outstandingOn(jobRecords(), invoice),
    jobStatus: () => jobStatus(jobRecords()),
    takings: () => takingsIn(ledger.recordIndex, ledger.today),
    printable: (record, type = 'invoice') =>
      printableFor(ledger.recordIndex, type, record.id, ledger.today),
  };
};

export const totalsOf = ({subtotal, vat, total}) => [subtotal, vat, total];
