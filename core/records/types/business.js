import * as z from 'zod';

import {isTimeZone} from '../../calendar/index.js';
import {
  choiceField,
  flagField,
  idField,
  longTextField,
  optional,
  optionalText,
  percentField,
  textField,
  webLinkField,
  wholeField,
  withDefault,
} from '../fields.js';
import {recordType} from '../recordType.js';

/** The counter behind each series of document numbers. */
export const COUNTERS = {
  Q: 'nextQuoteNo',
  INV: 'nextInvoiceNo',
  CN: 'nextCreditNo',
};

export const DEFAULT_BRAND_COLOUR = '#1F5F5B';

const counterField = withDefault(wholeField(1, 99999999), 1);

export const currencyField = z
  .string({error: 'Choose a currency.'})
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Give a three-letter currency code, such as GBP.');

export const business = recordType({
  writers: 'owner',
  texts: ['intro', 'terms', 'quoteMessage', 'invoiceMessage'],
  ignored: ['highestIssued'],
  fields: {
    name: textField(),
    logoKey: optional(idField),
    contactLines: withDefault(
      z.array(textField()).max(12, 'Keep to 12 contact lines.'),
      [],
    ),
    vatNumber: optionalText(40),
    vatRate: withDefault(percentField, 0),
    currency: withDefault(currencyField, 'GBP'),
    quoteValidityDays: withDefault(wholeField(1, 365), 30),
    paymentTermsDays: withDefault(wholeField(0, 365), 14),
    bankDetails: textField(1000),
    reviewLink: webLinkField,
    timeZone: withDefault(
      z.string().max(64).refine(isTimeZone, 'That is not a time zone.'),
      'Europe/London',
    ),
    legalName: textField(),
    address: textField(500),
    // A limited company must print these. A blank `registeredOffice` means the address above.
    companyNumber: textField(40),
    registeredIn: textField(60),
    registeredOffice: textField(500),
    brandColour: withDefault(
      z.string().regex(/^#[\da-f]{6}$/i, 'Give a colour as #RRGGBB.'),
      DEFAULT_BRAND_COLOUR,
    ),
    layout: withDefault(choiceField(['banner', 'classic', 'studio']), 'banner'),
    // For a white logo, which would vanish on paper.
    logoOnColour: flagField,
    paper: withDefault(choiceField(['A4', 'Letter']), 'A4'),
    intro: longTextField,
    terms: longTextField,
    signOff: textField(500),
    // Blank gives the usual wording.
    quoteMessage: longTextField,
    invoiceMessage: longTextField,
    nextQuoteNo: counterField,
    nextInvoiceNo: counterField,
    nextCreditNo: counterField,
  },
  // A counter can be edited, but never to a number that has already been issued.
  normalise: record => {
    const raised = Object.entries(record.highestIssued ?? {}).map(
      ([series, highest]) => [
        COUNTERS[series],
        Math.max(record[COUNTERS[series]], highest + 1),
      ],
    );
    return {...record, ...Object.fromEntries(raised)};
  },
});
