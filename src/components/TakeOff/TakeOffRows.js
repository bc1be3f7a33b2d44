// The lines that these choices put on the quote, each with its working.
import {StyleSheet, View} from 'react-native';
import {Card, Section, TotalRows} from '~components/Common';
import {LineRow} from '~components/Lines/LineRow';
import {space} from '~theme';

export const TakeOffRows = ({priced: {rows, total}, currency}) => (
  <Section title="On the quote">
    <Card rows>
      {rows.map(({line, working, measuredQty}) => (
        <LineRow
          key={line.id}
          note={working}
          {...{line, measuredQty, currency}}
        />
      ))}
      <View style={styles.total}>
        <TotalRows
          currency={currency}
          rows={[{label: 'These lines', amount: total}]}
        />
      </View>
    </Card>
  </Section>
);

const styles = StyleSheet.create({total: {padding: space.sm, paddingTop: 0}});
