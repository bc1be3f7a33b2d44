// What a draft invoice or credit note would say if it were sent today. Each records
// what it bills: the quotes, the changes, and the earlier invoices that it takes off.
import isEqual from 'fast-deep-equal';

import {addDays, dayAt} from '../calendar/index.js';
import {LARGEST_NUMBER} from '../money/parseAmount.js';
import {less, sumOf, toPenny} from '../money/pennies.js';
import {priceLines} from '../money/priceLines.js';
import {chargedRateOf, mayReverseCharge} from '../money/reverseCharge.js';
import {grossShareOf, netOfGross, shareOf} from '../money/vat.js';
import {quotedWorkOf} from '../quotes/acceptance.js';
import {isAccepted} from '../quotes/quoteStatus.js';
import {sentFamilyOf} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {lineSchema} from '../records/line.js';
import {
  addAmounts,
  amountIn,
  amountsOf,
  lessAmounts,
  materialsIn,
} from './amounts.js';
import {
  billedEntryOf,
  billsIn,
  billsOn,
  finalAfter,
  isFinal,
  jobRecordsWithout,
} from './bills.js';
import {
  excessOn,
  isCancellation,
  materialsCredited,
  NO_EXCESS,
  settledBy,
  settledInWords,
} from './creditNotes.js';
import {
  agreedWorkOf,
  completionOf,
  jobAccountOf,
  materialsCostOf,
  priceVariationsOn,
  QUOTED,
} from './jobAccount.js';
import {priceWork} from './priceInvoice.js';
import {releaseDaysOf} from './retention.js';

const termsOf = ({business, customer, jobRecords, draft, sent}) => {
  const quoted = quotedWorkOf(jobRecords);
  const earlier =
    sent?.frozen ??
    quoted ??
    billsIn(jobRecords.invoices).active.at(-1) ??
    jobRecords.quotes.findLast(isSent)?.frozen;
  const vatRate =
    draft.vatRate ??
    quoted?.vatRate ??
    jobRecords.job.vatRate ??
    business.vatRate;
  const contractor = name =>
    customer.isContractor ? (draft[name] ?? customer[name]) : null;
  return {
    vatRate,
    currency: earlier?.currency ?? business.currency,
    cisRate: contractor('cisRate'),
    retentionPercent: contractor('retentionPercent') || null,
    reverseCharge: mayReverseCharge(business, customer, vatRate)
      ? contractor('reverseCharge')
      : null,
  };
};

const materialsMoved = (from, to) =>
  less(materialsIn(to.lines), materialsIn(from.lines));

// A revision bills the same quotes as before, unless one is no longer accepted or it takes a newer quote's lines.
const quotesBilled = ({jobRecords, draft, sent, settled, isFixed}) => {
  const stays =
    sent?.quoteId === draft.quoteId &&
    sent.frozen.quoteIds.every(id => isAccepted(jobRecords, {id}));
  if (isFixed || stays) {
    const {quoteIds, agreedNet, differenceInMaterials: was} = sent.frozen;
    const moved = sumOf([was, materialsMoved(sent, draft)]);
    return {quoteIds, agreedNet, differenceInMaterials: moved};
  }
  const quoted = quotedWorkOf(jobRecords);
  const credited = amountIn(settled.filter(({id}) => id === QUOTED));
  return (
    quoted && {
      quoteIds: quoted.quoteIds,
      agreedNet: less(quoted.baseNet, credited),
      differenceInMaterials: materialsMoved(quoted, draft),
    }
  );
};

/** The changes and earlier invoices to list. A revision omits changes that its credit notes already took off. */
const listedToday = ({jobRecords, draft, own, settled}, {currency}) => {
  const bills = billsOn(jobRecords, currency).filter(
    bill => bill !== own && (!isFinal(bill) || draft.followsFinal),
  );
  // An early invoice from another phone is left out of the job until a final one lists it.
  const unlisted = billsIn(jobRecords.invoices).bills.filter(
    bill => own && bill.duplicateOf === own.invoice && !isFinal(bill),
  );
  const variations = priceVariationsOn(jobRecords, bills, settled);
  const billedBefore = [...bills, ...unlisted].map(billedEntryOf);
  const whole = materialsCostOf(draft.lines, variations, bills);
  const notes = own?.credits.filter(
    ({subtotal, frozen}) => subtotal === -amountIn(frozen.settles),
  );
  return {
    changes: variations,
    billedBefore,
    credited: notes?.length > 0 ? addAmounts(notes.map(amountsOf)) : null,
    materials: less(whole, addAmounts(billedBefore).materials),
  };
};

