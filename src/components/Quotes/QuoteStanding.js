// The top of a sent quote: what it comes to, and the answer so far.
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Glyph,
  Row,
  Stack,
  StatusTag,
  Words,
} from '~components/Common';
import {
  acceptanceOf,
  answerOn,
  decisionDetailOf,
  decisionInWords,
  depositAskedOn,
  formatDay,
  formatMoney,
  signedDecisionOn,
  successorOf,
  worthOf,
} from '~core';
import {sizes} from '~theme';
import {Signature} from './Signature';

const headlineOf = (file, quote, status) => {
  const until = formatDay(quote.validUntil);
  switch (status) {
    case 'sent':
      return `Valid until ${until}`;
    case 'expired':
      return `Ran out on ${until}`;
    case 'replaced':
      return `Replaced by ${successorOf(file, quote).number}`;
    default:
      return decisionInWords(answerOn(file, quote));
  }
};

export const QuoteStanding = ({file, quote, document, status}) => {
  const money = amount => formatMoney(amount, document.currency);
  const decision = status === 'replaced' ? null : answerOn(file, quote);
  const detail = decision && decisionDetailOf(quote, decision);
  const deposit =
    status === 'accepted'
      ? acceptanceOf(file, quote).deposit
      : depositAskedOn(document);
  const signed = signedDecisionOn(file, quote);
  const isLive = ['sent', 'accepted'].includes(status);
  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <Row spread wrap gap="sm">
            <Words variant="display">
              {money(worthOf(file, quote, document))}
            </Words>
            <Row>
              <StatusTag status={status} />
            </Row>
          </Row>
          <Words variant="label">{headlineOf(file, quote, status)}</Words>
          {detail ? <Words variant="small">{detail}</Words> : null}
          {isLive && deposit.total > 0 && (
            <Words variant="small" tone="muted">
              {`Deposit ${document.depositPercent} %: ${money(deposit.total)}`}
            </Words>
          )}
        </Stack>
        {signed && <Signature path={signed.signature} by={signed.by} />}
        {signed && decision && !decision.signature && (
          <Words variant="small" tone="muted">
            Signed before the answer was corrected.
          </Words>
        )}
        <Divider />
        <Row gap="sm">
          <Glyph icon={Lock} tone="muted" size={sizes.smallIcon} />
          <Words variant="small" tone="muted" style={styles.words}>
            Locked as it was sent. To change it, revise it.
          </Words>
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});
