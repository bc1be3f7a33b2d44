import {choiceField, flagField, idField, textField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** Something that happened to a sent quote or invoice, under `number`. */
export const activity = jobRecordType({
  collection: 'activities',
  isEvent: true,
  isServerSigned: ({kind}) => kind === 'opened',
  ignored: ['seal'],
  fields: {
    documentId: idField,
    kind: choiceField([
      'shared',
      'link_shared',
      'opened',
      'reminded',
      'renumbering_seen',
    ]),
    number: textField(40),
    withLink: flagField,
  },
});
