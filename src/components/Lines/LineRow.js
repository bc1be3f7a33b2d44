// One line: what it is, its sum, and a mark for anything that is not as measured or listed.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Pill,
  Row,
  Tappable,
  ThemedText,
  useIsLargeText,
} from '~components/Common';
import {formatCount, formatMoney, lineTotalOf} from '~core/money';
import {hasOwnPrice, isOutdated, isUnpriced, lineSumOf} from '~core/pricing';
import {space} from '~theme';
import {MoveButtons} from './MoveButtons';

const marksOf = ({
  line,
  wasQty,
  measuredQty,
  isAdrift,
  hasOldEdge,
  listedPrice,
  currency,
}) => {
  const isRelisted =
    listedPrice != null && listedPrice !== line.source.listPrice;
  const hasMoved = isOutdated({line, measuredQty});
  const measured =
    measuredQty == null
      ? ''
      : `; ${hasMoved ? 'now ' : ''}measures ${formatCount(measuredQty, line.unit)}`;
  const replaced = line.replaces.length;
  return [
    line.optional && ['info', 'Optional extra'],
    line.optional &&
      replaced > 0 && [
        'info',
        `Replaces ${replaced === 1 ? 'a line' : `${replaced} lines`}`,
      ],
    wasQty != null && ['warning', `Was ${formatCount(wasQty, line.unit)}`],
    isAdrift && ['error', 'No longer measured'],
    line.source?.fixedQty && [
      hasMoved ? 'warning' : 'neutral',
      `Your quantity${measured}`,
    ],
    hasOldEdge && ['warning', 'Your length; remeasured since'],
    hasOwnPrice(line) && ['neutral', 'Your price'],
    isRelisted && [
      'warning',
      `Now listed at ${formatMoney(listedPrice, currency)}`,
    ],
  ].filter(Boolean);
};

const Line = ({onOpen, onMove, isFirst, isLast, note, ...rest}) => {
  const {line, currency} = rest;
  const name = line.description || 'No description';
  const sum = lineSumOf(line, currency);
  const total = isUnpriced(line)
    ? ''
    : formatMoney(lineTotalOf(line), currency);
  const isLarge = useIsLargeText();
  const marks = marksOf(rest);
  const label = [name, sum, note, total, ...marks.map(([, text]) => text)]
    .filter(Boolean)
    .join(', ');
  const [Body, body] = onOpen
    ? [Tappable, {label, onPress: () => onOpen(line.id)}]
    : [View, {accessible: true, role: 'group', 'aria-label': label}];

  return (
    <Row gap="xs" wrap={isLarge}>
      <Body style={[styles.body, isLarge && styles.alone]} {...body}>
        <Row top wrap>
          <View style={[styles.name, isLarge && styles.alone]}>
            <ThemedText variant="label" numberOfLines={3}>
              {name}
            </ThemedText>
            <ThemedText variant="small" tone="muted">
              {note ? `${sum}\n${note}` : sum}
            </ThemedText>
          </View>
          {!onMove && (
            <ThemedText
              variant="strong"
              tone={line.optional ? 'muted' : 'text'}>
              {total}
            </ThemedText>
          )}
        </Row>
        {marks.length > 0 && (
          <Row wrap gap="xs" style={styles.marks}>
            {marks.map(([tone, text]) => (
              <Pill key={text} tone={tone} label={text} />
            ))}
          </Row>
        )}
      </Body>
      {onMove && (
        <MoveButtons
          {...{name, isFirst, isLast}}
          onMove={step => onMove(line, step)}
        />
      )}
    </Row>
  );
};

export const LineRow = memo(Line);

const styles = StyleSheet.create({
  body: {flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md},
  name: {flex: 1},
  alone: {minWidth: '100%'},
  marks: {marginTop: space.xs},
});
