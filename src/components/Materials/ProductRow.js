// A saved material or rate in the list, with its price and size.
import {ListRow, Pill} from '~components/Common';
import {KIND_ICONS} from '~config/kindIcons';
import {productSummary} from '~core';

export const ProductRow = ({product, currency, onPress}) => (
  <ListRow
    icon={KIND_ICONS[product.kind]}
    title={product.name || 'No name'}
    subtitle={productSummary(product, currency)}
    trailing={product.isExample && <Pill tone="warning" label="Example" />}
    onPress={onPress}
  />
);
