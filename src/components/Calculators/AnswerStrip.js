// A calculator's answer and its working, pinned where the keyboard does not hide them.
import {StyleSheet, View} from 'react-native';
import {Row, Words} from '~components/Common';
import {formatCount, formatMoney} from '~core';

export const AnswerStrip = ({spec, figures, answer, currency}) => (
  <View role="status">
    {answer ? (
      <>
        <Row wrap spread gap="xs">
          <Row wrap gap="sm" style={styles.counts}>
            <Words variant="title">
              {formatCount(spec.qtyOf(answer), spec.unit)}
            </Words>
            <Words tone="muted">{spec.amountOf(answer, figures)}</Words>
          </Row>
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
