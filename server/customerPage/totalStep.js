// A step of its own, for a total that the quote's page could not show as the extras were ticked.
import {markup} from '../../core/documents/index.js';
import {formatMoney, less} from '../../core/money/index.js';
import {
  acceptanceInWords,
  extrasOfferedIn,
  totalsWithExtras,
} from '../../core/quotes/index.js';
import {banner} from './parts.js';

const hidden = (name, value) =>
  markup`<input type="hidden" name="${name}" value="${value}">`;

/** `{printable, slots}`: a short paper under the quote's letterhead, with the form that binds. */
export const totalStep = ({printable}, {by, extraIds, asksEarlyStart}) => {
  const {type, currency, business, customer, job} = printable.document;
  const money = amount => formatMoney(amount, currency);
  const quoted = printable.document.total;
  const {total, deposit} = totalsWithExtras(printable.document, extraIds);
  const chosen = extrasOfferedIn(printable.document)
    .map((extra, at) => ({...extra, at}))
    .filter(({id}) => extraIds.includes(id));
  const form = markup`<form class="part boxed" method="post" action="#answer">${[
    hidden('name', by),
    hidden('shown', total),
    asksEarlyStart && hidden('earlyStart', 'yes'),
    chosen.map(({at}) => hidden('extra', at)),
  ]}<p class="is-small">${acceptanceInWords(printable.document)}</p><button class="button main" name="choice" value="accept">Accept for ${money(total)}</button><button class="button second" formaction="#extras" name="choice" value="total">Change your extras</button></form>`;
  return {
    printable: {
      ...printable,
      document: {type, currency, business, customer, job},
      totalRows: [
        {label: 'Before extras', amount: quoted},
        {label: 'Your extras', amount: less(total, quoted)},
        {label: 'Total', amount: total, strong: true},
      ],
      statements: [
        ...chosen.map(({name, price}) => `${name}: ${price}`),
        ...(deposit.total > 0
          ? [`The deposit is ${money(deposit.total)}.`]
          : []),
      ],
    },
    slots: {
      top: banner({
        tone: 'warn',
        title: 'Check your total',
        lines: [
          `With your extras it comes to ${money(total)}. Nothing is agreed until you accept that below.`,
        ],
      }),
      afterTotals: form,
    },
  };
};
