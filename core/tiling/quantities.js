// What to buy for one area, from figures as a caller gives them. Each gives its
// answer, or `{problem, field}` for the first figure that is out of range.
import Big from 'big.js';
import * as z from 'zod';
import {lineTotalOf, toPenny} from '../money/index.js';
import {FIGURES, USUAL} from './figures.js';
import {
  adhesiveKgFor,
  groutKgFor,
  groutKgOver,
  levellerKgFor,
  packsFor,
  tilesFor,
} from './formulas.js';

const withDefault = (schema, usual) =>
  schema.nullish().transform(value => value ?? usual);

const checked = (fields, work) => {
  const schema = z.object(fields, {error: 'Give the figures to work from.'});
  const answer = given => {
    const {data, error} = schema.safeParse(given);
    return error
      ? {problem: error.issues[0].message, field: error.issues[0].path[0]}
      : work(data);
  };
  // A form checks each of its fields with the same rules.
  return Object.assign(answer, {fields});
};

const {areaM2, tileWidthMm, tileHeightMm, tileThicknessMm, bagKg} = FIGURES;
const price = withDefault(FIGURES.price, 0);
const groutFields = {
  tileWidthMm,
  tileHeightMm,
  tileThicknessMm,
  jointMm: FIGURES.jointMm,
  density: withDefault(FIGURES.density, USUAL.density),
};

const inBags = kgFor => figures => {
  const kg = kgFor(figures);
  const bags = packsFor(kg, figures.bagKg);
  return {
    kg: toPenny(kg),
    bags,
    cost: lineTotalOf({qty: bags, unitPrice: figures.bagPrice}),
  };
};

export const rectangleQuantity = checked(
  {lengthM: FIGURES.lengthM, widthM: FIGURES.widthM, m2Price: price},
  ({lengthM, widthM, m2Price}) => {
    const qty = toPenny(Big(lengthM).times(widthM));
    return {
      areaM2: qty,
      perimeterM: Big(lengthM).plus(widthM).times(2).toNumber(),
      cost: lineTotalOf({qty, unitPrice: m2Price}),
    };
  },
);

export const tileQuantity = checked(
  {
    areaM2,
    tileWidthMm,
    tileHeightMm,
    jointMm: withDefault(FIGURES.jointMm, 0),
    wastePercent: withDefault(FIGURES.wastePercent, USUAL.wastePercent),
    tilesPerBox: withDefault(FIGURES.tilesPerBox, 1),
    boxPrice: price,
  },
  figures => {
    const tiles = tilesFor(figures);
    const boxes = packsFor(tiles, figures.tilesPerBox);
    return {
      tiles,
      boxes,
      cost: lineTotalOf({qty: boxes, unitPrice: figures.boxPrice}),
    };
  },
);

/** A number, before the extra for mixing. */
export const groutKgPerM2 = checked(groutFields, figures =>
  groutKgOver(1, figures).toNumber(),
);

export const groutQuantity = checked(
  {areaM2, ...groutFields, bagKg, bagPrice: price},
  inBags(groutKgFor),
);

export const adhesiveQuantity = checked(
  {areaM2, kgPerM2: FIGURES.kgPerM2, bagKg, bagPrice: price},
  inBags(adhesiveKgFor),
);

export const levellerQuantity = checked(
  {
    areaM2,
    depthMm: FIGURES.depthMm,
    kgPerM2PerMm: withDefault(FIGURES.kgPerM2PerMm, USUAL.kgPerM2PerMm),
    bagKg,
    bagPrice: price,
  },
  inBags(levellerKgFor),
);

export const trimQuantity = checked(
  {edgeM: FIGURES.edgeM, trimLengthM: FIGURES.trimLengthM, lengthPrice: price},
  ({edgeM, trimLengthM, lengthPrice}) => {
    const lengths = packsFor(edgeM, trimLengthM);
    return {lengths, cost: lineTotalOf({qty: lengths, unitPrice: lengthPrice})};
  },
);
