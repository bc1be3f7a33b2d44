// The price list behind three worked jobs: a bathroom, a kitchen floor and a splashback.
const tile = (
  name,
  [tileWidthMm, tileHeightMm, tileThicknessMm],
  tilesPerBox,
  unitPrice,
  cost,
) => [
  'material',
  {
    name,
    kind: 'tile',
    unit: 'box',
    unitPrice,
    cost,
    tileWidthMm,
    tileHeightMm,
    tileThicknessMm,
    tilesPerBox,
  },
];
const bag = (kind, name, unitPrice, cost) => [
  'material',
  {name, kind, unit: 'bag', unitPrice, cost},
];
const piece = (kind, name, unitPrice, cost) => [
  'material',
  {name, kind, unit: 'each', unitPrice, cost},
];
const rate = (name, basis, price) => ['labourRate', {name, basis, price}];

export const WORKED_PRICES = {
  bathroom: [
    rate('Wall tiling', 'per_m2', 45),
    rate('Floor tiling', 'per_m2', 50),
    rate('Niche', 'fixed', 60),
    rate('Tanking', 'fixed', 150),
    tile('Wall tile', [600, 300, 9], 8, 31.68),
    tile('Floor tile', [330, 330, 8], 9, 24.5),
    bag('adhesive', 'Adhesive', 22),
    bag('grout', 'White grout', 14),
    bag('grout', 'Grey grout', 14),
    piece('trim', 'Trim', 11.5),
    piece('other', 'Silicone', 8.5),
  ],
  kitchen: [
    rate('Laying', 'per_m2', 55),
    rate('Levelling', 'per_m2', 12),
    tile('Porcelain', [600, 600, 10], 3, 32.4),
    bag('adhesive', 'Adhesive', 24),
    bag('leveller', 'Leveller', 19),
    bag('grout', 'Grout', 14),
    piece('other', 'Threshold', 18),
  ],
  splashback: [
    rate('Day rate', 'per_day', 240),
    tile('Metro', [200, 100, 7], 25, 11.5, 9.2),
    bag('adhesive', 'Adhesive', 18, 14.4),
    bag('grout', 'Grout', 12, 9.6),
    piece('trim', 'Trim', 9, 7.2),
    piece('other', 'Silicone', 8, 6.4),
  ],
};
