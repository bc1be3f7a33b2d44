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
  ThemedText,
} from '~components/Common';
import {SendSheet} from '~components/Sending';
import {formatMoney} from '~core/money';
import {
  expiryInWords,
  followUpInWords,
  quotesAwaitingReply,
} from '~core/quotes';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {useSendFlow} from '~hooks/sending/useSendFlow';
import {space} from '~theme';
import {OnlineAnswers} from './OnlineAnswers';

const FIRST_FEW = 3;
const MORE_AT_ONCE = 20;

const WaitingQuote = memo(
  ({jobRecords, quote, daysLeft, isExpiring, today}) => {
    const flow = useSendFlow('quote', quote.id);
    const {timeZone} = useBusiness();
    const {openQuote} = useQuoteActions();
    const {customer, currency} = quote.frozen;
    return (
      <Row gap="sm" style={styles.row}>
        <Tappable style={styles.words} onPress={() => openQuote(quote.id)}>
          <ThemedText variant="strong" numberOfLines={2}>
            {customer.name}
          </ThemedText>
          <ThemedText variant="small" tone="muted">
            {[
              quote.number,
              formatMoney(quote.total, currency),
              followUpInWords(jobRecords, quote, today, timeZone),
            ].join(' · ')}
          </ThemedText>
          {isExpiring && (
            <ThemedText variant="tiny" tone="warning">
              {expiryInWords(daysLeft)}
            </ThemedText>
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
  },
);

const Awaiting = ({recordIndex, today}) => {
  const [limit, setLimit] = useState(FIRST_FEW);
  const waiting = useMemo(
    () => quotesAwaitingReply(recordIndex, today),
    [recordIndex, today],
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
  const recordIndex = useIndexWhileFocused();
  const today = useToday();
  return (
    <>
      <OnlineAnswers recordIndex={recordIndex} today={today} />
      <Awaiting recordIndex={recordIndex} today={today} />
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
