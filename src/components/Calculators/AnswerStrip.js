// A calculator's answer and its working, pinned where the keyboard does not hide them.
import {StyleSheet, View} from 'react-native';
import {Row, ThemedText} from '~components/Common';
import {formatCount, formatMoney} from '~core/money';
import {answerUnitOf} from '~core/tiling';

const Counts = ({spec, figures, answer, product}) => {
  const unit = answerUnitOf(spec, figures, product);
  const amount = spec.amountOf(answer, figures);
  return unit === 'each' ? (
    <ThemedText variant="title">{amount}</ThemedText>
  ) : (
    <Row wrap gap="sm" style={styles.counts}>
      <ThemedText variant="title">
        {formatCount(spec.qtyOf(answer), unit)}
      </ThemedText>
      <ThemedText tone="muted">{amount}</ThemedText>
    </Row>
  );
};

export const AnswerStrip = ({spec, figures, answer, product, currency}) => (
  <View role="status">
    {answer ? (
      <>
        <Row wrap spread gap="xs">
          <Counts {...{spec, figures, answer, product}} />
          {answer.cost > 0 && (
            <ThemedText variant="heading">
              {formatMoney(answer.cost, currency)}
            </ThemedText>
          )}
        </Row>
        <ThemedText variant="small" tone="muted">
          {spec.working(figures, answer)}
        </ThemedText>
      </>
    ) : (
      <ThemedText tone="muted">Fill in the figures for the answer.</ThemedText>
    )}
  </View>
);

const styles = StyleSheet.create({
  counts: {alignItems: 'baseline', flexShrink: 1, rowGap: 0},
});
