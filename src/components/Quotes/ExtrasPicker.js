// A quote's optional extras to tick, and what it then comes to.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Glyph,
  ListRow,
  Stack,
  TotalRows,
  Words,
} from '~components/Common';
import {
  extrasOfferedIn,
  formatMoney,
  totalsWithExtras,
  withExtraToggled,
} from '~core';
import {space} from '~theme';

export const ExtrasPicker = ({document, extraIds, onChange}) => {
  const {lines, currency} = document;
  const offered = useMemo(() => extrasOfferedIn(document), [document]);
  const {total, deposit} = totalsWithExtras(document, extraIds);
  return (
    <Card rows>
      {offered.map(({id, name, price, insteadOf}) => {
        const isTicked = extraIds.includes(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isTicked}
            leading={
              <Glyph
                icon={isTicked ? SquareCheck : Square}
                tone={isTicked ? 'success' : 'muted'}
              />
            }
            title={name}
            subtitle={insteadOf}
            value={price}
            onPress={() => onChange(withExtraToggled(lines, extraIds, id))}
          />
        );
      })}
      <Stack gap="xs" style={styles.total}>
        <TotalRows
          rows={[{label: 'Total', amount: total}]}
          currency={currency}
        />
        {deposit.total > 0 && (
          <Words variant="small" tone="muted" align="right">
            {`Of which deposit: ${formatMoney(deposit.total, currency)}`}
          </Words>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  total: {padding: space.md},
});
