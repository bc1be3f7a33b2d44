// A saved material or rate in the list, with its price and size.
import Clock from 'lucide-react-native/icons/clock';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Hash from 'lucide-react-native/icons/hash';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Ruler from 'lucide-react-native/icons/ruler';
import {ListRow, Pill} from '~components/Common';
import {productSummary} from '~core';

const ICONS = {
  tile: Grid,
  adhesive: PaintBucket,
  grout: Hash,
  leveller: Layers,
  trim: Ruler,
  other: Package,
  labour: Clock,
};

export const ProductRow = ({product, currency, isExample, onPress}) => (
  <ListRow
    icon={ICONS[product.kind]}
    title={product.name || 'No name'}
    subtitle={productSummary(product, currency).replace(' · ', '\n')}
    trailing={isExample && <Pill tone="warning" label="Example" />}
    onPress={onPress}
  />
);
