import {COUNTERS, RECORD_TYPES, requiredText} from '~core/records';

const rules = RECORD_TYPES.business.fields;

const CURRENCIES = {
  GBP: 'Pound sterling',
  EUR: 'Euro',
  USD: 'US dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  CAD: 'Canadian dollar',
  ZAR: 'South African rand',
  CHF: 'Swiss franc',
  SEK: 'Swedish krona',
  NOK: 'Norwegian krone',
  DKK: 'Danish krone',
  PLN: 'Polish złoty',
  CZK: 'Czech koruna',
  RON: 'Romanian leu',
  AED: 'UAE dirham',
  INR: 'Indian rupee',
  SGD: 'Singapore dollar',
};

/** The usual currencies, and the business's own if it is not among them. */
export const currencyOptions = current =>
  Object.entries({...CURRENCIES, [current]: CURRENCIES[current]}).map(
    ([value, name]) => ({value, label: name ? `${name} (${value})` : value}),
  );

const counter = (label, series) => ({
  label,
  kind: 'whole',
  schema: rules[COUNTERS[series]],
  prefix: `${series}-`,
});

const isCompany = typed => Boolean(typed.companyNumber?.trim());

export const businessFields = {
  name: {
    label: 'Business name',
    kind: 'name',
    // The record's own schema allows a blank name, since a new business has none.
    schema: requiredText('Enter your business name.'),
  },
  logoKey: {label: 'Logo', kind: 'picked', optional: true},
  logoOnColour: {
    label: 'My logo is white',
    kind: 'switch',
    hint: 'Sets it on your colour, so that it shows.',
    when: typed => Boolean(typed.logoKey),
  },
  contactLines: {
    label: 'Contact lines',
    kind: 'lines',
    schema: rules.contactLines,
    hint: 'Phone, email or website, one to a line.',
  },
  address: {
    label: 'Business address',
    kind: 'multiline',
    schema: rules.address,
    input: {autoCapitalize: 'words'},
    hint: 'Invoices and cancellation forms must show it.',
  },
  companyNumber: {
    label: 'Company number',
    schema: rules.companyNumber,
    input: {autoCapitalize: 'characters', autoCorrect: false},
    hint: 'Leave it empty unless you are a limited company.',
  },
  legalName: {
    label: 'Registered name',
    kind: 'name',
    schema: rules.legalName,
    hint: 'Leave it empty if it is your business name.',
    when: isCompany,
  },
  registeredIn: {
    label: 'Registered in',
    kind: 'name',
    schema: rules.registeredIn,
    placeholder: 'Such as England and Wales',
    when: isCompany,
  },
  registeredOffice: {
    label: 'Registered office',
    kind: 'multiline',
    schema: rules.registeredOffice,
    input: {autoCapitalize: 'words'},
    hint: 'Leave it empty if it is your business address.',
    when: isCompany,
  },
  vatNumber: {
    label: 'VAT number',
    schema: rules.vatNumber,
    input: {autoCapitalize: 'characters', autoCorrect: false},
    hint: 'Leave it empty if you are not registered.',
  },
  vatRate: {
    label: 'VAT rate',
    kind: 'amount',
    schema: rules.vatRate,
    suffix: '%',
    optional: true,
    blank: 0,
  },
  currency: {label: 'Currency', kind: 'choice', schema: rules.currency},
  quoteValidityDays: {
    label: 'Quotes valid for',
    kind: 'whole',
    schema: rules.quoteValidityDays,
    suffix: 'days',
  },
  paymentTermsDays: {
    label: 'Payment due in',
    kind: 'whole',
    schema: rules.paymentTermsDays,
    suffix: 'days',
  },
  timeZone: {
    label: 'Time zone',
    kind: 'choice',
    schema: rules.timeZone,
    hint: 'Due dates and expiry follow it.',
  },
  bankDetails: {
    label: 'Bank details',
    kind: 'multiline',
    schema: rules.bankDetails,
    hint: 'Printed on invoices and for deposits: account name, sort code and number.',
  },
  nextQuoteNo: counter('Next quote number', 'Q'),
  nextInvoiceNo: counter('Next invoice number', 'INV'),
  nextCreditNo: counter('Next credit note number', 'CN'),
  reviewLink: {
    label: 'Review link',
    kind: 'url',
    schema: rules.reviewLink,
    placeholder: 'https://',
    hint: 'The link to your Google reviews, if you have one.',
  },
};
