import {RECORD_TYPES} from '~core';

const rules = RECORD_TYPES.customer.fields;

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
};
