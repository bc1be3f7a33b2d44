// A job's next step, and what its button does.
import {useNavigation} from '@react-navigation/native';
import {nextStepOf} from '~core/jobs';
import {quoteToReviseOf} from '~core/quotes';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useToday} from '~hooks/records/useToday';
import {useJobMoves} from './useJobMoves';

export const useNextStep = jobRecords => {
  const {navigate} = useNavigation();
  const {openQuote, startQuote, reviseQuote} = useQuoteActions();
  const {openInvoice, startInvoice, startDeposit} = useInvoiceActions();
  const {move} = useJobMoves(jobRecords);
  const step = nextStepOf(jobRecords, useToday());
  const jobId = jobRecords.job.id;

  const quoteAgain = () => {
    const sent = quoteToReviseOf(jobRecords);
    return sent ? reviseQuote(sent) : startQuote(jobId);
  };

  const actions = {
    measure: () => navigate('AreaSketch', {jobId}),
    price: () => navigate('PriceArea', {jobId, areaId: step.id}),
    quoteAgain,
    openQuote: () => openQuote(step.id),
    billDeposit: () => startDeposit(jobId),
    start: () => move('in_progress'),
    complete: () => move('complete'),
    createInvoice: () => startInvoice(jobId),
    openInvoice: () => openInvoice(step.id),
  };
  return {...step, take: actions[step.action]};
};
