// Today a frozen quote or invoice records what it is for, such as the quotes that it bills.
// 0.1.0 inferred that from amounts, so this migration infers it once and stores it. It
// reads only records from before each send, so a phone that is behind the server gets the
// same result. No printed figure changes.
import {addAmounts, amountIn, materialsIn} from '../../billing/amounts.js';
import {billsIn, finalAfter, jobRecordsWithout} from '../../billing/bills.js';
import {excessOn, settledBy} from '../../billing/creditNotes.js';
import {materialsCostOf, priceVariationsOn} from '../../billing/jobAccount.js';
import {signedVariation} from '../../billing/variations.js';
import {less, percentOf, sumOf} from '../../money/pennies.js';
import {chargedRateOf} from '../../money/reverseCharge.js';
import {netOfGross} from '../../money/vat.js';
import {quotedWorkOf} from '../../quotes/acceptance.js';
import {pricedWithExtras} from '../../quotes/extras.js';
import {quotesAddedToBy} from '../../quotes/quoteStatus.js';
import {RECORD_TYPES} from '../../records/types/index.js';

const TYPES = ['quote', 'invoice', 'decision', 'variation', 'undo', 'move'];
const MOST_EXTRAS = 6;
const QUEUED = 2 ** 50;

const BLANK_INVOICE = {
  changeId: null,
  retentionPercent: null,
  releaseDays: null,
  exchangeRate: null,
  share: null,
  credited: null,
  quoteIds: [],
  agreedNet: null,
  difference: 0,
  differenceInMaterials: 0,
  materialsTypedOver: 0,
  settles: [],
};

export const isOldDocument = frozen => !(frozen.addsTo ?? frozen.quoteIds);

// If no net amount gave exactly the deposit's percentage of the gross total, 0.1.0 used the
// percentage of the net. Record those deposits as they were printed.
const statedDepositsOf = document => {
  const {depositPercent, lines} = document;
  const rate = chargedRateOf(document);
  const grossOf = net => sumOf([net, percentOf(net, rate)]);
  const stated = lines
    .filter(line => line.optional && depositPercent > 0)
    .slice(0, MOST_EXTRAS)
    .reduce((sets, {id}) => [...sets, ...sets.map(set => [...set, id])], [[]])
    .flatMap(extraIds => {
      const {subtotal, total} =
        extraIds.length > 0 ? pricedWithExtras(document, extraIds) : document;
      const share = percentOf(total, depositPercent);
      return grossOf(netOfGross(share, rate)) === share
        ? []
        : [[total, grossOf(percentOf(subtotal, depositPercent))]];
    });
  return stated.length > 0 ? Object.fromEntries(stated) : null;
};

const billedByFinal = (jobRecords, record, document) => {
  const {billOf, active} = billsIn(jobRecords.invoices);
  const {billedBefore, lines, baseNet} = document;
  const own = billOf(record.revisionOf ?? record.id);
  const bills = billedBefore.flatMap(({id}) => billOf(id) ?? []);
  const quoted = quotedWorkOf(jobRecords);
  // In 0.1.0 a follow-up invoice repeated the previous invoice's lines, including any edits
  // to their prices.
  const repeated = priceVariationsOn(jobRecords, bills).filter(
    ({invoice}) => invoice,
  );
  const {quoteIds, agreedNet} =
    own && finalAfter(own, active)
      ? own.invoice.frozen
      : {
          quoteIds: quoted?.quoteIds ?? [],
          agreedNet: quoted && sumOf([quoted.baseNet, amountIn(repeated)]),
        };
  const listed = jobRecords.variations.filter(({id}) =>
    document.changes.some(each => each.id === id),
  );
  const workedOut = less(
    materialsCostOf(lines, listed.map(signedVariation), bills),
    addAmounts(billedBefore).materials,
  );
  const isTyped = document.cisRate !== null && record.materialsCost !== null;
  return {
    quoteIds,
    agreedNet,
    difference: less(baseNet, agreedNet ?? baseNet),
    differenceInMaterials: quoted
      ? less(
          materialsIn(lines),
          sumOf([
            materialsIn(quoted.lines),
            ...repeated.map(each => each.materials),
          ]),
        )
      : 0,
    materialsTypedOver: isTyped ? less(document.materials, workedOut) : 0,
  };
};

// A credit note for all that was left of its invoice cancelled it, and so settled no variations.
const settledByCredit = (
  jobRecords,
  record,
  {lowersPrice, subtotal, left},
) => ({
  settles:
    lowersPrice || subtotal === left?.subtotal
      ? []
      : settledBy(
          excessOn(jobRecordsWithout(jobRecords, record)),
          subtotal,
        ).map(({id, amount}) => ({id, amount})),
});

