import {
  dayField,
  idField,
  instantField,
  longTextField,
  numberField,
  optional,
  percentField,
  requiredText,
  textField,
} from '../fields.js';
import {recordType} from '../recordType.js';

export const job = recordType({
  parent: {field: 'customerId', type: 'customer'},
  texts: ['notes'],
  together: {location: ['siteLat', 'siteLng']},
  ignored: ['status'],
  fields: {
    customerId: idField,
    title: requiredText('Give the job a title.'),
    // These two are all that a showcase caption says of the job.
    jobType: textField(60),
    town: textField(80),
    siteAddress: textField(500),
    siteLat: optional(numberField(-90, 90)),
    siteLng: optional(numberField(-180, 180)),
    notes: longTextField,
    // Null follows the business's rate.
    vatRate: optional(percentField),
    // When a contractor releases each half of the retention. The second is usually a year on.
    firstReleaseOn: optional(dayField),
    secondReleaseOn: optional(dayField),
    reviewRequestedAt: optional(instantField),
    // Who was asked. Null means the job's present customer.
    reviewCustomerId: optional(idField),
    createdAt: optional(instantField),
    updatedAt: optional(instantField),
  },
});
