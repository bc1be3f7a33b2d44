// The range of every figure that a quantity is worked from. Records, forms and
// calculators all check with these, so a limit and its message exist once.
import * as z from 'zod';
import {MAX_AMOUNT} from '../money/parseAmount.js';

const between = (name, min, max, unit = '') => {
  const error = `${name} must be between ${min} and ${max}${unit && ` ${unit}`}.`;
  return z.number({error}).min(min, {error}).max(max, {error});
};

const wholeBetween = (name, min, max) => {
  const error = `${name} must be a whole number from ${min} to ${max}.`;
  return z.number({error}).int({error}).min(min, {error}).max(max, {error});
};

const amount = name =>
  z
    .number({error: `${name} must be a number.`})
    .min(0, {error: `${name} cannot be below zero.`})
    .max(MAX_AMOUNT, {error: `${name} cannot be over ten million.`});

export const FIGURES = {
  areaM2: between('The area', 0, 100000, 'm²'),
  lengthM: between('The length', 0.01, 50, 'm'),
  widthM: between('The width', 0.01, 50, 'm'),
  tileWidthMm: between('The tile width', 5, 4000, 'mm'),
  tileHeightMm: between('The tile height', 5, 4000, 'mm'),
  tileThicknessMm: between('The thickness', 1, 100, 'mm'),
  jointMm: between('The joint', 0, 50, 'mm'),
  wastePercent: between('Waste', 0, 50, '%'),
  tilesPerBox: wholeBetween('Tiles per box', 1, 10000),
  spareBoxes: wholeBetween('Spare boxes', 0, 10000),
  bagKg: between('The bag size', 0.1, 1000, 'kg'),
  kgPerM2: between('Coverage', 0.01, 100, 'kg/m²'),
  kgPerM2PerMm: between('Coverage', 0.1, 10, 'kg/m² per mm'),
  density: between('Density', 0.5, 3),
  depthMm: between('The depth', 0.5, 200, 'mm'),
  edgeM: between('The edge', 0, 10000, 'm'),
  trimLengthM: between('One length', 0.1, 50, 'm'),
  coversM: between('The length that one covers', 0.01, 1000, 'm'),
  qty: between('The quantity', 0, 100000),
  price: amount('The price'),
  cost: amount('The cost'),
  minimumCharge: amount('The minimum charge'),
};

/** The trade's usual figures, used when a product has none of its own. */
export const USUAL = {
  wastePercent: 10,
  jointMm: 3,
  tileThicknessMm: 9,
  adhesiveBagKg: 20,
  groutBagKg: 5,
  levellerBagKg: 20,
  kgPerM2: 4.5,
  kgPerM2PerMm: 1.7,
  density: 1.6,
  depthMm: 3,
  trimLengthM: 2.5,
};

/** The waste that each pattern takes by custom, in percent. */
const PATTERN_WASTE = new Map(
  Object.entries({
    straight: 10,
    brick_half: 12,
    brick_third: 12,
    diagonal: 15,
    herringbone: 20,
  }),
);

export const patternWasteOf = pattern =>
  PATTERN_WASTE.get(pattern) ?? USUAL.wastePercent;
