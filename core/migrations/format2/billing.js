// 0.1.0 worked out from amounts what each quote and invoice was for. This writes that into the
// frozen copy, once. It reads only what came before each send, so a phone that is behind the
// server comes to the same answer. No printed figure changes.
import {less, percentOf, sumOf} from '../../money/pennies.js';
import {netOfGross} from '../../money/vat.js';
import {RECORD_TYPES} from '../../records/types/index.js';
import {
  addAmounts,
  amountIn,
  materialsIn,
} from '../../workflow/invoices/amounts.js';
import {
  billsIn,
  fileBeside,
  finalAfter,
} from '../../workflow/invoices/bills.js';
import {changeOf} from '../../workflow/invoices/changes.js';
import {excessOn, settledBy} from '../../workflow/invoices/creditNotes.js';
import {
  materialsCostOf,
  priceChangesOn,
} from '../../workflow/invoices/jobAccount.js';
import {quotedWorkOf} from '../../workflow/quotes/acceptance.js';
import {pricedWithExtras} from '../../workflow/quotes/extras.js';
import {quotesAddedToBy} from '../../workflow/quotes/quoteStatus.js';
import {chargedRateOf} from '../../workflow/reverseCharge.js';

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

// Where no net came to a deposit's share of the total, 0.1.0 took the share of the net.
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

const billedByFinal = (file, record, document) => {
  const {billOf, standing} = billsIn(file.invoices);
  const {billedBefore, lines, baseNet} = document;
  const own = billOf(record.revisionOf ?? record.id);
  const bills = billedBefore.flatMap(({id}) => billOf(id) ?? []);
  const quoted = quotedWorkOf(file);
  // A further invoice repeated the lines of the one before, with any difference in them.
  const repeated = priceChangesOn(file, bills).filter(({invoice}) => invoice);
  const {quoteIds, agreedNet} =
    own && finalAfter(own, standing)
      ? own.invoice.frozen
      : {
          quoteIds: quoted?.quoteIds ?? [],
          agreedNet: quoted && sumOf([quoted.baseNet, amountIn(repeated)]),
        };
  const listed = file.variations.filter(({id}) =>
    document.changes.some(each => each.id === id),
  );
  const workedOut = less(
    materialsCostOf(lines, listed.map(changeOf), bills),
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

// One that took all that was left of its invoice cancelled it.
const settledByCredit = (file, record, {lowersPrice, subtotal, left}) => ({
  settles:
    lowersPrice || subtotal === left?.subtotal
      ? []
      : settledBy(excessOn(fileBeside(file, record)), subtotal).map(
          ({id, amount}) => ({id, amount}),
        ),
});

/** What an old `document` did not record, given its job's `file` as it was at the send. */
const recordedFor = (type, file, record, document) => {
  if (type === 'quote') {
    return {addsTo: [], statedDeposits: statedDepositsOf(document)};
  }
  const byKind = {final: billedByFinal, credit: settledByCredit}[document.kind];
  return {
    ...BLANK_INVOICE,
    ...(byKind?.(file, record, document) ?? {
      quoteIds: quotedWorkOf(file)?.quoteIds ?? [],
    }),
  };
};

/** Whether a document that 0.1.0 froze would count wrongly without what today's app records. */
export const lacksWhatItBills = (type, file, record, document) => {
  const recorded = recordedFor(type, file, record, document);
  return type === 'quote'
    ? Boolean(recorded.statedDeposits) ||
        quotesAddedToBy(file, record).length > 0
    : Boolean(
        recorded.difference ||
        recorded.materialsTypedOver ||
        recorded.settles.length,
      );
};

const placeOf = ({sentOrder, order}) => sentOrder ?? order;

/** Each job's history, to be added to in the order that it happened. */
const openFiles = () => {
  const files = new Map();
  const empty = Object.fromEntries(
    TYPES.map(type => [RECORD_TYPES[type].shelf, []]),
  );
  const fileOf = jobId => files.get(jobId) ?? empty;
  const add = (type, record) => {
    const [file, {shelf}] = [fileOf(record.jobId), RECORD_TYPES[type]];
    files.set(record.jobId, {...file, [shelf]: [...file[shelf], record]});
  };
  return {fileOf, add};
};

const readRecord = ({type, id, fields}) => ({
  ...RECORD_TYPES[type].defaults,
  ...fields,
  id,
});

const replayed = records => {
  const files = openFiles();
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
        ...recordedFor(stored.type, files.fileOf(jobId), record, {
          ...frozen,
          lines,
        }),
      };
      upgraded.set(stored, {
        ...stored,
        fields: {...stored.fields, frozen: record.frozen},
      });
    }
    files.add(stored.type, record);
  }
  return {files, records: records.map(each => upgraded.get(each) ?? each)};
};

export const withWhatIsBilled = records => replayed(records).records;

/** A device's queue, with the same recorded on each document that is waiting to go. */
export const queueWithWhatIsBilled = (records, queue) => {
  const {files} = replayed(records);
  const known = new Map(
    records
      .filter(({type}) => TYPES.includes(type))
      .map(each => [`${each.type} ${each.id}`, readRecord(each)]),
  );
  // A quote that was accepted under 0.1.0 replaced the earlier one. One still unanswered adds to it.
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
        files.add(type, record);
      }
      return entry;
    }
    const file = files.fileOf(record.jobId);
    const recorded = isOldDocument(document) && {
      ...recordedFor(type, file, record, document),
      ...(type === 'quote' &&
        !answered.has(id) && {addsTo: quotesAddedToBy(file, record)}),
    };
    const frozen = {...document, ...recorded};
    if (!record.frozen) {
      files.add(type, {...record, ...frozen, number, sentOrder: order, frozen});
    }
    return {...entry, body: {...entry.body, document: frozen}};
  });
};
