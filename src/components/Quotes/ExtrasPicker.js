// A quote's optional extras to tick, and what it then comes to.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import {useMemo} from 'react';
import {Card, Glyph, ListRow, TotalRows} from '~components/Common';
import {extrasOfferedIn, totalsWithExtras, withExtraToggled} from '~core';

export const ExtrasPicker = ({document, extraIds, onChange}) => {
  const {lines, currency} = document;
  const offered = useMemo(() => extrasOfferedIn(document), [document]);
  const {total, deposit} = totalsWithExtras(document, extraIds);
  const rows = [
    deposit.total > 0 && {
      label: `Deposit ${document.depositPercent} %`,
      amount: deposit.total,
    },
    {label: 'Total', amount: total},
  ];
  return (
    <Card rows>
      {offered.map(({id, name, price, insteadOf}) => {
        const isTicked = extraIds.includes(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isTicked}
            label={`${name}, ${price}`}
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
      <TotalRows rows={rows} currency={currency} />
    </Card>
  );
};
