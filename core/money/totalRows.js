import {formatMoney} from './format.js';
import {chargedRateOf} from './reverseCharge.js';
import {vatPartsOf} from './vat.js';

/** Whether a document mentions VAT. It does not if there is no VAT number and no rate. */
export const showsVat = ({business, vatRate}) =>
  Boolean(business.vatNumber) || vatRate > 0;

const vatRowsOf = document => {
  const {subtotal, vat, vatRate, billedApart, currency} = document;
  const reversed = document.reverseCharge ? ', reverse charge' : '';
  const rated = on => `VAT ${vatRate} %${on}${reversed}`;
  if (!billedApart) {
    return showsVat(document) ? [{label: rated(''), amount: vat}] : [];
  }
  const on = part => ` on ${formatMoney(part.subtotal, currency)}`;
  const [billed, rest] = vatPartsOf(
    subtotal,
    chargedRateOf(document),
    billedApart,
  );
  return [
    {label: `VAT as invoiced${on(billed)}`, amount: billed.vat},
    rest && showsVat(document) && {label: rated(on(rest)), amount: rest.vat},
  ];
};

/** The rows under a document's lines, for the screen and for print. */
export const plainTotalRows = document => {
  const {discount, discountAmount, linesTotal, subtotal, total} = document;
  const percent = discount?.kind === 'percent' ? ` ${discount.value} %` : '';
  const vatRows = vatRowsOf(document);
  return [
    discountAmount > 0 && {label: 'Before discount', amount: linesTotal},
    discountAmount > 0 && {
      label: `Discount${percent}`,
      amount: -discountAmount,
    },
    vatRows.length > 0 && {label: 'Subtotal', amount: subtotal},
    ...vatRows,
    {label: 'Total', amount: total, strong: true},
  ].filter(Boolean);
};
