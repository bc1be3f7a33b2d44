// A sent quote's footer: record the answer, or else the step that follows it.
import {ActionButton, ButtonRow} from '~components/Common';
import {BillingBar} from '~components/Invoices/BillingBar';
import {successorOf} from '~core/quotes';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';

/** `onAsk(outcome)` opens the sheet that takes extras, a name or a reason. */
export const AnswerBar = ({jobRecords, quote, status, onAsk}) => {
  const {decide, openQuote, reviseQuote} = useQuoteActions();

  if (status === 'replaced') {
    const {id, number} = successorOf(jobRecords, quote);
    return (
      <ActionButton label={`Open ${number}`} onPress={() => openQuote(id)} />
    );
  }
  if (status === 'accepted') {
    return <BillingBar jobRecords={jobRecords} />;
  }
  if (status === 'declined' || status === 'withdrawn') {
    return <ActionButton label="Revise" onPress={() => reviseQuote(quote)} />;
  }
  const accept = () =>
    quote.lines.some(line => line.optional)
      ? onAsk('accepted')
      : decide(quote, {outcome: 'accepted'});
  return (
    <ButtonRow>
      <ActionButton
        grow
        kind="second"
        label="Mark declined"
        onPress={() => onAsk('declined')}
      />
      <ActionButton grow label="Mark accepted" onPress={accept} />
    </ButtonRow>
  );
};
