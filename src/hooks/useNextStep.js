// A job's next step, and what its button does.
import {useNavigation} from '@react-navigation/native';
import {nextStepOf, quoteToReviseOf} from '~core';
import {useInvoiceActions} from './useInvoiceActions';
import {useJobMoves} from './useJobMoves';
import {useQuoteActions} from './useQuoteActions';
import {useToday} from './useToday';

export const useNextStep = file => {
  const {navigate} = useNavigation();
  const {openQuote, startQuote, reviseQuote} = useQuoteActions();
  const {openInvoice, startInvoice, startDeposit} = useInvoiceActions();
  const {move} = useJobMoves(file);
  const step = nextStepOf(file, useToday());
  const jobId = file.job.id;

  const quoteAgain = () => {
    const sent = quoteToReviseOf(file);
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
