import {bothNotesKept} from '../clashes.js';
import {
  emailField,
  flagField,
  instantField,
  longTextField,
  optional,
  phoneField,
  requiredText,
  textField,
} from '../fields.js';
import {recordType} from '../recordType.js';

export const customer = recordType({
  guard: bothNotesKept,
  fields: {
    name: requiredText("Enter the customer's name."),
    phone: phoneField,
    email: emailField,
    address: textField(500),
    notes: longTextField,
    createdAt: optional(instantField),
    deleted: flagField,
  },
});
