import {
  emailField,
  flagField,
  instantField,
  longTextField,
  optional,
  percentField,
  phoneField,
  requiredText,
  textField,
  withDefault,
} from '../fields.js';
import {recordType} from '../recordType.js';

export const customer = recordType({
  texts: ['notes'],
  fields: {
    name: requiredText("Enter the customer's name."),
    phone: phoneField,
    email: emailField,
    address: textField(500),
    notes: longTextField,
    // CIS and the reverse charge apply only to a contractor.
    isContractor: flagField,
    cisRate: withDefault(percentField, 20),
    reverseCharge: flagField,
    retentionPercent: withDefault(percentField, 0),
    createdAt: optional(instantField),
    deleted: flagField,
  },
});
