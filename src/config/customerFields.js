import {RECORD_TYPES} from '~core/records';
import {cisRateField, retentionField} from './invoiceFields';

const rules = RECORD_TYPES.customer.fields;

const when = ({isContractor}) => isContractor;

export const customerFields = {
  name: {label: 'Name', kind: 'name', schema: rules.name},
  phone: {label: 'Phone', kind: 'phone', schema: rules.phone},
  email: {
    label: 'Email',
    kind: 'email',
    schema: rules.email,
    hint: 'A phone number or an email is needed to send a quote.',
  },
  address: {
    label: 'Address',
    kind: 'multiline',
    schema: rules.address,
    input: {autoCapitalize: 'words'},
  },
  notes: {label: 'Notes', kind: 'multiline', schema: rules.notes},
  isContractor: {
    label: 'A contractor',
    kind: 'switch',
    hint: 'You work for them as a subcontractor, under CIS.',
  },
  cisRate: {
    ...cisRateField,
    initial: RECORD_TYPES.customer.defaults.cisRate,
    hint: '20 % if you are registered for CIS, 30 % if not, 0 % if you are paid gross.',
    when,
  },
  retentionPercent: {...retentionField, schema: rules.retentionPercent, when},
  reverseCharge: {
    label: 'Reverse charge',
    kind: 'switch',
    hint: 'You are both VAT-registered, and they are not the end user.',
    when,
  },
};
