// The total with the ticked extras. With no script to add them up, the page holds
// the total of every combination, and CSS shows the one that matches the ticks.
import {markup, ownMarkup} from '../../core/documents/index.js';
import {formatMoney} from '../../core/money/index.js';
import {extrasProblem, totalsWithExtras} from '../../core/quotes/index.js';

// Five extras make 32 totals. Past that, a button asks the server instead.
const MAX_LIVE_EXTRAS = 5;

const totalRow = (document, extraIds, label, className = '') => {
  const clash = extrasProblem(document.lines, extraIds);
  if (clash) {
    return markup`<p class="sum problem is-body ${className}">${clash}</p>`;
  }
  const {total, deposit} = totalsWithExtras(document, extraIds);
  const money = amount => formatMoney(amount, document.currency);
  return markup`<p class="sum ${className}"><span class="is-strong">${label}</span><b class="is-heading">${money(total)}</b>${
    deposit.total > 0 &&
    markup`<span class="is-small">Deposit ${money(deposit.total)}</span>`
  }</p>`;
};

/**
 * Whether the page that posted `form` showed the total with these extras. It says which one it
 * `shown` where that does not follow the ticks, and asks to `review` where the browser cannot.
 */
export const wasTotalShown = (document, extraIds, {choice, shown}) => {
  const {total} = totalsWithExtras(document, extraIds);
  const isLive =
    choice === 'accept' &&
    document.lines.filter(line => line.optional).length <= MAX_LIVE_EXTRAS;
  return shown === undefined
    ? isLive || total === document.total
    : shown === total;
};

/** `{css, total, needsButton, shown, isLive}` for a document whose `tickedIds` were last posted. */
export const runningTotalOf = (document, tickedIds) => {
  const ids = document.lines.filter(line => line.optional).map(({id}) => id);
  if (ids.length === 0) {
    return {total: totalRow(document, [], 'Total')};
  }
  if (ids.length > MAX_LIVE_EXTRAS) {
    const label = `Total with ${tickedIds.length} of ${ids.length} extras`;
    return {
      total: totalRow(document, tickedIds, label),
      needsButton: true,
      shown:
        !extrasProblem(document.lines, tickedIds) &&
        totalsWithExtras(document, tickedIds).total,
    };
  }
  const combinations = Array.from({length: 2 ** ids.length}, (_, count) =>
    ids.map((id, at) => Math.floor(count / 2 ** at) % 2 === 1),
  );
  const rules = combinations.map((ticks, count) => {
    const state = ticks.map(
      (isTicked, at) =>
        `:has(#extra-${at}${isTicked ? ':checked' : ':not(:checked)'})`,
    );
    return `body${state.join('')} .sum-${count}`;
  });
  return {
    isLive: true,
    css: ownMarkup(
      `.sum.live,.button.live{display:none}@supports selector(:has(a)){.sum.still,.button.still{display:none}.button.live{display:flex}${rules.join()}{display:flex}}`,
    ),
    total: [
      totalRow(document, [], 'Total before extras', 'still'),
      combinations.map((ticks, count) =>
        totalRow(
          document,
          ids.filter((id, at) => ticks[at]),
          count === 0 ? 'Total' : 'Total with your extras',
          `live sum-${count}`,
        ),
      ),
    ],
  };
};
