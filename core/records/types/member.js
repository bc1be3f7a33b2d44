import {choiceField, idField, optional, requiredEmail} from '../fields.js';
import {recordType} from '../recordType.js';

export const member = recordType({
  writers: 'server',
  fields: {
    userId: optional(idField),
    role: choiceField(['owner', 'member']),
    invitedEmail: requiredEmail,
    status: choiceField(['invited', 'active']),
  },
});
