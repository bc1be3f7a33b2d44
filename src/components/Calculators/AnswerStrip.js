// A calculator's answer and its working, pinned where the keyboard does not hide them.
import {StyleSheet, View} from 'react-native';
import {Row, Words} from '~components/Common';
import {answerUnitOf, formatCount, formatMoney} from '~core';

const Counts = ({spec, figures, answer, product}) => {
  const unit = answerUnitOf(spec, figures, product);
  const amount = spec.amountOf(answer, figures);
  return unit === 'each' ? (
    <Words variant="title">{amount}</Words>
  ) : (
    <Row wrap gap="sm" style={styles.counts}>
      <Words variant="title">{formatCount(spec.qtyOf(answer), unit)}</Words>
      <Words tone="muted">{amount}</Words>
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
            <Words variant="heading">
              {formatMoney(answer.cost, currency)}
            </Words>
          )}
        </Row>
        <Words variant="small" tone="muted">
          {spec.working(figures, answer)}
        </Words>
      </>
    ) : (
      <Words tone="muted">Fill in the figures for the answer.</Words>
    )}
  </View>
);

const styles = StyleSheet.create({
  counts: {alignItems: 'baseline', flexShrink: 1, rowGap: 0},
});
