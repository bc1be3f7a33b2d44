import {draftType} from '../draftType.js';
import {
  choiceField,
  flagField,
  longTextField,
  percentField,
  withDefault,
} from '../fields.js';

export const quote = draftType('quote', {
  shelf: 'quotes',
  ignored: ['validUntil'],
  fields: {
    scope: longTextField,
    exclusions: longTextField,
    detail: withDefault(choiceField(['lines', 'rooms', 'total']), 'lines'),
    depositPercent: withDefault(percentField, 0),
    cancellationNotice: flagField,
  },
});
