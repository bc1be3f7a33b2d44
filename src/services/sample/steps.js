// A tiler's actions as plain functions on a replica. They build both the sample business
// and the benchmark's large one, so this file must also run in Node.
import {
  basisIn,
  choicesOf,
  listedProductsOf,
  priceZone,
} from '../../../core/pricing/index.js';
import {
  draftQuoteOf,
  quoteEdits,
  quoteToPriceIn,
} from '../../../core/quotes/index.js';
import {finalInvoiceFields} from '../../../core/billing/index.js';
import {
  jobRecordsIn,
  recordIn,
  recordsIn,
} from '../../../core/records/index.js';
import {patternWasteOf} from '../../../core/tiling/index.js';

/** `today()` gives the day that each step happens on. */
export const tilersSteps = ({replica, newId, today}) => {
  const {commit} = replica;
  const recordIndex = () => replica.state().recordIndex;
  const jobRecordsOf = jobId => jobRecordsIn(recordIndex(), jobId);

  const add = async (type, fields) => {
    const recordId = newId();
    await commit([{type, recordId, fields}]);
    return recordId;
  };

  const sendAndShare = async (type, id) => {
    await replica.send(type, id, today());
    const sent = recordIn(recordIndex(), type, id);
    const {jobId, number} = sent;
    await add('activity', {jobId, documentId: id, kind: 'shared', number});
    return sent;
  };

  const price = (jobId, choices) => {
    const quote = quoteToPriceIn(recordIndex(), {jobId}, newId());
    const {changes} = priceZone(basisIn(recordIndex(), jobId), quote, choices);
    return commit(quoteEdits(quote, changes));
  };

  return {
    add,

    /** A zone's choices, from the starter list by name. */
    choose: (tile, labour, {pattern = 'straight', trim} = {}) => {
      const listed = listedProductsOf(
        recordsIn(recordIndex(), 'material'),
        recordsIn(recordIndex(), 'labourRate'),
      );
      const named = name => listed.find(product => product.name === name);
      const choices = {
        tile: named(tile),
        tiling: {pattern, jointMm: 3},
        wastePercent: patternWasteOf(pattern),
        adhesive: named('Flexible adhesive'),
        grout: named('Flexible grout'),
        trim: trim && named('Metal tile trim'),
        labour: named(labour),
      };
      return choicesOf(choices);
    },

    /** Gives the job's draft quote. `zones` are choices by zone id. */
    measureAndPrice: async ({customer, title, area, zones, scope}) => {
      const customerId = await add('customer', customer);
      const siteAddress = customer.address;
      const jobId = await add('job', {customerId, title, siteAddress});
      const areaId = await add('area', {jobId, ...area});
      for (const [zoneId, choices] of Object.entries(zones)) {
        await price(jobId, {areaId, zoneId, ...choices});
      }
      const quote = draftQuoteOf(jobRecordsOf(jobId));
      await commit([{type: 'quote', recordId: quote.id, fields: {scope}}]);
      return quote;
    },

    quote: ({id}) => sendAndShare('quote', id),

    answer: ({id: quoteId, jobId}, outcome) =>
      add('decision', {jobId, quoteId, outcome}),

    /** Gives the sent invoice. */
    finishAndInvoice: async ({jobId}) => {
      await add('move', {jobId, to: 'in_progress'});
      await add('move', {jobId, to: 'complete'});
      return sendAndShare(
        'invoice',
        await add('invoice', finalInvoiceFields(jobRecordsOf(jobId))),
      );
    },

    pay: ({id: invoiceId, jobId, total}, amount = total) =>
      add('payment', {jobId, invoiceId, amount, paidOn: today()}),
  };
};
