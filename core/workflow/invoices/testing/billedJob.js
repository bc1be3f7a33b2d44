// A job to bill in tests, worked through the edits that the screens make.
import {linesFrom} from '../../../documents/testing/bathroom.js';
import * as core from '../../../index.js';
import {openLedger} from '../../../testing/ledger.js';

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
  const file = () => ledger.file(jobId);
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
    final: more => draft({...core.finalInvoiceFields(file()), ...more}),
    early: (value, basis = 'percent') =>
      draft({
        ...core.earlyInvoiceFields(file()),
        ...(value !== undefined && portion(value, basis)),
      }),
    credit: (invoice, value, {basis = 'net', lowersPrice = true} = {}) =>
      draft(
        core.creditNoteFields(invoice, {lowersPrice, ...portion(value, basis)}),
      ),
    cancellation: invoice => draft(core.cancellationFields(invoice)),
    excess: change => draft(core.excessCreditFields(file(), change?.id)),
    revision: (invoice, changed = {}) => {
      const edit = core.invoiceRevisionEdit(file(), invoice, ledger.newId());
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
      file,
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
      accept({...fields, revisionOf: file().quotes[0].id}),
    ...Object.fromEntries(
      Object.entries(drafts).map(([name, start]) => [
        name,
        (...given) => send(start(...given)),
      ]),
    ),
    refusalOf: id =>
      core.sendProblem(ledger.books, 'invoice', get(id), ledger.today),
    queryOn: (type, id) => ledger.queriesOn(type, ledger.get(type, id))[0],
    /** Freezes a draft now, as a phone with no signal does. Call the result to sync it. */
    sendOffline: recordId => {
      const {document} = core.freezeDraft(
        ledger.books,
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
    change: (price, more) => {
      const fields = {
        jobId,
        description: 'Box in the pipes',
        price: Math.abs(price),
        isOmission: price < 0,
        agreedOn: ledger.today,
        agreedBy: 'Example Customer',
        ...more,
      };
      const edit = core.variationEdit(ledger.books, fields, ledger.newId());
      ledger.commit([edit]);
      return ledger.get('variation', edit.recordId);
    },
    pay: (invoice, amount, more) => {
      const fields = {paidOn: ledger.today, ...more};
      const [edit] = core.paymentEdits(
        [{invoice, amount}],
        fields,
        ledger.newId,
      );
      ledger.commit([edit]);
      return ledger.get('payment', edit.recordId);
    },
    undo: fact => ledger.commit([core.undoEdit(fact)]),
    status: invoice =>
      core.invoiceStatus(file(), get(invoice.id), ledger.today),
    outstanding: invoice => core.outstandingOn(file(), invoice),
    jobStatus: () => core.jobStatus(file()),
    takings: () => core.takingsIn(ledger.books, ledger.today),
    printable: (record, type = 'invoice') =>
      core.printableFor(ledger.books, type, record.id, ledger.today),
  };
};

export const totalsOf = ({subtotal, vat, total}) => [subtotal, vat, total];
