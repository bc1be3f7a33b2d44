/** A trader with no VAT number and no rate never shows the word. */
export const showsVat = ({business, vatRate}) =>
  Boolean(business.vatNumber) || vatRate > 0;

/** The rows under a document's lines, for the screen and for print. */
export const plainTotalRows = document => {
  const {discount, discountAmount, linesTotal, subtotal, vat, total} = document;
  const percent = discount?.kind === 'percent' ? ` ${discount.value} %` : '';
  const reversed = document.reverseCharge ? ', reverse charge' : '';
  return [
    discountAmount > 0 && {label: 'Before discount', amount: linesTotal},
    discountAmount > 0 && {
      label: `Discount${percent}`,
      amount: -discountAmount,
    },
    showsVat(document) && {label: 'Subtotal', amount: subtotal},
    showsVat(document) && {
      label: `VAT ${document.vatRate} %${reversed}`,
      amount: vat,
    },
    {label: 'Total', amount: total, strong: true},
  ].filter(Boolean);
};
