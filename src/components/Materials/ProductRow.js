// A saved material or rate in the list, with its price and size.
import {ListRow, Pill} from '~components/Common';
import {formatMoney} from '~core/money';
import {productTerms} from '~core/tiling';

export const ProductRow = ({product, currency, onPress}) => (
  <ListRow
    title={product.name || 'No name'}
    subtitle={productTerms(product, currency).replace(/^./, first =>
      first.toUpperCase(),
    )}
    value={formatMoney(product.unitPrice, currency)}
    trailing={product.isExample && <Pill tone="warning" label="Example" />}
    onPress={onPress}
  />
);
