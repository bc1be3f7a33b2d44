import {draftBathroom} from '../../documents/testing/bathroom.js';
import {decisionEdit} from '../acceptance.js';
import {quoteStatus} from '../quoteStatus.js';
import {revisionEdit} from '../revisions.js';
import {EXTRAS} from './extras.js';

/** The worked bathroom with its extras, sent as Q-0001, and ways to take it further. */
export const sentQuote = changes => {
  const {ledger, jobId, quoteId} = draftBathroom(changes);
  ledger.change('quote', quoteId, {lines: EXTRAS});
  ledger.send('quote', quoteId);
  const quote = (id = quoteId) => ledger.get('quote', id);
  const jobRecords = () => ledger.jobRecords(jobId);
  return {
    ledger,
    jobId,
    quoteId,
    quote,
    jobRecords,
    status: id => quoteStatus(jobRecords(), quote(id), ledger.today),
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
