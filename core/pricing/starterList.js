// Typical UK figures for a new business to edit. Each stays marked as an example until it is.
const tile = (name, [w, h, thickness], tilesPerBox, unitPrice, cost) => ({
  kind: 'tile',
  name,
  unit: 'box',
  unitPrice,
  cost,
  tileWidthMm: w,
  tileHeightMm: h,
  tileThicknessMm: thickness,
  tilesPerBox,
});

const item = (kind, name, unit, unitPrice, cost, sizes) => ({
  kind,
  name,
  unit,
  unitPrice,
  cost,
  ...sizes,
});

const MATERIALS = [
  tile('Porcelain floor tile', [600, 600, 10], 3, 32.4, 27),
  tile('Ceramic wall tile', [600, 300, 9], 8, 31.68, 26.4),
  tile('Metro tile', [200, 100, 7], 25, 11.5, 9.2),
  item('adhesive', 'Flexible adhesive', 'bag', 22, 18, {
    bagKg: 20,
    kgPerM2: 4.5,
  }),
  item('grout', 'Flexible grout', 'bag', 14, 11, {bagKg: 5, density: 1.6}),
  item('leveller', 'Levelling compound', 'bag', 19, 15, {
    bagKg: 20,
    kgPerM2PerMm: 1.7,
  }),
  item('trim', 'Metal tile trim', 'each', 11.5, 9, {trimLengthM: 2.5}),
  item('other', 'Silicone sealant', 'each', 8.5, 6.5),
  item('other', 'Decoupling mat', 'm2', 12, 9),
];

const LABOUR_RATES = [
  {name: 'Floor tiling', basis: 'per_m2', price: 50, minimumCharge: 150},
  {name: 'Wall tiling', basis: 'per_m2', price: 45, minimumCharge: 150},
  {name: 'Floor levelling', basis: 'per_m2', price: 12},
  {name: 'Day rate', basis: 'per_day', price: 240},
  {name: 'Tanking', basis: 'fixed', price: 150},
];

/** The edits that add the starter list. */
export const starterListEdits = newId =>
  Object.entries({material: MATERIALS, labourRate: LABOUR_RATES}).flatMap(
    ([type, examples]) =>
      examples.map(example => ({
        type,
        recordId: newId(),
        fields: {...example, isExample: true},
      })),
  );
