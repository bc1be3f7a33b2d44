// An answer from the customer that the tiler's own step may have crossed with.
import {Notice} from '~components/Common';
import {acceptedVersionOf, overruledDecisionOn} from '~core/quotes';
import {answerInWords} from '~core/sending';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useToday} from '~hooks/records/useToday';

/** On a revision, in draft or waiting for its answer. */
export const AcceptedVersionNotice = ({jobRecords, quote}) => {
  const {openQuote} = useQuoteActions();
  const accepted = acceptedVersionOf(jobRecords, quote, useToday());
  return (
    accepted && (
      <Notice
        title={`${accepted.number} is accepted`}
        text={`${answerInWords(jobRecords, accepted)} It stands unless they accept this revision.`}
        actions={[
          {
            label: `Open ${accepted.number}`,
            onPress: () => openQuote(accepted.id),
          },
        ]}
      />
    )
  );
};

export const OverruledNotice = ({jobRecords, quote}) => {
  const overruled = overruledDecisionOn(jobRecords, quote);
  return (
    overruled && (
      <Notice
        tone="warning"
        title="The customer answered first"
        text={`${answerInWords(jobRecords, quote)} That stands, though it was marked ${overruled.outcome} on a phone that had not heard yet. To overrule it, choose Correct the answer under More.`}
      />
    )
  );
};
