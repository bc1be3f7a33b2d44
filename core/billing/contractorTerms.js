// A contractor's usual terms, in words for the tiler.
import {mayReverseCharge} from '../money/reverseCharge.js';

const vatTermsOf = (customer, business) => {
  if (!mayReverseCharge(business, customer, business.vatRate)) {
    return (
      customer.reverseCharge && {
        title: 'Reverse charge not in use',
        subtitle: 'It needs your VAT number and rate.',
      }
    );
  }
  return customer.reverseCharge
    ? {title: 'Reverse charge', subtitle: 'They pay the VAT to HMRC.'}
    : {title: 'No reverse charge', subtitle: 'You charge them VAT.'};
};

/** `{cis, vat}`, each a `{title, subtitle}`. `vat` is false where VAT does not come into it. */
export const contractorTermsOf = (customer, business) => ({
  cis: {
    title: `CIS ${customer.cisRate} %${customer.retentionPercent ? `, retention ${customer.retentionPercent} %` : ''}`,
    subtitle:
      customer.cisRate > 0
        ? 'Withheld on all but the cost of materials.'
        : 'You are paid gross.',
  },
  vat: vatTermsOf(customer, business),
});
