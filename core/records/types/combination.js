import {choiceFields} from '../choiceFields.js';
import {requiredText} from '../fields.js';
import {recordType} from '../recordType.js';

/** A zone's choices saved by name, such as "Porcelain floor". */
export const combination = recordType({
  fields: {
    name: requiredText('Give the combination a name.', 60),
    ...choiceFields,
  },
});
