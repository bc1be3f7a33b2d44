// An answer from the customer that the tiler's own step may have crossed with.
import {Notice} from '~components/Common';
import {acceptedVersionOf, answerInWords, overruledDecisionOn} from '~core';
import {useQuoteActions} from '~hooks/useQuoteActions';
import {useToday} from '~hooks/useToday';

/** On a revision, in draft or waiting for its answer. */
export const AcceptedVersionNotice = ({file, quote}) => {
  const {openQuote} = useQuoteActions();
  const accepted = acceptedVersionOf(file, quote, useToday());
  return (
    accepted && (
      <Notice
        title={`${accepted.number} is accepted`}
        text={`${answerInWords(file, accepted)} It stands unless they accept this revision.`}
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

export const OverruledNotice = ({file, quote}) => {
  const overruled = overruledDecisionOn(file, quote);
  return (
    overruled && (
      <Notice
        tone="warning"
        title="The customer answered first"
        text={`${answerInWords(file, quote)} That stands, though it was marked ${overruled.outcome} on a phone that had not heard yet. To overrule it, choose Correct the answer under More.`}
      />
    )
  );
};
