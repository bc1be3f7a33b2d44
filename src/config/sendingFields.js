// The fields of the send sheet.
import {longTextField, RECORD_TYPES} from '~core';

const {phone, email} = RECORD_TYPES.customer.fields;

export const messageFields = {
  message: {
    label: 'Message',
    kind: 'multiline',
    schema: longTextField,
  },
};

/** For a customer who has no contact details yet. */
export const contactAndMessageFields = {
  phone: {label: 'Phone', kind: 'phone', schema: phone},
  email: {label: 'Email', kind: 'email', schema: email},
  ...messageFields,
};
