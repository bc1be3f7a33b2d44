import {draftBathroom} from '../../../documents/testing/bathroom.js';
import {decisionEdit, quoteStatus, revisionEdit} from '../../../index.js';
import {EXTRAS} from './extras.js';

/** The worked bathroom with its extras, sent as Q-0001, and ways to take it further. */
export const sentQuote = changes => {
  const {ledger, jobId, quoteId} = draftBathroom(changes);
  ledger.change('quote', quoteId, {lines: EXTRAS});
  ledger.send('quote', quoteId);
  const quote = (id = quoteId) => ledger.get('quote', id);
  const file = () => ledger.file(jobId);
  return {
    ledger,
    jobId,
    quoteId,
    quote,
    file,
    status: id => quoteStatus(file(), quote(id), ledger.today),
    decide: (outcome, answer, id) => {
      const edit = decisionEdit(
        quote(id),
        {outcome, ...answer},
        ledger.newId(),
      );
      ledger.commit([edit], {
        role: answer?.via === 'link' ? 'server' : 'owner',
      });
      return ledger.get('decision', edit.recordId);
    },
    revise: (fields = {}) => {
      const id = ledger.newId();
      ledger.commit([revisionEdit('quote', quote(), id)]);
      ledger.change('quote', id, fields);
      ledger.send('quote', id);
      return id;
    },
  };
};