/**
 * The fields that an old `document` lacks, worked out from its job's records at the
 * time of the send.
 */
const recordedFor = (type, jobRecords, record, document) => {
  if (type === 'quote') {
    return {addsTo: [], statedDeposits: statedDepositsOf(document)};
  }
  const byKind = {final: billedByFinal, credit: settledByCredit}[document.kind];
  return {
    ...BLANK_INVOICE,
    ...(byKind?.(jobRecords, record, document) ?? {
      quoteIds: quotedWorkOf(jobRecords)?.quoteIds ?? [],
    }),
  };
};

/**
 * Whether a document frozen by 0.1.0 would give wrong totals without the fields that
 * today's app records.
 */
export const lacksWhatItBills = (type, jobRecords, record, document) => {
  const recorded = recordedFor(type, jobRecords, record, document);
  return type === 'quote'
    ? Boolean(recorded.statedDeposits) ||
        quotesAddedToBy(jobRecords, record).length > 0
    : Boolean(
        recorded.difference ||
        recorded.materialsTypedOver ||
        recorded.settles.length,
      );
};

const placeOf = ({sentOrder, order}) => sentOrder ?? order;

/** Builds up each job's records one at a time, to replay its history in order. */
const openJobHistories = () => {
  const recordsByJob = new Map();
  const empty = Object.fromEntries(
    TYPES.map(type => [RECORD_TYPES[type].collection, []]),
  );
  const jobRecordsOf = jobId => recordsByJob.get(jobId) ?? empty;
  const add = (type, record) => {
    const [jobRecords, {collection}] = [
      jobRecordsOf(record.jobId),
      RECORD_TYPES[type],
    ];
    recordsByJob.set(record.jobId, {
      ...jobRecords,
      [collection]: [...jobRecords[collection], record],
    });
  };
  return {jobRecordsOf, add};
};

const readRecord = ({type, id, fields}) => ({
  ...RECORD_TYPES[type].defaults,
  ...fields,
  id,
});

const replayed = records => {
  const recordsByJob = openJobHistories();
  const upgraded = new Map();
  const history = records
    .filter(
      ({type, fields, removed}) =>
        !removed &&
        TYPES.includes(type) &&
        (fields.frozen || !RECORD_TYPES[type].isDraft),
    )
    .sort((a, b) => placeOf(a.fields) - placeOf(b.fields));
  for (const stored of history) {
    const record = readRecord(stored);
    const {frozen, lines, jobId} = record;
    if (frozen && isOldDocument(frozen)) {
      record.frozen = {
        ...frozen,
        ...recordedFor(stored.type, recordsByJob.jobRecordsOf(jobId), record, {
          ...frozen,
          lines,
        }),
      };
      upgraded.set(stored, {
        ...stored,
        fields: {...stored.fields, frozen: record.frozen},
      });
    }
    recordsByJob.add(stored.type, record);
  }
  return {
    recordsByJob,
    records: records.map(each => upgraded.get(each) ?? each),
  };
};

export const withWhatIsBilled = records => replayed(records).records;

/** Adds the same fields to the documents waiting in a device's queue. */
export const queueWithWhatIsBilled = (records, queue) => {
  const {recordsByJob} = replayed(records);
  const known = new Map(
    records
      .filter(({type}) => TYPES.includes(type))
      .map(each => [`${each.type} ${each.id}`, readRecord(each)]),
  );
  // Under 0.1.0, accepting a second quote replaced the first. Today it adds to it, so only
  // unanswered quotes get the new rule.
  const answered = new Set(
    queue.map(({body}) => body.type === 'decision' && body.fields?.quoteId),
  );
  return queue.map(entry => {
    const {type, recordId: id, fields, document, number} = entry.body;
    if (!TYPES.includes(type)) {
      return entry;
    }
    const order = QUEUED + entry.position;
    const before = known.get(`${type} ${id}`);
    const record = {
      ...(before ?? readRecord({type, id, fields: {order}})),
      ...fields,
    };
    known.set(`${type} ${id}`, record);
    if (!document) {
      if (fields && !before && !RECORD_TYPES[type].isDraft) {
        recordsByJob.add(type, record);
      }
      return entry;
    }
    const jobRecords = recordsByJob.jobRecordsOf(record.jobId);
    const recorded = isOldDocument(document) && {
      ...recordedFor(type, jobRecords, record, document),
      ...(type === 'quote' &&
        !answered.has(id) && {addsTo: quotesAddedToBy(jobRecords, record)}),
    };
    const frozen = {...document, ...recorded};
    if (!record.frozen) {
      recordsByJob.add(type, {
        ...record,
        ...frozen,
        number,
        sentOrder: order,
        frozen,
      });
    }
    return {...entry, body: {...entry.body, document: frozen}};
  });
};
