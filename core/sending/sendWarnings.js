// The warnings to confirm before a draft is sent.
import {
  INVOICE_WARNINGS,
  jobAccountOf,
  newVatRateFor,
} from '../billing/index.js';
import {variationsOn} from '../billing/variations.js';
import {clashesInDocument} from '../clashes/whereShown.js';
import {describeClash} from '../clashes/wording.js';
import {formatArea, formatCount, formatMoney, sumOf} from '../money/index.js';
import {entriesOf} from '../pricing/draftLines.js';
import {isOutdated, outdatedEdgesOf} from '../pricing/remeasure.js';
import {
  linesChargedTwice,
  partPricedZonesOf,
  strandedExtrasIn,
  zonesCutFromPriced,
  zonesPricedElsewhere,
} from '../pricing/gaps.js';
import {basisIn} from '../pricing/priceList.js';
import {acceptancesOf} from '../quotes/acceptance.js';
import {isDeclinedOrWithdrawn} from '../quotes/drafts.js';
import {familyIdOf, sentFamilyOf} from '../quotes/revisions.js';
import {isSent} from '../records/draftType.js';
import {businessIn, jobRecordsIn} from '../records/recordIndex.js';
import {documentOf} from './freezing.js';
import {justAcceptedWarning} from './quoteWarnings.js';

const adriftWarning = ({entries}) => {
  const [first, ...others] = entries.filter(entry => entry.isAdrift);
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    first && {
      title: 'Charge for what is no longer measured?',
      message: `Still in the price, though the area or choice has gone: ${first.line.description}${more}.`,
    }
  );
};

const partPricedWarning = ({jobRecords, draft}) => {
  const gaps = partPricedZonesOf(jobRecords, draft).map(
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
const leftOutWarning = ({jobRecords, draft}) => {
  const last = sentFamilyOf(jobRecords.quotes, draft).findLast(
    quote => !isDeclinedOrWithdrawn(jobRecords, quote),
  );
  const others = jobRecords.quotes.filter(
    quote => !isSent(quote) || quote === last,
  );
  const zones = zonesPricedElsewhere(jobRecords, draft, others);
  return (
    zones.length > 0 && {
      title: `Leave out ${zones.length > 1 ? 'some areas' : 'an area'}?`,
      message: `Priced on another quote for this job, but not on this one: ${zones.map(({label}) => label).join(', ')}.`,
    }
  );
};

const unpricedZoneWarning = ({jobRecords, draft}) => {
  const zones = zonesCutFromPriced(jobRecords, draft).map(
    ({label, areaM2}) => `${label}, ${formatArea(areaM2)}`,
  );
  return (
    zones.length > 0 && {
      title: `Send it with ${zones.length > 1 ? 'zones' : 'a zone'} unpriced?`,
      message: `Not in the price of the floor or wall around it, and with no price of its own: ${zones.join('; ')}.`,
    }
  );
};

const chargedTwiceWarning = ({entries}) => {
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

// Such as 66 for 6.6. No notch or back-buttering is three times the usual.
const hasOddCoverage = ({product: {kgPerM2, typedKgPerM2}}) =>
  typedKgPerM2 && (typedKgPerM2 > 3 * kgPerM2 || typedKgPerM2 < kgPerM2 / 3);

const typedInWords = entry => {
  const {line, measuredQty} = entry;
  const count = qty => formatCount(qty, line.unit);
  return isOutdated(entry)
    ? `${line.description} was typed as ${count(line.qty)} when it measured ${count(line.source.measuredWhenTyped)}. It now measures ${count(measuredQty)}.`
    : `${line.description} is typed as ${count(line.qty)}, and measures ${count(measuredQty)}.`;
};

// A typed quantity does not change when rooms are added or removed, so it may now be wrong.
const typedQuantityWarning = ({entries}) => {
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
    ...entries
      .flatMap(({needs}) => needs.filter(hasOddCoverage))
      .map(
        ({product, zone}) =>
          `${product.name} is typed as ${product.typedKgPerM2} kg/m² for ${zone.label}, and listed at ${product.kgPerM2}.`,
      ),
  ];
  return (
    odd.length > 0 && {
      title: 'Keep the typed quantity?',
      message: odd.join(' '),
    }
  );
};

const strandedExtraWarning = ({entries}) => {
  const [extra] = strandedExtrasIn(entries.map(({line}) => line));
  return (
    extra && {
      title: 'Offer this extra on top?',
      message: `${extra.description} was in place of a line that has gone. Open it to choose what it replaces now.`,
    }
  );
};

const clashWarning = given => {
  const names = clashesInDocument(given).map(
    each => describeClash(given.recordIndex, each).label,
  );
  return (
    names.length > 0 && {
      title: 'Send before checking?',
      message: `Changed on two phones at once, and not checked yet: ${[...new Set(names)].join('; ')}.`,
    }
  );
};

const allDiscountedWarning = ({document: {subtotal, discountAmount}}) =>
  subtotal === 0 &&
  discountAmount > 0 && {
    title: 'Send a quote for nothing?',
    message: 'Its discount takes off the whole price.',
  };

const belowBilledWarning = ({jobRecords, draft, document}) => {
  const {billed, currency} = jobAccountOf(jobRecords) ?? {};
  const beside = acceptancesOf(jobRecords).filter(
    ({quote}) =>
      document.addsTo.includes(familyIdOf(quote)) ||
      quote.frozen.addsTo.includes(familyIdOf(draft)),
  );
  const subtotal = sumOf([
    ...[document, ...beside].map(each => each.subtotal),
    ...variationsOn(jobRecords).map(({amount}) => amount),
  ]);
  return (
    currency === document.currency &&
    billed.subtotal > Math.max(subtotal, 0) && {
      title: 'Quote less than you have billed?',
      message: `${formatMoney(billed.total, currency)} has been billed on this job. If they accept, you will need to credit the difference.`,
    }
  );
};

const vatChangeWarning = ({jobRecords, draft, document, business}) => {
  const vatRate = newVatRateFor(jobRecords, draft, document, business);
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

const WARNINGS = {
  quote: [
    justAcceptedWarning,
    adriftWarning,
    partPricedWarning,
    leftOutWarning,
    unpricedZoneWarning,
    chargedTwiceWarning,
    typedQuantityWarning,
    strandedExtraWarning,
    clashWarning,
    allDiscountedWarning,
    belowBilledWarning,
  ],
  invoice: [adriftWarning, vatChangeWarning, clashWarning, ...INVOICE_WARNINGS],
};

/** Each `{title, message}` to confirm. */
export const sendWarnings = (recordIndex, type, draft, today) => {
  const jobRecords = jobRecordsIn(recordIndex, draft.jobId);
  const given = {
    recordIndex,
    type,
    draft,
    document: documentOf(recordIndex, type, draft, today),
    jobRecords,
    entries: entriesOf(basisIn(recordIndex, draft.jobId), draft),
    business: businessIn(recordIndex),
  };
  return WARNINGS[type].map(warning => warning(given)).filter(Boolean);
};
