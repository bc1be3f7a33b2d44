// What a draft invoice or credit note would say if it were sent today. Each records
// what it bills: the quotes, the changes, and the earlier invoices that it takes off.
import isEqual from 'fast-deep-equal';

import {addDays, dayAt} from '../../calendar/index.js';
import {LARGEST_NUMBER} from '../../money/parseAmount.js';
import {less, sumOf, toPenny} from '../../money/pennies.js';
import {priceLines} from '../../money/priceLines.js';
import {grossShareOf, netOfGross, shareOf} from '../../money/vat.js';
import {isSent} from '../../records/draftType.js';
import {lineSchema} from '../../records/line.js';
import {standingFacts} from '../facts.js';
import {quotedWorkOf} from '../quotes/acceptance.js';
import {isAccepted} from '../quotes/quoteStatus.js';
import {chargedRateOf, mayReverseCharge} from '../reverseCharge.js';
import {sentFamilyOf} from '../revisions.js';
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
  fileBeside,
  finalAfter,
  isFinal,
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
  jobAccountOf,
  materialsCostOf,
  priceChangesOn,
  QUOTED,
} from './jobAccount.js';
import {priceWork} from './priceInvoice.js';
import {releaseDaysOf} from './retention.js';

const termsOf = ({business, customer, file, draft, sent}) => {
  const quoted = quotedWorkOf(file);
  const earlier =
    sent?.frozen ??
    quoted ??
    billsIn(file.invoices).standing.at(-1) ??
    file.quotes.findLast(isSent)?.frozen;
  const vatRate =
    draft.vatRate ?? quoted?.vatRate ?? file.job.vatRate ?? business.vatRate;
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

// A revision stays on the quotes that it billed, while they stand and until it is given other lines.
const quotesBilled = ({file, draft, sent, settled, isFixed}) => {
  const stays =
    sent?.quoteId === draft.quoteId &&
    sent.frozen.quoteIds.every(id => isAccepted(file, {id}));
  if (isFixed || stays) {
    const {quoteIds, agreedNet, differenceInMaterials: was} = sent.frozen;
    const moved = sumOf([was, materialsMoved(sent, draft)]);
    return {quoteIds, agreedNet, differenceInMaterials: moved};
  }
  const quoted = quotedWorkOf(file);
  const credited = amountIn(settled.filter(({id}) => id === QUOTED));
  return (
    quoted && {
      quoteIds: quoted.quoteIds,
      agreedNet: less(quoted.baseNet, credited),
      differenceInMaterials: materialsMoved(quoted, draft),
    }
  );
};

/** All that the job's other invoices leave, but for what a revision's own credit notes have settled. */
const listedToday = ({file, draft, own, settled}, {currency}) => {
  const bills = billsOn(file, currency).filter(
    bill => bill !== own && (!isFinal(bill) || draft.followsFinal),
  );
  // An early invoice from another phone is left out of the job until a final one lists it.
  const unlisted = billsIn(file.invoices).bills.filter(
    bill => own && bill.doubleOf === own.invoice && !isFinal(bill),
  );
  const changes = priceChangesOn(file, bills, settled);
  const billedBefore = [...bills, ...unlisted].map(billedEntryOf);
  const whole = materialsCostOf(draft.lines, changes, bills);
  const notes = own?.credits.filter(
    ({subtotal, frozen}) => subtotal === -amountIn(frozen.settles),
  );
  return {
    changes,
    billedBefore,
    credited: notes?.length > 0 ? addAmounts(notes.map(amountsOf)) : null,
    materials: less(whole, addAmounts(billedBefore).materials),
  };
};

const listedAsSent = ({file, draft, sent}) => {
  const {changes, credited, materials, materialsTypedOver} = sent.frozen;
  const billedBefore = sent.frozen.billedBefore.map(entry => ({
    ...entry,
    id: billsIn(file.invoices).billOf(entry.id)?.invoice.id ?? entry.id,
  }));
  const costs = [materials, -materialsTypedOver, materialsMoved(sent, draft)];
  return {changes, credited, billedBefore, materials: sumOf(costs)};
};

// An omission that is more than is left of an invoice is for a credit note to settle.
const hasRoomFor = ({changes, billedBefore}, {invoice, left}) =>
  sumOf([invoice.frozen.baseNet, amountIn(changes), left.subtotal]) >=
  sumOf([addAmounts(billedBefore).subtotal, invoice.subtotal]);

const finalContent = (given, terms) => {
  const {business, file, draft, sent, own, isFixed, today} = given;
  const current = listedToday(given, terms);
  const isAsSent = own && (isFixed || !hasRoomFor(current, own));
  const listed = isAsSent ? listedAsSent(given) : current;
  const typedOver =
    sent && draft.materialsCost === sent.materialsCost
      ? sent.frozen.materialsTypedOver
      : less(draft.materialsCost ?? listed.materials, listed.materials);
  const move = standingFacts(file, 'moves').find(({to}) => to === 'complete');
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
    // Past this it could not be priced, even to be refused.
    unitPrice: isRest ? left.subtotal : Math.min(net, LARGEST_NUMBER),
  };
  return {lines: [line], left, share};
};

