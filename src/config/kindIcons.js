// The icon on each calculator, by the kind of material that it is for.

import Grid from 'lucide-react-native/icons/grid-2x2';
import Hash from 'lucide-react-native/icons/hash';
import Layers from 'lucide-react-native/icons/layers';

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
};
