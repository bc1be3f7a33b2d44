// One floor or wall, drawn to scale with its tiles, cut-outs and lengths.
import {layOutPlan} from '../../geometry/plan/layOutPlan.js';
import {pathThrough, viewThrough} from '../../geometry/plan/view.js';
import {centreOf} from '../../geometry/polygons.js';
import {jointsOf} from '../../takeoff/setout/drawing.js';
import {markup} from '../markup.js';
import {figure} from '../page/boxes.js';

const FONT_SIZE = 9.5;
// Room for the lengths beside, above and below a drawing.
const MARGIN = {x: 46, y: 24};
// Tiles drawn smaller than this, in pixels, would only grey the plan.
const SMALLEST_TILE = 2.5;

/** A feature strip or a shower stands out from the tiles about it. */
export const zoneColoursOf = ({id}) =>
  id === 'main' || id === 'walls'
    ? {fill: 'tint', joint: 'wash'}
    : {fill: 'wash', joint: 'paper'};

/** The largest scale at which every one of `faces` fits a box. */
export const scaleFitting = (faces, {width, height}) =>
  Math.min(
    ...faces.flatMap(({bounds}) => [
      (width - 2 * MARGIN.x) / bounds.width,
      (height - 2 * MARGIN.y) / bounds.height,
    ]),
  );

export const drawnHeightOf = (face, scale) =>
  Math.ceil(Math.max(face.bounds.height * scale, 30)) + 2 * MARGIN.y;

const shape = (path, fill, stroke = 'none', width = 0) =>
  path &&
  markup`<path d="${path}" style="fill:${fill === 'none' ? fill : `var(--${fill})`};stroke:${stroke === 'none' ? stroke : `var(--${stroke})`};stroke-width:${width}"/>`;

const tilesOf = (zone, faceId, view) => {
  const {tiling} = zone;
  const {fill, joint} = zoneColoursOf(zone);
  const isDrawn =
    tiling &&
    (Math.min(tiling.tileWidthMm, tiling.tileHeightMm) / 1000) * view.scale >=
      SMALLEST_TILE;
  return zone.faces
    .filter(part => part.drawingId === faceId && !part.isReturn)
    .map(part => {
      const joints = isDrawn ? jointsOf(part, tiling) : [];
      return [
        shape(pathThrough(view, part.points, true), fill),
        shape(
          joints.map(ends => pathThrough(view, ends)).join(''),
          'none',
          joint,
          0.7,
        ),
      ];
    });
};

const FEATURE_LOOKS = {
  cutout: ['paper', 'ink', 0.8],
  niche: ['paper', 'accent', 0.8],
  marker: ['paper', 'muted', 0.6],
  zone: ['none', 'accent', 0.6],
};

const labelOf = ({kind, text, detail, x, y, width, height}) => {
  const isName = kind === 'name';
  const size = kind === 'edge' ? FONT_SIZE : FONT_SIZE * 0.88;
  const baseline = y + (detail ? -1.5 : 3.2);
  const backing =
    (isName || kind === 'diagonal') &&
    markup`<rect x="${x - width / 2 + 3}" y="${y - height / 2 + 1}" width="${width - 6}" height="${height - 2}" rx="3" fill="#fff" fill-opacity=".85"/>`;
  const ink = kind === 'corner' ? 'accent' : 'ink';
  const weight = isName || kind === 'corner' ? 600 : 400;
  return markup`${backing}<text x="${x}" y="${baseline}" font-size="${size}" font-weight="${weight}" style="fill:var(--${ink})">${text}</text>${
    detail &&
    markup`<text x="${x}" y="${baseline + 9.5}" font-size="7.5" style="fill:var(--muted)">${detail}</text>`
  }`;
};

/** `{box, unplaced}`: the drawing, and the lengths that found no room on it. */
export const planDrawingOf = ({area, zones}, face, {width, height, scale}) => {
  const view = viewThrough(
    centreOf(face.bounds),
    {x: width / 2, y: height / 2},
    scale,
  );
  const plan = layOutPlan(area, {
    width,
    height,
    view,
    faceId: face.id,
    fontSize: FONT_SIZE,
  });
  const drawing = [
    zones.map(zone => tilesOf(zone, face.id, view)),
    plan.features.map(({path, role}) => shape(path, ...FEATURE_LOOKS[role])),
    shape(plan.outline, 'none', 'ink', 1.6),
    markup`<g stroke-dasharray="3 3">${shape(plan.spans, 'none', 'muted', 0.6)}</g>`,
    shape(plan.leaders, 'none', 'muted', 0.5),
    plan.labels.map(labelOf),
  ];
  return {
    unplaced: plan.unplaced,
    box: figure(
      markup`<svg class="plan" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" text-anchor="middle" stroke-linejoin="round" role="img" aria-label="Plan: ${area.name} ${face.name}">${drawing}</svg>`,
      height,
    ),
  };
};