const listedAsSent = ({jobRecords, draft, sent}) => {
  const {
    changes: variations,
    credited,
    materials,
    materialsTypedOver,
  } = sent.frozen;
  const billedBefore = sent.frozen.billedBefore.map(entry => ({
    ...entry,
    id: billsIn(jobRecords.invoices).billOf(entry.id)?.invoice.id ?? entry.id,
  }));
  const costs = [materials, -materialsTypedOver, materialsMoved(sent, draft)];
  return {changes: variations, credited, billedBefore, materials: sumOf(costs)};
};

// False if listing today's omissions would take a revision below what has been credited on it.
const hasRoomFor = ({changes: variations, billedBefore}, {invoice, left}) =>
  sumOf([invoice.frozen.baseNet, amountIn(variations), left.subtotal]) >=
  sumOf([addAmounts(billedBefore).subtotal, invoice.subtotal]);

const finalContent = (given, terms) => {
  const {business, jobRecords, draft, sent, own, isFixed, today} = given;
  const current = listedToday(given, terms);
  const isAsSent = own && (isFixed || !hasRoomFor(current, own));
  const listed = isAsSent ? listedAsSent(given) : current;
  const typedOver =
    sent && draft.materialsCost === sent.materialsCost
      ? sent.frozen.materialsTypedOver
      : less(draft.materialsCost ?? listed.materials, listed.materials);
  const move = completionOf(jobRecords);
  return {
    ...listed,
    ...quotesBilled(given),
    materials: sumOf([listed.materials, typedOver]),
    materialsTypedOver: typedOver,
    suppliedOn:
      draft.suppliedOn ??
      (move ? dayAt(move.createdAt, business.timeZone) : today),
  };
};

/** The one line that bills or credits a portion of `whole`. `share` is a percentage of it with VAT. */
const portionContent = (draft, terms, {whole, left, usualWords}) => {
  const {portion, description, lines} = draft;
  if (!portion) {
    return {lines, left};
  }
  const rate = chargedRateOf(terms);
  const share =
    portion.basis === 'percent'
      ? grossShareOf(whole, portion.value, rate)
      : null;
  const gross = portion.basis === 'gross' ? toPenny(portion.value) : share;
  const isRest = left && gross === sumOf([left.subtotal, rate && left.vat]);
  const net = gross === null ? toPenny(portion.value) : netOfGross(gross, rate);
  const line = {
    ...lineSchema.parse({id: 'portion', unit: 'each'}),
    description: description || usualWords,
    // Capped, so that a huge amount can still be priced and then refused.
    unitPrice: isRest ? left.subtotal : Math.min(net, LARGEST_NUMBER),
  };
  return {lines: [line], left, share};
};

const earlyContent = ({jobRecords: allRecords, draft}, terms) => {
  const jobRecords = jobRecordsWithout(allRecords, draft);
  const bills = billsOn(jobRecords, terms.currency);
  const billedBefore = bills.map(billedEntryOf);
  const agreed = agreedWorkOf(jobRecords);
  const variations = priceVariationsOn(jobRecords);
  const work = agreed && {
    ...priceWork(
      {...agreed, changes: variations, vatRate: terms.vatRate},
      billedBefore,
    ),
    materials: materialsCostOf(agreed.lines, variations, bills),
  };
  const left = work && lessAmounts(work, addAmounts(bills.map(b => b.billed)));
  // A deposit is the share that the quote asked for, whatever has been added since.
  const isDeposit = draft.kind === 'deposit';
  const percent =
    draft.portion?.basis === 'percent'
      ? `, ${draft.portion.value} % of the agreed price`
      : '';
  const content = portionContent(draft, terms, {
    left,
    whole: (isDeposit ? agreed?.baseNet : work?.subtotal) ?? 0,
    usualWords: `${isDeposit ? 'Deposit' : 'Stage payment'}${percent}`,
  });
  const materials = left
    ? shareOf(left.materials, priceLines(content).subtotal, left.subtotal)
    : 0;
  const {quoteIds = []} = agreed ?? {};
  return {...content, billedBefore, materials, quoteIds};
};

