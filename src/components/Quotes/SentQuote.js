// The body of the Quote Editor once the quote is sent and locked.
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePen from 'lucide-react-native/icons/file-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useMemo} from 'react';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Column,
  Columns,
  Notice,
  Row,
  Section,
  TotalRows,
} from '~components/Common';
import {RemeasureNotice, RoomCards} from '~components/Lines';
import {CustomerLink, SendNotices, Timeline} from '~components/Sending';
import {plainTotalRows} from '~core/money';
import {remeasuredIn} from '~core/pricing';
import {
  isLostSince,
  laterVersionOf,
  quoteTimelineOf,
  worthOf,
} from '~core/quotes';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {AcceptedVersionNotice, OverruledNotice} from './AnswerNotices';
import {QuoteSummary} from './QuoteSummary';
import {QuoteWording} from './QuoteWording';
import {RevisionChanges} from './RevisionChanges';

const RevisionNotice = ({jobRecords, quote, status}) => {
  const {openQuote, reviseQuote} = useQuoteActions();
  const later = laterVersionOf(jobRecords, quote);
  if (status === 'replaced') {
    return null;
  }
  if (!later) {
    return (
      <RemeasureNotice
        title="Remeasured since this was sent"
        entries={remeasuredIn(jobRecords, quote)}
        action={{label: 'Make a revision', onPress: () => reviseQuote(quote)}}
      />
    );
  }
  return (
    <Notice
      icon={FilePen}
      title={
        later.number ? `Revised as ${later.number}` : 'A revision is in draft'
      }
      text={`${quote.number} stands until that is ${status === 'accepted' ? 'accepted' : 'sent'}.`}
      actions={[
        {label: 'Open the revision', onPress: () => openQuote(later.id)},
      ]}
    />
  );
};

const NextSteps = ({quote, status, isOpen, flow}) => {
  const navigation = useNavigation();
  const {reviseQuote} = useQuoteActions();
  const steps = [
    isOpen && {
      label: 'Remind',
      icon: BellRing,
      onPress: flow.startReminding,
    },
    {label: 'Revise', icon: FilePen, onPress: () => reviseQuote(quote)},
    status !== 'accepted' && {
      label: 'Sign',
      'aria-label': 'Sign on this phone',
      icon: PenLine,
      onPress: () => navigation.navigate('SignQuote', {quoteId: quote.id}),
    },
  ];
  return (
    <Row wrap gap="sm">
      {steps.filter(Boolean).map(step => (
        <ActionButton key={step.label} kind="second" compact grow {...step} />
      ))}
    </Row>
  );
};

export const SentQuote = ({jobRecords, quote, document, status, flow}) => {
  const {lines} = quote;
  const {currency, total} = document;
  const entries = useMemo(() => lines.map(line => ({line})), [lines]);
  const worth = worthOf(jobRecords, quote, document);
  const isOpen = status === 'sent' && !isLostSince(jobRecords, quote);
  const totalRows = [
    ...plainTotalRows(document),
    worth !== total && {
      label: 'With the chosen extras',
      amount: worth,
    },
  ];
  return (
    <Columns>
      <Column>
        <SendNotices flow={flow} isSettled={!isOpen} />
        <OverruledNotice {...{jobRecords, quote}} />
        {isOpen && <AcceptedVersionNotice {...{jobRecords, quote}} />}
        {status === 'sent' && !isOpen && (
          <Notice
            title="The job is marked lost"
            text="The customer’s page says that this quote is closed, and takes no answer."
          />
        )}
        <RevisionNotice {...{jobRecords, quote, status}} />
        <QuoteSummary {...{jobRecords, quote, document, status}} />
        {['sent', 'expired', 'accepted'].includes(status) && (
          <NextSteps {...{quote, status, isOpen, flow}} />
        )}
        <Timeline events={quoteTimelineOf(jobRecords, quote)} />
        <CustomerLink flow={flow} />
      </Column>
      <Column>
        <AfterFirstFrame>
          <Section title="Lines">
            <RoomCards entries={entries} currency={currency} />
            <Card>
              <TotalRows rows={totalRows} currency={currency} />
            </Card>
          </Section>
          <RevisionChanges {...{jobRecords, quote, document}} />
          <QuoteWording document={document} names={['scope', 'exclusions']} />
        </AfterFirstFrame>
      </Column>
    </Columns>
  );
};
