/** What looks wrong in a business's VAT details, as `{field, question, reason}`, or null. */
export const vatWarningOn = ({vatNumber, vatRate}) => {
  if (vatRate > 0 && !vatNumber) {
    return {
      field: 'vatNumber',
      question: `Charge ${vatRate} % VAT with no VAT number?`,
      reason:
        'Only a VAT-registered business may charge VAT, and its invoices must show the number. Add yours, or set the rate to 0.',
    };
  }
  if (vatRate === 0 && vatNumber) {
    return {
      field: 'vatRate',
      question: 'Charge no VAT?',
      reason:
        'You have given a VAT number, but with a rate of 0 % your quotes will have no VAT added.',
    };
  }
  return null;
};

const UK_VAT_RATE = 20;

/** The rate that goes with a VAT number, where that is known; else 0. */
export const standardVatRateFor = (vatNumber, currency) =>
  vatNumber.trim() && currency === 'GBP' ? UK_VAT_RATE : 0;
