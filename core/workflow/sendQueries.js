// What is worth a second thought before a draft is sent.
import {formatArea, formatCount, formatMoney, sumOf} from '../money/index.js';
import {businessIn, jobFileIn} from '../records/books.js';
import {isSent} from '../records/draftType.js';
import {entriesOf, isOutdated} from '../pricing/draftLines.js';
import {
  linesChargedTwice,
  outdatedEdgesOf,
  partPricedZonesOf,
  strandedExtrasIn,
  zonesCutFromPriced,
  zonesPricedElsewhere,
} from '../pricing/gaps.js';
import {basisIn} from '../pricing/priceList.js';
import {clashesInDocument} from './clashes/whereShown.js';
import {describeClash} from './clashes/wording.js';
import {documentOf} from './freezing.js';
import {changesOn} from './invoices/changes.js';
import {
  INVOICE_QUERIES,
  jobAccountOf,
  newVatRateFor,
} from './invoices/index.js';
import {acceptancesOf} from './quotes/acceptance.js';
import {isTurnedDown} from './quotes/drafts.js';
import {familyIdOf, sentFamilyOf} from './revisions.js';
import {justAcceptedQuery} from './sharing/quoteWarnings.js';

const adriftQuery = ({entries}) => {
  const [first, ...others] = entries.filter(entry => entry.isAdrift);
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    first && {
      title: 'Charge for what is no longer measured?',
      message: `Still in the price, though the area or choice has gone: ${first.line.description}${more}.`,
    }
  );
};

const partPricedQuery = ({file, draft}) => {
  const gaps = partPricedZonesOf(file, draft).map(
    ({zone, missing}) =>
      `${missing.map(({name}) => name).join(', ')} for ${zone.label}`,
  );
  return (
    gaps.length > 0 && {
      title: 'Send it part priced?',
      message: `Chosen, but not on this quote: ${gaps.join('; ')}. Price the area again to add it.`,
    }
  );
};

// Two phones with no signal can each start a draft, or each revise a quote.
const leftOutQuery = ({file, draft}) => {
  const last = sentFamilyOf(file.quotes, draft).findLast(
    quote => !isTurnedDown(file, quote),
  );
  const others = file.quotes.filter(quote => !isSent(quote) || quote === last);
  const zones = zonesPricedElsewhere(file, draft, others);
  return (
    zones.length > 0 && {
      title: `Leave out ${zones.length > 1 ? 'some areas' : 'an area'}?`,
      message: `Priced on another quote for this job, but not on this one: ${zones.map(({label}) => label).join(', ')}.`,
    }
  );
};

const unpricedZoneQuery = ({file, draft}) => {
  const zones = zonesCutFromPriced(file, draft).map(
    ({label, areaM2}) => `${label}, ${formatArea(areaM2)}`,
  );
  return (
    zones.length > 0 && {
      title: `Send it with ${zones.length > 1 ? 'zones' : 'a zone'} unpriced?`,
      message: `Not in the price of the floor or wall around it, and with no price of its own: ${zones.join('; ')}.`,
    }
  );
};

const chargedTwiceQuery = ({entries}) => {
  const [line] = linesChargedTwice(entries);
  return (
    line && {
      title: 'Charge for this twice?',
      message: `${line.description} is on the quote twice for ${line.room || 'one area'}: from Price this area, and from Area × rate.`,
    }
  );
};

const isFarFromMeasured = ({line: {category, qty}, measuredQty}) =>
  category === 'material' &&
  measuredQty > 0 &&
  (qty < measuredQty || qty > 2 * measuredQty + 1);

const typedInWords = entry => {
  const {line, measuredQty} = entry;
  const count = qty => formatCount(qty, line.unit);
  return isOutdated(entry)
    ? `${line.description} was typed as ${count(line.qty)} when it measured ${count(line.source.measuredWhenTyped)}. It now measures ${count(measuredQty)}.`
    : `${line.description} is typed as ${count(line.qty)}, and measures ${count(measuredQty)}.`;
};

// A typed quantity stays as rooms come and go.
const typedQuantityQuery = ({entries}) => {
  const odd = [
    ...entries
      .filter(entry => isOutdated(entry) || isFarFromMeasured(entry))
      .map(typedInWords),
    ...entries
      .flatMap(outdatedEdgesOf)
      .map(
        ({product, zone}) =>
          `${product.name} was typed as ${formatCount(product.edgeM, 'm')} before ${zone.label} was remeasured.`,
      ),
  ];
  return (
    odd.length > 0 && {
      title: 'Keep the typed quantity?',
      message: odd.join(' '),
    }
  );
};

const strandedExtraQuery = ({entries}) => {
  const [extra] = strandedExtrasIn(entries.map(({line}) => line));
  return (
    extra && {
      title: 'Offer this extra on top?',
      message: `${extra.description} was in place of a line that has gone. Open it to choose what it replaces now.`,
    }
  );
};

const clashQuery = given => {
  const names = clashesInDocument(given).map(
    each => describeClash(given.books, each).label,
  );
  return (
    names.length > 0 && {
      title: 'Send before checking?',
      message: `Changed on two phones at once, and not checked yet: ${[...new Set(names)].join('; ')}.`,
    }
  );
};

const allDiscountedQuery = ({document: {subtotal, discountAmount}}) =>
  subtotal === 0 &&
  discountAmount > 0 && {
    title: 'Send a quote for nothing?',
    message: 'Its discount takes off the whole price.',
  };

const belowBilledQuery = ({file, draft, document}) => {
  const {billed, currency} = jobAccountOf(file) ?? {};
  const beside = acceptancesOf(file).filter(
    ({quote}) =>
      document.addsTo.includes(familyIdOf(quote)) ||
      quote.frozen.addsTo.includes(familyIdOf(draft)),
  );
  const subtotal = sumOf([
    ...[document, ...beside].map(each => each.subtotal),
    ...changesOn(file).map(({amount}) => amount),
  ]);
  return (
    currency === document.currency &&
    billed.subtotal > Math.max(subtotal, 0) && {
      title: 'Quote less than you have billed?',
      message: `${formatMoney(billed.total, currency)} has been billed on this job. If they accept, you will need to credit the difference.`,
    }
  );
};

const vatChangeQuery = ({file, draft, document, business}) => {
  const vatRate = newVatRateFor(file, draft, document, business);
  if (vatRate === 0) {
    return {
      title: `Charge ${document.vatRate} % VAT?`,
      message: 'You no longer have a VAT number, so you may not charge VAT.',
    };
  }
  return (
    vatRate && {
      title: 'Charge no VAT?',
      message: `You have registered for VAT since this job began, so ${vatRate} % may be due on this invoice.`,
    }
  );
};

const QUERIES = {
  quote: [
    justAcceptedQuery,
    adriftQuery,
    partPricedQuery,
    leftOutQuery,
    unpricedZoneQuery,
    chargedTwiceQuery,
    typedQuantityQuery,
    strandedExtraQuery,
    clashQuery,
    allDiscountedQuery,
    belowBilledQuery,
  ],
  invoice: [adriftQuery, vatChangeQuery, clashQuery, ...INVOICE_QUERIES],
};

/** Each `{title, message}` to confirm. */
export const sendQueries = (books, type, draft, today) => {
  const file = jobFileIn(books, draft.jobId);
  const given = {
    books,
    type,
    draft,
    document: documentOf(books, type, draft, today),
    file,
    entries: entriesOf(basisIn(books, draft.jobId), draft),
    business: businessIn(books),
  };
  return QUERIES[type].map(query => query(given)).filter(Boolean);
};
