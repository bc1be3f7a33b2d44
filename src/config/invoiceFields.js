import {PAYMENT_METHODS} from '~core/billing';
import {priceField, RECORD_TYPES} from '~core/records';
import {optionsOf} from './optionsOf';
import {quoteFields} from './quoteFields';

const rules = RECORD_TYPES.invoice.fields;
const job = RECORD_TYPES.job.fields;
const payment = RECORD_TYPES.payment.fields;
const variation = RECORD_TYPES.variation.fields;

export const cisRateField = {
  label: 'CIS withheld',
  kind: 'segments',
  options: [20, 30, 0].map(value => ({value, label: `${value} %`})),
};

export const retentionField = {
  label: 'Retention (optional)',
  kind: 'amount',
  suffix: '%',
  optional: true,
  hint: 'The share of each invoice that they hold back.',
};

export const releaseFields = {
  firstReleaseOn: {
    label: 'First half released on',
    kind: 'day',
    schema: job.firstReleaseOn,
    optional: true,
    hint: 'Usually at practical completion. It is not chased until you give a day.',
  },
  secondReleaseOn: {
    label: 'Second half released on',
    kind: 'day',
    schema: job.secondReleaseOn,
    optional: true,
    hint: 'A year after the first, unless you change it.',
  },
};

export const invoiceFields = {
  dueOn: {label: 'Due date', kind: 'day', schema: rules.dueOn, optional: true},
  suppliedOn: {
    label: 'Supply date',
    kind: 'day',
    schema: rules.suppliedOn,
    optional: true,
  },
  vatRate: {
    label: 'VAT rate',
    kind: 'amount',
    schema: rules.vatRate,
    suffix: '%',
    optional: true,
  },
  customerReference: {
    label: 'Their order number (optional)',
    schema: rules.customerReference,
  },
  detail: quoteFields.detail,
  exchangeRate: {
    label: 'Exchange rate',
    kind: 'amount',
    schema: rules.exchangeRate,
    optional: true,
  },
  cisRate: cisRateField,
  retentionPercent: {...retentionField, schema: rules.retentionPercent},
  materialsCost: {
    label: 'What the materials cost you',
    kind: 'money',
    inPennies: true,
    schema: rules.materialsCost,
    optional: true,
  },
  reverseCharge: {
    label: 'Reverse charge',
    kind: 'switch',
    hint: 'Turn it off if they are the end user.',
  },
};

export const basisOptions = ({hasWhole, chargesVat}) =>
  optionsOf({
    ...(hasWhole && {percent: 'Percent'}),
    ...(chargesVat
      ? {gross: 'With VAT', net: 'Before VAT'}
      : {gross: 'Amount'}),
  });

const portionFields = {
  basis: {label: 'Give it as', kind: 'segments'},
  value: {label: 'Amount', kind: 'amount', inPennies: true, schema: priceField},
};

export const earlyInvoiceForm = {
  kind: {
    label: 'Kind of invoice',
    kind: 'segments',
    options: optionsOf({deposit: 'Deposit', stage: 'Stage payment'}),
  },
  ...portionFields,
  description: {label: 'What it is for (optional)', schema: rules.description},
};

export const creditNoteForm = {
  ...portionFields,
  description: {label: 'Reason (optional)', schema: rules.description},
};

export const paymentFields = {
  amount: {
    label: 'Amount',
    kind: 'money',
    inPennies: true,
    schema: payment.amount,
  },
  method: {label: 'Method', kind: 'chips', options: optionsOf(PAYMENT_METHODS)},
  paidOn: {
    label: 'Date paid',
    kind: 'day',
    schema: payment.paidOn,
    missing: 'Choose the day.',
  },
  note: {
    label: 'Note (optional)',
    schema: payment.note,
    hint: 'For you. The customer does not see it.',
  },
};

/** The part of a payment that goes to one invoice. */
export const shareField = ({number}) => ({
  label: `Towards ${number}`,
  kind: 'money',
  inPennies: true,
  schema: priceField,
  optional: true,
});

export const variationFields = {
  isOmission: {
    label: 'Kind of change',
    kind: 'segments',
    initial: false,
    options: [
      {value: false, label: 'Extra'},
      {value: true, label: 'Omission'},
    ],
  },
  description: {label: 'What has changed', schema: variation.description},
  price: {
    label: 'Price',
    kind: 'money',
    inPennies: true,
    schema: variation.price,
  },
  materialsCost: {
    label: 'What its materials cost you (optional)',
    kind: 'money',
    inPennies: true,
    schema: variation.materialsCost,
    optional: true,
    hint: 'CIS is not withheld on this. Left empty, it is the cost of those listed.',
  },
  supplies: {
    label: 'Materials (optional)',
    kind: 'picked',
    schema: variation.supplies,
    initial: [],
  },
  agreedBy: {label: 'Agreed by', kind: 'name', schema: variation.agreedBy},
  agreedOn: {
    label: 'Agreed on',
    kind: 'day',
    schema: variation.agreedOn,
    missing: 'Choose the day.',
  },
};
