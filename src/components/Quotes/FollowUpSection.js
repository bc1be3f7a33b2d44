// For Home: quotes awaiting a reply, those about to expire first, each with a reminder.
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  IconButton,
  Row,
  Section,
  Tappable,
  Words,
} from '~components/Common';
import {SendSheet} from '~components/Sending';
import {
  expiryInWords,
  followUpInWords,
  formatMoney,
  quotesAwaitingReply,
} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {useBooksInView} from '~hooks/useBooksInView';
import {useQuoteActions} from '~hooks/useQuoteActions';
import {useSendFlow} from '~hooks/useSendFlow';
import {useToday} from '~hooks/useToday';
import {space} from '~theme';
import {OnlineAnswers} from './OnlineAnswers';

const FIRST_FEW = 3;
const MORE_AT_ONCE = 20;

const WaitingQuote = memo(({file, quote, daysLeft, isExpiring, today}) => {
  const flow = useSendFlow('quote', quote.id);
  const {timeZone} = useBusiness();
  const {openQuote} = useQuoteActions();
  const {customer, currency} = quote.frozen;
  return (
    <Row gap="sm" style={styles.row}>
      <Tappable style={styles.words} onPress={() => openQuote(quote.id)}>
        <Words variant="strong" numberOfLines={2}>
          {customer.name}
        </Words>
        <Words variant="small" tone="muted">
          {[
            quote.number,
            formatMoney(quote.total, currency),
            followUpInWords(file, quote, today, timeZone),
          ].join(' · ')}
        </Words>
        {isExpiring && (
          <Words variant="tiny" tone="warning">
            {expiryInWords(daysLeft)}
          </Words>
        )}
      </Tappable>
      <View>
        <IconButton
          kind="tinted"
          icon={BellRing}
          label={`Remind ${customer.name} about ${quote.number}`}
          onPress={flow.startReminding}
        />
        <SendSheet flow={flow} />
      </View>
    </Row>
  );
});

const Awaiting = ({books, today}) => {
  const [limit, setLimit] = useState(FIRST_FEW);
  const waiting = useMemo(
    () => quotesAwaitingReply(books, today),
    [books, today],
  );
  if (waiting.length === 0) {
    return null;
  }
  const hidden = waiting.length - limit;
  return (
    <Section title="Quotes awaiting a reply">
      <Card rows>
        {waiting.slice(0, limit).map(entry => (
          <WaitingQuote key={entry.quote.id} today={today} {...entry} />
        ))}
        {hidden > 0 && (
          <ActionButton
            kind="quiet"
            label={`Show ${Math.min(hidden, MORE_AT_ONCE)} more`}
            onPress={() => setLimit(limit + MORE_AT_ONCE)}
          />
        )}
      </Card>
    </Section>
  );
};

export const FollowUpSection = () => {
  const books = useBooksInView();
  const today = useToday();
  return (
    <>
      <OnlineAnswers books={books} today={today} />
      <Awaiting books={books} today={today} />
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingRight: space.md},
  words: {
    flex: 1,
    alignItems: 'stretch',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
});