// A credit note takes its invoice's terms and addressee, whatever the job's are today.
const creditContent = ({jobRecords: allRecords, draft}, usualTerms) => {
  const jobRecords = jobRecordsWithout(allRecords, draft);
  const {billOf, active} = billsIn(jobRecords.invoices);
  const bill = billOf(draft.invoiceId);
  const left = bill?.left ?? null;
  const {vatRate, currency, cisRate, reverseCharge, exchangeRate, customer} =
    bill?.invoice.frozen ?? usualTerms;
  const terms = {vatRate, currency, cisRate, reverseCharge, exchangeRate};
  const maySettle =
    !draft.lowersPrice && !isCancellation(draft) && active.includes(bill);
  const excess = maySettle ? excessOn(jobRecords, draft.changeId) : NO_EXCESS;
  const whole = left?.subtotal ?? 0;
  const value = Math.min(excess.subtotal, whole);
  const reason = draft.lowersPrice ? 'Agreed reduction' : 'Invoice cancelled';
  const [portion, usualWords] =
    draft.portion?.basis === 'changes'
      ? [{basis: 'net', value}, settledInWords(settledBy(excess, value))]
      : [draft.portion, reason];
  const asked = {left, whole, usualWords};
  const content = portionContent({...draft, portion}, terms, asked);
  const {subtotal} = priceLines(content);
  const unbilled = jobAccountOf(jobRecords)?.unbilled;
  return {
    ...{...terms, ...content, customer, retentionPercent: null},
    // If this clears all the over-billing, match its total exactly, so that no penny of VAT is left.
    ...(maySettle &&
      subtotal === -unbilled?.subtotal && {share: -unbilled.total}),
    settles: settledBy(excess, subtotal),
    // A lower price does not change what the materials cost.
    materials:
      left && !draft.lowersPrice
        ? materialsCredited(excess, left, subtotal)
        : 0,
  };
};

const ASKED = [
  'portion',
  'lowersPrice',
  'changeId',
  'vatRate',
  'reverseCharge',
];

/** A revision that asks for the same portion of the same quotes is for the same amount. */
const amountKept = ({jobRecords, sent, own, isFixed}, content) => {
  const same = name =>
    isEqual(sent.frozen[name] || null, content[name] || null);
  const {surplusCredits} = billsIn(jobRecords.invoices);
  const counts =
    sent?.portion && !own?.duplicateOf && !surplusCredits.includes(sent);
  if (!counts || !ASKED.every(same) || !(isFixed || same('quoteIds'))) {
    return null;
  }
  const {left, share, settles, billedBefore, materials} = sent.frozen;
  const [{description}] = (same('description') ? sent : content).lines;
  const lines = [{...sent.lines[0], description}];
  const isTyped = sent.materialsCost !== null;
  return {
    left,
    share,
    settles,
    billedBefore,
    lines,
    ...(!isTyped && {materials}),
  };
};

const partContent = (given, terms, blank) => {
  const contentOf = blank.kind === 'credit' ? creditContent : earlyContent;
  const fresh = {...blank, ...contentOf(given, terms), discount: null};
  const content = {...fresh, ...amountKept(given, fresh)};
  return {...content, materials: blank.materialsCost ?? content.materials};
};

export const invoiceContent = basis => {
  const {business, jobRecords, draft, today} = basis;
  const {billOf, active} = billsIn(jobRecords.invoices);
  const sent = sentFamilyOf(jobRecords.invoices, draft).at(-1);
  const own = sent && billOf(sent.id);
  // A cancellation or a later final invoice depends on its amount, so a revision keeps that.
  const isFixed = own && (own.isCancelled || finalAfter(own, active));
  const settled = own?.credits.flatMap(({frozen}) => frozen.settles) ?? [];
  const given = {...basis, sent, own, isFixed, settled};
  const terms = termsOf(given);
  const blank = {
    ...{...draft, ...terms, changes: [], billedBefore: [], quoteIds: []},
    dueAt:
      draft.dueOn ?? sent?.dueAt ?? addDays(today, business.paymentTermsDays),
    suppliedOn: draft.suppliedOn ?? today,
    releaseDays: terms.retentionPercent && releaseDaysOf(jobRecords.job),
  };
  const content =
    draft.kind === 'final'
      ? {...blank, ...finalContent(given, terms)}
      : partContent(given, terms, blank);
  // What materials cost is private, unless CIS needs it stated.
  const materials =
    content.cisRate === null ? 0 : Math.max(content.materials, 0);
  return {...content, materials};
};
