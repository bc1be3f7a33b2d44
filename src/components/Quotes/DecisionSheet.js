// Records the customer's answer by hand, or corrects the one on record.
import {useState} from 'react';
import {
  ActionButton,
  Field,
  Sheet,
  ThemedText,
  useFields,
  useFieldValues,
} from '~components/Common';
import {decisionFields} from '~config/quoteFields';
import {decisionOn, extrasAgreedFor, quotesReplacedBy} from '~core/quotes';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {ExtrasPicker} from './ExtrasPicker';

export const DecisionSheet = ({
  jobRecords,
  quote,
  document,
  outcome,
  onClose,
}) => {
  const {decide, reopen} = useQuoteActions();
  const [earlier] = useState(() => decisionOn(jobRecords, quote));
  const replaced = quotesReplacedBy(jobRecords, quote).map(
    ({number}) => number,
  );
  const [extraIds, setExtraIds] = useState(() =>
    extrasAgreedFor(jobRecords, quote),
  );
  const form = useFields(decisionFields, {values: {...earlier, outcome}});
  const isAccepting = useFieldValues(form).typed.outcome === 'accepted';

  const closeIf = isDone => isDone && onClose();
  const save = async answer =>
    closeIf(
      await decide(quote, {...answer, ...(isAccepting && {extraIds})}, earlier),
    );

  return (
    <Sheet
      title={earlier ? 'Correct the answer' : 'Record the answer'}
      subtitle={`${quote.number} · ${document.customer.name}`}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Save answer" onPress={form.submit(save)} />
          {earlier && (
            <ActionButton
              kind="quiet"
              label="No answer yet"
              onPress={async () => closeIf(await reopen(quote))}
            />
          )}
        </>
      }>
      <Field form={form} name="outcome" />
      {isAccepting && (
        <ExtrasPicker {...{document, extraIds}} onChange={setExtraIds} />
      )}
      {isAccepting && replaced.length > 0 && (
        <ThemedText variant="small" tone="warning">
          This takes the place of {replaced.join(' and ')}, accepted earlier.
        </ThemedText>
      )}
      {document.cancellationNotice && (
        <Field form={form} name="asksEarlyStart" />
      )}
      <Field form={form} name="reason" />
      <Field form={form} name="by" />
    </Sheet>
  );
};
