// The top of a sent quote: what it comes to, and the answer so far.
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Row,
  Stack,
  StatusTag,
  ThemedIcon,
  ThemedText,
} from '~components/Common';
import {formatDay} from '~core/calendar';
import {formatMoney} from '~core/money';
import {
  acceptanceOf,
  answerOn,
  decisionDetailOf,
  decisionInWords,
  depositAskedOn,
  signedDecisionOn,
  successorOf,
  worthOf,
} from '~core/quotes';
import {sizes} from '~theme';
import {Signature} from './Signature';

const headlineOf = (jobRecords, quote, status) => {
  const until = formatDay(quote.validUntil);
  switch (status) {
    case 'sent':
      return `Valid until ${until}`;
    case 'expired':
      return `Ran out on ${until}`;
    case 'replaced':
      return `Replaced by ${successorOf(jobRecords, quote).number}`;
    default:
      return decisionInWords(answerOn(jobRecords, quote));
  }
};

export const QuoteSummary = ({jobRecords, quote, document, status}) => {
  const money = amount => formatMoney(amount, document.currency);
  const decision = status === 'replaced' ? null : answerOn(jobRecords, quote);
  const detail = decision && decisionDetailOf(quote, decision);
  const deposit =
    status === 'accepted'
      ? acceptanceOf(jobRecords, quote).deposit
      : depositAskedOn(document);
  const signed = signedDecisionOn(jobRecords, quote);
  const isLive = ['sent', 'accepted'].includes(status);
  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <Row spread wrap gap="sm">
            <ThemedText variant="display">
              {money(worthOf(jobRecords, quote, document))}
            </ThemedText>
            <Row>
              <StatusTag status={status} />
            </Row>
          </Row>
          <ThemedText variant="label">
            {headlineOf(jobRecords, quote, status)}
          </ThemedText>
          {detail ? <ThemedText variant="small">{detail}</ThemedText> : null}
          {isLive && deposit.total > 0 && (
            <ThemedText variant="small" tone="muted">
              {`Deposit ${document.depositPercent} %: ${money(deposit.total)}`}
            </ThemedText>
          )}
        </Stack>
        {signed && <Signature path={signed.signature} by={signed.by} />}
        {signed && decision && !decision.signature && (
          <ThemedText variant="small" tone="muted">
            Signed before the answer was corrected.
          </ThemedText>
        )}
        <Divider />
        <Row gap="sm">
          <ThemedIcon icon={Lock} tone="muted" size={sizes.smallIcon} />
          <ThemedText variant="small" tone="muted" style={styles.words}>
            Locked as it was sent. To change it, revise it.
          </ThemedText>
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});