const earlyContent = ({file: wholeFile, draft}, terms) => {
  const file = fileBeside(wholeFile, draft);
  const bills = billsOn(file, terms.currency);
  const billedBefore = bills.map(billedEntryOf);
  const agreed = agreedWorkOf(file);
  const changes = priceChangesOn(file);
  const work = agreed && {
    ...priceWork({...agreed, changes, vatRate: terms.vatRate}, billedBefore),
    materials: materialsCostOf(agreed.lines, changes, bills),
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
const creditContent = ({file: wholeFile, draft}, usualTerms) => {
  const file = fileBeside(wholeFile, draft);
  const {billOf, standing} = billsIn(file.invoices);
  const bill = billOf(draft.invoiceId);
  const left = bill?.left ?? null;
  const {vatRate, currency, cisRate, reverseCharge, exchangeRate, customer} =
    bill?.invoice.frozen ?? usualTerms;
  const terms = {vatRate, currency, cisRate, reverseCharge, exchangeRate};
  const maySettle =
    !draft.lowersPrice && !isCancellation(draft) && standing.includes(bill);
  const excess = maySettle ? excessOn(file, draft.changeId) : NO_EXCESS;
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
  const unbilled = jobAccountOf(file)?.unbilled;
  return {
    ...{...terms, ...content, customer, retentionPercent: null},
    // The note that squares the job takes the last penny of its VAT.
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
const amountKept = ({file, sent, own, isFixed}, content) => {
  const same = name =>
    isEqual(sent.frozen[name] || null, content[name] || null);
  const {surplusCredits} = billsIn(file.invoices);
  const counts =
    sent?.portion && !own?.doubleOf && !surplusCredits.includes(sent);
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
  const {business, file, draft, today} = basis;
  const {billOf, standing} = billsIn(file.invoices);
  const sent = sentFamilyOf(file.invoices, draft).at(-1);
  const own = sent && billOf(sent.id);
  // Other papers were worked out from the one that it revises.
  const isFixed = own && (own.isCancelled || finalAfter(own, standing));
  const settled = own?.credits.flatMap(({frozen}) => frozen.settles) ?? [];
  const given = {...basis, sent, own, isFixed, settled};
  const terms = termsOf(given);
  const blank = {
    ...{...draft, ...terms, changes: [], billedBefore: [], quoteIds: []},
    dueAt:
      draft.dueOn ?? sent?.dueAt ?? addDays(today, business.paymentTermsDays),
    suppliedOn: draft.suppliedOn ?? today,
    releaseDays: terms.retentionPercent && releaseDaysOf(file.job),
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
