// A sent document's history, from core's `timelineOf`, oldest first.
import {StyleSheet, View} from 'react-native';
import {Card, Row, Section, ThemedText, usePalette} from '~components/Common';
import {formatMoment} from '~core/quotes';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {radius, space} from '~theme';

const TONES = {
  sent: 'info',
  opened: 'info',
  accepted: 'success',
  paid: 'success',
  declined: 'error',
  withdrawn: 'warning',
};

const Event = ({event, timeZone, isLast}) => {
  const palette = usePalette();
  const {kind, text, detail, note, at} = event;
  const dot = palette[(!note && TONES[kind]) || 'outline'];
  return (
    <Row role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.dot, {backgroundColor: dot}]} />
        {!isLast && (
          <View style={[styles.line, {backgroundColor: palette.border}]} />
        )}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <ThemedText variant="label" tone={note ? 'muted' : 'text'}>
          {note ? `${text} (${note})` : text}
        </ThemedText>
        {detail ? <ThemedText variant="small">{detail}</ThemedText> : null}
        <ThemedText variant="small" tone="muted">
          {formatMoment(at, timeZone)}
        </ThemedText>
      </View>
    </Row>
  );
};

export const Timeline = ({events}) => {
  const {timeZone} = useBusiness();
  return (
    <Section title="Timeline">
      <Card>
        <View role="list">
          {events.map((event, at) => (
            <Event
              key={event.id}
              isLast={at === events.length - 1}
              {...{event, timeZone}}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
};

const DOT = 10;

const styles = StyleSheet.create({
  event: {alignItems: 'stretch'},
  rail: {alignItems: 'center', paddingTop: 5, gap: 5},
  dot: {width: DOT, height: DOT, borderRadius: radius.round},
  line: {flex: 1, width: 2},
  words: {flex: 1},
  spaced: {paddingBottom: space.md},
});
