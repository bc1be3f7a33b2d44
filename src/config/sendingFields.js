// The fields of the send sheet.
import {longTextField, RECORD_TYPES, requiredText} from '~core/records';
import {businessFields} from './businessFields';

const {phone, email} = RECORD_TYPES.customer.fields;

export const messageFields = {
  message: {label: 'Message', kind: 'multiline', schema: longTextField},
};

const contactFields = {
  phone: {label: 'Phone', kind: 'phone', schema: phone},
  email: {label: 'Email', kind: 'email', schema: email},
};

const addressField = {
  ...businessFields.address,
  schema: requiredText('Enter your business address.', 500),
  hint: 'The cancellation form must show it. You are asked only once.',
};

/** The message, after whatever the customer or the business still lacks. */
export const sendingFields = ({needsContact, needsAddress}) => ({
  ...(needsContact && contactFields),
  ...(needsAddress && {address: addressField}),
  ...messageFields,
});
