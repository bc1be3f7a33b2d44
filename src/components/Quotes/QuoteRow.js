// A quote in a list. `showJob` names its customer and job, for a list across jobs.
import {ListRow, StatusTag} from '~components/Common';
import {
  decisionInWords,
  decisionOn,
  documentOf,
  formatDay,
  formatMoney,
  isSent,
  jobFileIn,
  laterVersionOf,
  quoteNameOf,
  quoteStatus,
  recordIn,
  remeasuredIn,
  sharingOf,
  worthOf,
} from '~core';
import {useBooksInView} from '~hooks/useBooksInView';
import {useQuoteActions} from '~hooks/useQuoteActions';
import {useToday} from '~hooks/useToday';

const progressOf = (file, quote, status) => {
  if (!isSent(quote)) {
    return 'Not sent yet';
  }
  if (status === 'sent' && !sharingOf(file, quote).isShared) {
    return 'Not shared yet';
  }
  const isLive = ['sent', 'expired', 'accepted'].includes(status);
  if (
    isLive &&
    !laterVersionOf(file, quote) &&
    remeasuredIn(file, quote).length > 0
  ) {
    return 'Remeasured since it was sent';
  }
  if (status === 'sent') {
    return `Valid until ${formatDay(quote.validUntil)}`;
  }
  const decision = decisionOn(file, quote);
  return decision?.outcome === status && decision.via !== 'hand'
    ? decisionInWords(decision)
    : `Sent ${formatDay(quote.issuedAt)}`;
};

export const QuoteRow = ({quote: {id}, showJob}) => {
  const books = useBooksInView();
  const quote = recordIn(books, 'quote', id);
  const file = jobFileIn(books, quote?.jobId);
  const today = useToday();
  const {openQuote} = useQuoteActions();
  if (!file) {
    return null;
  }
  const document = documentOf(books, 'quote', quote, today);
  const status = quoteStatus(file, quote, today);
  const name = quoteNameOf(file, quote);
  const progress = progressOf(file, quote, status);
  return (
    <ListRow
      title={showJob ? document.customer.name : name}
      subtitle={showJob ? `${name} · ${file.job.title}\n${progress}` : progress}
      value={formatMoney(worthOf(file, quote, document), document.currency)}
      trailing={<StatusTag status={status} />}
      onPress={() => openQuote(quote.id)}
    />
  );
};
