// A quote's optional extras to tick, and what it then comes to.
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Stack, ThemedText, TickRow, TotalRows} from '~components/Common';
import {formatMoney} from '~core/money';
import {
  extrasOfferedIn,
  totalsWithExtras,
  withExtraToggled,
} from '~core/quotes';
import {space} from '~theme';

export const ExtrasPicker = ({document, extraIds, onChange}) => {
  const {lines, currency} = document;
  const offered = useMemo(() => extrasOfferedIn(document), [document]);
  const {total, deposit} = totalsWithExtras(document, extraIds);
  return (
    <Card rows>
      {offered.map(({id, name, price, insteadOf}) => (
        <TickRow
          key={id}
          isTicked={extraIds.includes(id)}
          title={name}
          subtitle={insteadOf}
          value={price}
          onPress={() => onChange(withExtraToggled(lines, extraIds, id))}
        />
      ))}
      <Stack gap="xs" style={styles.total}>
        <TotalRows
          rows={[{label: 'Total', amount: total}]}
          currency={currency}
        />
        {deposit.total > 0 && (
          <ThemedText variant="small" tone="muted" align="right">
            {`Of which deposit: ${formatMoney(deposit.total, currency)}`}
          </ThemedText>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  total: {padding: space.md},
});
