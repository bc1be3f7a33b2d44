// A calculator's answer, pinned where the keyboard does not hide it.
import {StyleSheet} from 'react-native';
import {Row, Words} from '~components/Common';
import {formatCount, formatMoney} from '~core';

export const AnswerStrip = ({spec, figures, answer, currency}) => (
  <Row wrap spread gap="xs" role="status" style={styles.strip}>
    {answer ? (
      <>
        <Row wrap gap="sm" style={styles.counts}>
          <Words variant="title">
            {formatCount(spec.qtyOf(answer), spec.unit)}
          </Words>
          <Words tone="muted">{spec.amountOf(answer, figures)}</Words>
        </Row>
        {answer.cost > 0 && (
          <Words variant="heading">{formatMoney(answer.cost, currency)}</Words>
        )}
      </>
    ) : (
      <Words tone="muted">Fill in the figures for the answer.</Words>
    )}
  </Row>
);

const styles = StyleSheet.create({
  strip: {minHeight: 32},
  counts: {alignItems: 'baseline', flexShrink: 1, rowGap: 0},
});
