// A job's next step, and what its button does.
import {useNavigation} from '@react-navigation/native';
import {newQuoteFields, nextStepOf, quoteToReviseOf, revisionEdit} from '~core';
import {newId} from '~utils/newId';
import {useEdits} from './useEdits';
import {useJobMoves} from './useJobMoves';
import {useToday} from './useToday';

export const useNextStep = file => {
  const {navigate} = useNavigation();
  const {commit} = useEdits();
  const {move} = useJobMoves(file);
  const step = nextStepOf(file, useToday());
  const jobId = file.job.id;

  const startQuote = async () => {
    const quoteId = newId();
    const sent = quoteToReviseOf(file);
    const isStarted = await commit(books => [
      sent
        ? revisionEdit('quote', sent, quoteId)
        : {
            type: 'quote',
            recordId: quoteId,
            fields: newQuoteFields(books, jobId),
          },
    ]);
    if (isStarted) {
      navigate('QuoteEditor', {quoteId});
    }
  };

  const actions = {
    measure: () => navigate('AreaSketch', {jobId}),
    price: () => navigate('PriceArea', {jobId, areaId: step.id}),
    buildQuote: startQuote,
    quoteAgain: startQuote,
    openQuote: () => navigate('QuoteEditor', {quoteId: step.id}),
    start: () => move('in_progress'),
    complete: () => move('complete'),
    openInvoice: () => navigate('InvoiceEditor', {invoiceId: step.id}),
  };
  return {...step, take: actions[step.action]};
};
