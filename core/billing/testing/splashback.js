// A splashback for a contractor: £485 net, of which the materials sell at £125.
import {linesFrom} from '../../documents/testing/bathroom.js';

/** `costShare` is what the materials cost the tiler for each pound that they sell at. */
export const splashbackLines = (costShare = 0.8) => {
  const material = (description, qty, unit, unitPrice) => [
    description,
    qty,
    unit,
    unitPrice,
    {
      room: '',
      category: 'material',
      cost: Math.round(unitPrice * costShare * 100) / 100,
    },
  ];
  return linesFrom([
    ['Labour', 1.5, 'day', 240, {room: '', category: 'labour'}],
    material('Metro tiles', 6, 'box', 11.5),
    material('Adhesive', 1, 'bag', 18),
    material('Grout', 1, 'bag', 12),
    material('Trim', 2, 'length', 9),
    material('Silicone', 1, 'each', 8),
  ]);
};
