// A quote in a list. `showJob` names its customer and job, for a list across jobs.
import {ListRow, StatusTag} from '~components/Common';
import {formatDay} from '~core/calendar';
import {formatMoney} from '~core/money';
import {remeasuredIn} from '~core/pricing';
import {
  decisionInWords,
  decisionOn,
  laterVersionOf,
  quoteNameOf,
  quoteStatus,
  sharingOf,
  worthOf,
} from '~core/quotes';
import {isSent, jobRecordsIn, recordIn} from '~core/records';
import {documentOf} from '~core/sending';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useToday} from '~hooks/records/useToday';

const progressOf = (jobRecords, quote, status) => {
  if (!isSent(quote)) {
    return 'Not sent yet';
  }
  if (status === 'sent' && !sharingOf(jobRecords, quote).isShared) {
    return 'Not shared yet';
  }
  const isLive = ['sent', 'expired', 'accepted'].includes(status);
  if (
    isLive &&
    !laterVersionOf(jobRecords, quote) &&
    remeasuredIn(jobRecords, quote).length > 0
  ) {
    return 'Remeasured since it was sent';
  }
  if (status === 'sent') {
    return `Valid until ${formatDay(quote.validUntil)}`;
  }
  const decision = decisionOn(jobRecords, quote);
  return decision?.outcome === status && decision.via !== 'hand'
    ? decisionInWords(decision)
    : `Sent ${formatDay(quote.issuedAt)}`;
};

export const QuoteRow = ({quote: {id}, showJob}) => {
  const recordIndex = useIndexWhileFocused();
  const quote = recordIn(recordIndex, 'quote', id);
  const jobRecords = jobRecordsIn(recordIndex, quote?.jobId);
  const today = useToday();
  const {openQuote} = useQuoteActions();
  if (!jobRecords) {
    return null;
  }
  const document = documentOf(recordIndex, 'quote', quote, today);
  const status = quoteStatus(jobRecords, quote, today);
  const name = quoteNameOf(jobRecords, quote);
  const progress = progressOf(jobRecords, quote, status);
  return (
    <ListRow
      title={showJob ? document.customer.name : name}
      subtitle={
        showJob ? `${name} · ${jobRecords.job.title}\n${progress}` : progress
      }
      value={formatMoney(
        worthOf(jobRecords, quote, document),
        document.currency,
      )}
      trailing={<StatusTag status={status} />}
      onPress={() => openQuote(quote.id)}
    />
  );
};
