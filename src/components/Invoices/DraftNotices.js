// What a draft invoice has missed: news on its job, and details that the law asks for.
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components/Common';
import {
  agreedLinesFields,
  differenceInWords,
  duplicateFinalOf,
  missingDetailsOf,
  newVatRateFor,
} from '~core/billing';
import {acceptedQuotesOf, unansweredQuoteOf} from '~core/quotes';
import {useAccount} from '~hooks/account/useAccount';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';

// A customer says yes on the doorstep, and the quote is never marked.
const UnansweredQuote = ({quote}) => {
  const {decide, openQuote} = useQuoteActions();
  return (
    <Notice
      title={`${quote.number} is not marked accepted`}
      text="Once it is, this invoice can take its lines."
      actions={[
        quote.lines.some(line => line.optional)
          ? {label: `Open ${quote.number}`, onPress: () => openQuote(quote.id)}
          : {
              label: 'Mark accepted',
              onPress: () => decide(quote, {outcome: 'accepted'}),
            },
      ]}
    />
  );
};

export const DraftNotices = ({jobRecords, invoice, document}) => {
  const {change} = useEdits();
  const apply = fields => () => change('invoice', invoice.id, fields);
  const rival = duplicateFinalOf(jobRecords, invoice, document);
  const vatRate = newVatRateFor(jobRecords, invoice, document, useBusiness());
  const leftOut =
    invoice.kind === 'final' &&
    acceptedQuotesOf(jobRecords).find(
      ({id}) => !document.quoteIds.includes(id),
    );
  const unanswered =
    invoice.kind === 'final' &&
    unansweredQuoteOf(jobRecords, document.issuedAt);
  return (
    <>
      {unanswered && <UnansweredQuote quote={unanswered} />}
      {rival && (
        <Notice
          tone="warning"
          title={`${rival.number} already bills this job`}
          text="Sent as it is, this would bill the work twice."
          actions={[
            {
              label: `Take off ${rival.number}`,
              onPress: apply({followsFinal: true}),
            },
          ]}
        />
      )}
      {vatRate !== null && (
        <Notice
          tone="warning"
          title={`You are ${vatRate ? 'now' : 'no longer'} VAT-registered`}
          text="This draft has the rate that the job began with. Invoices already sent keep theirs."
          actions={[
            {
              label: vatRate ? `Add ${vatRate} % VAT` : 'Take off the VAT',
              onPress: apply({vatRate}),
            },
          ]}
        />
      )}
      {(document.difference !== 0 || leftOut) && (
        <Notice
          tone="warning"
          title={
            leftOut
              ? `${leftOut.number} is accepted, and not on this invoice`
              : 'Not what was agreed'
          }
          text={document.difference !== 0 && differenceInWords(document)}
          actions={[
            {
              label: 'Use the agreed lines',
              onPress: apply(agreedLinesFields(jobRecords, invoice)),
            },
          ]}
        />
      )}
    </>
  );
};

const inList = names =>
  names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names[0];

export const MissingDetails = ({jobRecords, document}) => {
  const {navigate} = useNavigation();
  const {isOwner} = useAccount();
  const missing = missingDetailsOf(document);
  const lacks = whose => missing.some(({of}) => of === whose);
  const {customerId} = jobRecords.job;
  return (
    missing.length > 0 && (
      <Notice
        tone="warning"
        title="Details to add"
        text={`An invoice should show ${inList(missing.map(({name}) => name))}.`}
        actions={[
          lacks('business') &&
            isOwner && {
              label: 'Business details',
              onPress: () => navigate('BusinessSetup'),
            },
          lacks('customer') && {
            label: 'Edit customer',
            onPress: () => navigate('CustomerForm', {customerId}),
          },
        ]}
      />
    )
  );
};
