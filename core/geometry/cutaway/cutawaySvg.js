// How a cutaway is painted, on a screen or as an SVG of its own.
import {layOutCutaway} from './layOutCutaway.js';

/** The colours for print. A screen passes its own, under the same names. */
const CUTAWAY_COLOURS = {
  line: '#10375C',
  faint: '#8494A9',
  bare: '#F1F3F6',
  fitting: '#FFFFFF',
  tile: '#B5D3F5',
  secondTile: '#F8C795',
  glass: '#E6F6FA',
  niche: '#9FDDB8',
  shade: '#000000',
};

const CUTAWAY_LOOKS = {
  bare: {fill: 'bare'},
  tiling: {fill: 'tile', stroke: 'faint'},
  zone: {fill: 'secondTile', stroke: 'faint'},
  niche: {fill: 'niche', stroke: 'line'},
  opening: {fill: 'fitting', stroke: 'line'},
  window: {fill: 'glass', stroke: 'line'},
  marker: {stroke: 'line'},
  fitting: {fill: 'fitting', stroke: 'faint'},
  basin: {fill: 'glass', stroke: 'faint'},
  light: {fill: 'shade', fillOpacity: 0.04, stroke: 'line'},
  dark: {fill: 'shade', fillOpacity: 0.12, stroke: 'line'},
  cut: {stroke: 'line', strokeWidth: 2.5},
  ghost: {stroke: 'line', strokeDasharray: '3 4', strokeOpacity: 0.6},
};

const SEE_THROUGH = 0.3;

/** A CutawayShape's SVG attributes, with their names in camel case. */
export const paintOfShape = ({look, path, isSeeThrough}, colours) => {
  const {fill, stroke, fillOpacity = 1, ...rest} = CUTAWAY_LOOKS[look];
  return {
    d: path,
    fill: colours[fill] ?? 'none',
    fillOpacity: isSeeThrough ? fillOpacity * SEE_THROUGH : fillOpacity,
    stroke: colours[stroke] ?? 'none',
    strokeLinejoin: 'round',
    ...rest,
  };
};

const attributesOf = paint =>
  Object.entries(paint)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    )
    .join(' ');

/**
 * The room as an `<svg>` element, or null if it has no cutaway. It takes `layOutCutaway`'s
 * options, and `colours`. It holds no text of the user's, so it needs no escaping.
 */
export const cutawaySvg = (area, options) => {
  const cutaway = layOutCutaway(area, options);
  if (!cutaway) {
    return null;
  }
  const colours = {...CUTAWAY_COLOURS, ...options.colours};
  const paths = cutaway.shapes.map(
    shape => `<path ${attributesOf(paintOfShape(shape, colours))}/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${cutaway.width} ${cutaway.height}">${paths.join('')}</svg>`;
};
