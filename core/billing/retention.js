// A contractor holds back a share of each invoice, and releases it in two halves.
// It is owed all along, but late only after its release date.
import {yearAfter} from '../calendar/index.js';
import {less, percentOf} from '../money/pennies.js';
import {amountIn} from './amounts.js';

/** In order. Null until the contractor has named a day. */
export const releaseDaysOf = ({firstReleaseOn, secondReleaseOn}) => {
  const first = firstReleaseOn ?? secondReleaseOn;
  return [first, secondReleaseOn ?? (first && yearAfter(first))].sort();
};

export const retentionOf = (toPay, {retentionPercent}) =>
  percentOf(Math.max(toPay, 0), retentionPercent ?? 0);

/** `[{amount, dueAt, isRetention}]`: the parts of what is `outstanding`. Payments go to the earliest. */
export const instalmentsOf = ({outstanding, left, invoice}, releaseDays) => {
  const retention = retentionOf(left.toPay, invoice.frozen);
  const held = Math.min(outstanding, retention);
  const second = Math.min(held, percentOf(retention, 50));
  const halves = [less(held, second), second].map((amount, at) => ({
    amount,
    dueAt: releaseDays[at] && [releaseDays[at], invoice.dueAt].sort()[1],
    isRetention: true,
  }));
  const main = {amount: less(outstanding, held), dueAt: invoice.dueAt};
  return [main, ...halves].filter(({amount}) => amount > 0);
};

export const retainedOn = ({instalments}) =>
  amountIn(instalments.filter(({isRetention}) => isRetention));

export const overdueOn = ({instalments}, today) =>
  amountIn(instalments.filter(({dueAt}) => dueAt && today > dueAt));

/** What to ask for today: all that is outstanding but retention that is not released yet. */
export const payableOn = ({instalments}, today) =>
  amountIn(
    instalments.filter(
      ({isRetention, dueAt}) => !isRetention || (dueAt && today >= dueAt),
    ),
  );
