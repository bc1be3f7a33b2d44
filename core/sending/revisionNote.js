// What a revision changed, in words. A revision's lines keep their ids.
import isEqual from 'fast-deep-equal';

import {billsIn} from '../billing/bills.js';
import {formatCount, formatMoney} from '../money/format.js';
import {showsVat} from '../money/totalRows.js';
import {extrasTaken, pricedWithExtras} from '../quotes/extras.js';
import {nameOf, namerAmong} from '../quotes/lineNames.js';
import {printedLinesOf} from '../quotes/printedLines.js';
import {decisionOn} from '../quotes/quoteStatus.js';
import {sentFamilyOf} from '../quotes/revisions.js';
import {sentDocumentOf} from '../records/sentDocument.js';

const quantityInWords = ({qty, unit}) => formatCount(qty, unit);

const changeOfLine = (was, line, money, named) => {
  if (!was) {
    return `Added${line.optional ? ' as an extra' : ''}: ${named(line)}`;
  }
  const parts = [
    was.description !== line.description && `was “${nameOf(was)}”`,
    (was.qty !== line.qty || was.unit !== line.unit) &&
      `${quantityInWords(was)} to ${quantityInWords(line)}`,
    was.unitPrice !== line.unitPrice &&
      `price ${money(was.unitPrice)} to ${money(line.unitPrice)}`,
    was.optional !== line.optional &&
      (line.optional ? 'now an optional extra' : 'now included'),
  ].filter(Boolean);
  return parts.length > 0 && `${named(line)}: ${parts.join(', ')}`;
};

const changesOfLines = (before, after, money) => {
  const earlier = new Map(before.map(line => [line.id, line]));
  const named = namerAmong([...before, ...after]);
  const kept = new Set(after.map(({id}) => id));
  return [
    ...after.map(line =>
      changeOfLine(earlier.get(line.id), line, money, named),
    ),
    ...before
      .filter(({id}) => !kept.has(id))
      .map(line => `Removed: ${named(line)}`),
  ].filter(Boolean);
};

const WORDING = {
  scope: 'Scope of work reworded',
  exclusions: 'Exclusions reworded',
  terms: 'Terms reworded',
};

const changesInWords = ({changesNet, currency, vatRate}) =>
  `Changes agreed separately ${changesNet > 0 ? 'add' : 'take off'} ${formatMoney(Math.abs(changesNet), currency)}${vatRate > 0 ? ' before VAT' : ''}, and are not in this total`;

/** `lines` and `others` are lists of phrases. Only `lines` gives away line prices. */
const changesBetween = (before, after, {extraIds, wasBilled, accepted}) => {
  const hasExtras = extrasTaken(after.lines, extraIds).length > 0;
  const agreed = hasExtras ? pricedWithExtras(after, extraIds) : after;
  const money = amount => formatMoney(amount, after.currency);
  const percent = value => `${value} %`;
  const moved = (label, name, show) =>
    before[name] !== after[name] &&
    `${label} ${show(before[name], before)} to ${show(after[name], after)}`;
  return {
    totalWithExtras: hasExtras ? agreed.total : null,
    lines: changesOfLines(
      printedLinesOf({...after, lines: before.lines}),
      printedLinesOf(after),
      money,
    ),
    others: [
      ...Object.keys(WORDING)
        .filter(name => before[name] !== after[name])
        .map(name => WORDING[name]),
      !isEqual(before.discount, after.discount) &&
        moved('Discount', 'discountAmount', money),
      !wasBilled && moved('Deposit', 'depositPercent', percent),
      showsVat(after) && moved('VAT', 'vatRate', percent),
      moved('Total', 'total', (total, {currency}) =>
        formatMoney(total, currency),
      ),
      accepted &&
        `${accepted.number}, which was accepted, came to ${formatMoney(accepted.total, accepted.frozen.currency)}`,
      hasExtras &&
        `With the extras already chosen, it comes to ${money(agreed.total)}`,
      after.changesNet && changesInWords(after),
      after.reduction > 0 &&
        `A reduction of ${money(after.reduction)} has been credited already, and still comes off this total`,
      wasBilled && 'What has been invoiced counts towards this total',
    ].filter(Boolean),
  };
};

/** `{previous, lines, others, totalWithExtras}` for a revision, sent or in draft; null for a first quote. */
export const revisionNoteOf = (jobRecords, quote, document) => {
  const family = sentFamilyOf(jobRecords.quotes, quote);
  const at = family.findIndex(({id}) => id === quote.id);
  const earlier = at < 0 ? family : family.slice(0, at);
  const previous = earlier.at(-1);
  if (!previous) {
    return null;
  }
  const agreed = earlier
    .map(each => decisionOn(jobRecords, each))
    .findLast(decision => decision?.outcome === 'accepted');
  const since = {
    accepted: earlier.find(
      each => each !== previous && each.id === agreed?.quoteId,
    ),
    extraIds: agreed?.extraIds ?? [],
    wasBilled:
      billsIn(
        jobRecords.invoices.filter(
          ({sentOrder}) => sentOrder < (quote.sentOrder ?? Infinity),
        ),
      ).active.length > 0,
  };
  return {
    previous,
    ...changesBetween(sentDocumentOf(previous), document, since),
  };
};

/** A note's phrases, with no more than `mostLines` of them about lines. */
export const changeListOf = ({lines, others}, mostLines) => [
  ...lines.slice(0, mostLines),
  ...(lines.length > mostLines
    ? [`and ${lines.length - mostLines} more among the lines`]
    : []),
  ...others,
];
