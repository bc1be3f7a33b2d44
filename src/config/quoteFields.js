// What a quote says besides its lines, and the answer to it.
import {EARLY_START_REQUEST} from '~core/quotes';
import {RECORD_TYPES} from '~core/records';

const quote = RECORD_TYPES.quote.fields;
const decision = RECORD_TYPES.decision.fields;

export const quoteFields = {
  scope: {
    label: 'Scope of work',
    kind: 'multiline',
    schema: quote.scope,
    placeholder: 'What you will do, in a sentence or two',
  },
  exclusions: {
    label: 'Not included',
    kind: 'multiline',
    schema: quote.exclusions,
    placeholder: 'Such as plumbing, or taking away old tiles',
  },
  depositPercent: {
    label: 'Deposit',
    kind: 'amount',
    schema: quote.depositPercent,
    suffix: '%',
    optional: true,
    blank: 0,
    placeholder: 'None',
    format: percent => (percent === 0 ? '' : String(percent)),
  },
  detail: {
    label: 'Prices the customer sees',
    kind: 'segments',
    options: [
      {value: 'lines', label: 'Every line'},
      {value: 'rooms', label: 'By room'},
      {value: 'total', label: 'One total'},
    ],
  },
  cancellationNotice: {
    label: '14-day cancellation notice',
    kind: 'switch',
    hint: 'Adds the notice and form that a UK homeowner must be given.',
  },
};

const ANSWERS = [
  {value: 'accepted', label: 'Accepted'},
  {value: 'declined', label: 'Declined'},
];

export const decisionFields = {
  outcome: {label: 'Answer', kind: 'segments', options: ANSWERS},
  by: {label: 'Who told you (optional)', kind: 'name', schema: decision.by},
  asksEarlyStart: {
    label: 'They asked for an early start',
    kind: 'switch',
    hint: 'In writing, for work to begin within their 14 days to cancel.',
    when: ({outcome}) => outcome === 'accepted',
  },
  reason: {
    label: 'Reason (optional)',
    schema: decision.reason,
    placeholder: 'Such as price, or timing',
    when: ({outcome}) => outcome === 'declined',
  },
};

export const signingFields = {
  by: {label: 'Your full name', kind: 'name', schema: decision.by},
  asksEarlyStart: {
    label: 'Start sooner (optional)',
    kind: 'switch',
    hint: EARLY_START_REQUEST,
  },
  signature: {
    label: 'Signature',
    kind: 'picked',
    schema: decision.signature,
    missing: 'Sign in the box to accept.',
  },
};
