// The icon for each kind of product, in lists and on its calculator.
import Clock from 'lucide-react-native/icons/clock';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Hash from 'lucide-react-native/icons/hash';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';

export const KIND_ICONS = {
  area: Scan,
  tile: Grid,
  adhesive: PaintBucket,
  grout: Hash,
  leveller: Layers,
  trim: Ruler,
  other: Package,
  labour: Clock,
};
