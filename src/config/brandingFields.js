import {DOCUMENT_LAYOUTS, PAPERS, parseColour} from '~core/documents';
import {RECORD_TYPES} from '~core/records';
import {DEFAULT_MESSAGES, MESSAGE_FIELDS, templateProblem} from '~core/sending';
import {businessFields} from './businessFields';

const rules = RECORD_TYPES.business.fields;

const optionsOf = table =>
  Object.entries(table).map(([value, {label}]) => ({value, label}));

const prose = (name, label, hint) => ({
  label,
  kind: 'multiline',
  schema: rules[name],
  hint,
});

const message = (type, label, hint) => ({
  ...prose(`${type}Message`, label, hint),
  placeholder: DEFAULT_MESSAGES[type],
  parse: value => ({value, problem: templateProblem(value)}),
});

export const brandingFields = {
  layout: {
    label: 'Layout',
    kind: 'segments',
    options: optionsOf(DOCUMENT_LAYOUTS),
  },
  brandColour: {
    label: 'Colour code',
    parse: parseColour,
    input: {autoCapitalize: 'characters', autoCorrect: false},
    hint: 'Any colour will print readably.',
  },
  logoKey: businessFields.logoKey,
  logoOnColour: businessFields.logoOnColour,
  legalName: {
    label: 'Legal name',
    kind: 'name',
    schema: rules.legalName,
    hint: 'Your own name if you are a sole trader, or the company’s. Invoices must show it.',
  },
  address: businessFields.address,
  paper: {label: 'Paper', kind: 'segments', options: optionsOf(PAPERS)},
  intro: prose('intro', 'Introduction', 'Opens every quote.'),
  terms: prose('terms', 'Terms', 'Printed on every quote.'),
  signOff: prose('signOff', 'Sign-off', 'Ends quotes and invoices.'),
  quoteMessage: message(
    'quote',
    'Message sent with a quote',
    `These are filled in: ${MESSAGE_FIELDS.map(name => `{${name}}`).join(' ')}`,
  ),
  invoiceMessage: message(
    'invoice',
    'Message sent with an invoice',
    'Leave either one empty for the wording shown.',
  ),
};
