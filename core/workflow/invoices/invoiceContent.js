// What a draft invoice or credit note would say if it were sent today.
import {addDays, dayAt} from '../../calendar/index.js';
import {LARGEST_NUMBER} from '../../money/parseAmount.js';
import {less, toPenny} from '../../money/pennies.js';
import {priceLines} from '../../money/priceLines.js';
import {netForPercent, netOfGross, shareOf} from '../../money/vat.js';
import {lineSchema} from '../../records/line.js';
import {standingFacts} from '../facts.js';
import {acceptanceOf} from '../quotes/acceptance.js';
import {chargedRateOf, mayReverseCharge} from '../reverseCharge.js';
import {sentFamilyOf} from '../revisions.js';
import {addAmounts, lessAmounts} from './amounts.js';
import {billedEntryOf, billsBeside, billsIn, fileBeside} from './bills.js';
import {changesOn} from './changes.js';
import {agreedWorkOf} from './jobAccount.js';
import {materialsCancelled, materialsCostOf} from './materialsCost.js';
import {priceWork} from './priceInvoice.js';
import {listedOnFinal, portionRestatedBy} from './restating.js';

const termsOf = ({business, customer, file, draft}) => {
  const accepted = acceptanceOf(file);
  const earlier =
    sentFamilyOf(file.invoices, draft).at(-1)?.frozen ??
    accepted ??
    billsBeside(file, draft).standing.findLast(
      ({invoice}) => draft.followsFinal || invoice.kind !== 'final',
    );
  const vatRate =
    draft.vatRate ?? accepted?.vatRate ?? file.job.vatRate ?? business.vatRate;
  const {isContractor} = customer;
  return {
    vatRate,
    currency: earlier?.currency ?? business.currency,
    cisRate: isContractor ? (draft.cisRate ?? customer.cisRate) : null,
    reverseCharge: mayReverseCharge(business, customer, vatRate)
      ? (draft.reverseCharge ?? customer.reverseCharge)
      : null,
  };
};

/** The bills that stand beside a draft, in its currency. */
export const otherBillsOf = (file, draft, currency) =>
  billsBeside(file, draft).standing.filter(bill => bill.currency === currency);

const completedOn = ({file, business}) => {
  const move = standingFacts(file, 'moves').find(({to}) => to === 'complete');
  return move && dayAt(move.createdAt, business.timeZone);
};

const finalContent = (given, terms) => {
  const {file, draft} = given;
  const {changes, billedBefore} = listedOnFinal(file, draft, terms.currency);
  const {billOf} = billsIn(file.invoices);
  const bills = billedBefore.map(({id}) => billOf(id)).filter(Boolean);
  return {
    billedBefore,
    changes,
    suppliedOn: draft.suppliedOn ?? completedOn(given) ?? given.today,
    materials: less(
      materialsCostOf(file, draft.lines, bills, changes),
      addAmounts(billedBefore).materials,
    ),
  };
};

const netOf = ({basis, value}, whole, terms) => {
  if (basis === 'percent') {
    return netForPercent(whole, value, chargedRateOf(terms));
  }
  return basis === 'gross' && !terms.reverseCharge
    ? netOfGross(value, terms.vatRate)
    : toPenny(value);
};

/** The one line of a document that bills or credits a portion of `whole`, or keeps that of `restated`. */
const portionContent = (
  draft,
  {whole, terms, usualWords, restated, ...job},
) => {
  const {portion, description} = draft;
  const {left} = restated?.frozen ?? job;
  const lines = portion
    ? [
        {
          ...lineSchema.parse({id: 'portion', unit: 'each'}),
          description: description || usualWords,
          // Past this it could not be priced, even to be refused.
          unitPrice:
            restated?.subtotal ??
            Math.min(netOf(portion, whole, terms), LARGEST_NUMBER),
        },
      ]
    : draft.lines;
  const {subtotal} = priceLines({lines});
  const materials = left ? shareOf(left.materials, subtotal, left.subtotal) : 0;
  return {lines, discount: null, left, materials};
};

const earlyContent = ({file, draft}, terms) => {
  const bills = otherBillsOf(file, draft, terms.currency);
  const billedBefore = bills.map(billedEntryOf);
  const agreed = agreedWorkOf(file);
  const changes = changesOn(file);
  const work = agreed && {
    ...priceWork({...agreed, changes, vatRate: terms.vatRate}, billedBefore),
    materials: materialsCostOf(file, agreed.lines, bills),
  };
  // A deposit is the share that the quote asked for, whatever has been added since.
  const isDeposit = draft.kind === 'deposit';
  const share =
    draft.portion?.basis === 'percent'
      ? `, ${draft.portion.value} % of the agreed price`
      : '';
  const restated = portionRestatedBy(file, draft, terms);
  return {
    billedBefore: restated?.frozen.billedBefore ?? billedBefore,
    ...portionContent(draft, {
      terms,
      restated,
      whole: (isDeposit ? agreed?.baseNet : work?.subtotal) ?? 0,
      left: work && lessAmounts(work, addAmounts(bills.map(b => b.billed))),
      usualWords: `${isDeposit ? 'Deposit' : 'Stage payment'}${share}`,
    }),
  };
};

// A credit note takes its invoice's terms and addressee, whatever the job's are today.
const creditContent = ({file, draft}, usualTerms) => {
  const beside = fileBeside(file, draft);
  const bill = billsIn(beside.invoices).billOf(draft.invoiceId);
  const {vatRate, currency, cisRate, reverseCharge} =
    bill?.invoice.frozen ?? usualTerms;
  const terms = {vatRate, currency, cisRate, reverseCharge};
  const restated = portionRestatedBy(file, draft, terms);
  const content = portionContent(draft, {
    terms,
    restated,
    whole: bill?.left.subtotal ?? 0,
    left: bill?.left ?? null,
    usualWords: draft.lowersPrice ? 'Agreed reduction' : 'Billing cancelled',
  });
  const {subtotal} = priceLines({lines: content.lines});
  // A lower price does not change what the materials cost.
  const cancelled =
    bill && !draft.lowersPrice ? materialsCancelled(beside, bill, subtotal) : 0;
  return {
    ...terms,
    ...content,
    customer: bill?.invoice.frozen.customer,
    materials:
      restated?.materialsCost === null ? restated.frozen.materials : cancelled,
  };
};

const BY_KIND = {
  deposit: earlyContent,
  stage: earlyContent,
  final: finalContent,
  credit: creditContent,
};

export const invoiceContent = given => {
  const {business, draft, today} = given;
  const terms = termsOf(given);
  const content = {
    ...draft,
    ...terms,
    dueAt: draft.dueOn ?? addDays(today, business.paymentTermsDays),
    suppliedOn: draft.suppliedOn ?? today,
    changes: [],
    billedBefore: [],
    left: null,
    ...BY_KIND[draft.kind](given, terms),
  };
  const materials = draft.materialsCost ?? Math.max(content.materials, 0);
  // What materials cost is private, unless CIS needs it stated.
  return {...content, materials: content.cisRate === null ? 0 : materials};
};
