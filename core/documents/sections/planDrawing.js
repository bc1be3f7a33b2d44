// One floor or wall, drawn to scale with its tiles, cut-outs and lengths.
import {layOutPlan} from '../../geometry/plan/layOutPlan.js';
import {extentOf} from '../../geometry/plan/roomMarks.js';
import {pathThrough, viewThrough} from '../../geometry/plan/view.js';
import {centreOf} from '../../geometry/polygons.js';
import {isFeatureZone} from '../../geometry/sketch/zones.js';
import {jointsOf} from '../../tiling/setout/drawing.js';
import {markup} from '../markup.js';
import {figure} from '../page/boxes.js';
import {backingOf, clearedLabels, FONT_SIZE, labelOf} from './planLabels.js';

// Room for the lengths beside, above and below a drawing.
const MARGIN = {x: 46, y: 24};
// Tiles drawn smaller than this, in pixels, would only grey the plan.
const SMALLEST_TILE = 2.5;

/** A feature strip or a shower stands out from the tiles about it. */
export const zoneColoursOf = zone =>
  isFeatureZone(zone)
    ? {fill: 'wash', joint: 'paper'}
    : {fill: 'tint', joint: 'wash'};

/** The largest scale at which every one of `faces` fits a box. */
export const scaleFitting = (area, faces, {width, height}) =>
  Math.min(
    ...faces
      .map(face => extentOf(area, face))
      .flatMap(bounds => [
        (width - 2 * MARGIN.x) / bounds.width,
        (height - 2 * MARGIN.y) / bounds.height,
      ]),
  );

export const drawnHeightOf = (area, face, scale) =>
  Math.ceil(Math.max(extentOf(area, face).height * scale, 30)) + 2 * MARGIN.y;

const filled = (path, colour) =>
  markup`<path d="${path}" style="fill:var(--${colour})"/>`;

const ruled = (path, colour, width) =>
  path &&
  markup`<path d="${path}" fill="none" stroke-width="${width}" style="stroke:var(--${colour})"/>`;

const tilesOf = (zone, faceId, patchId, view) => {
  const {tiling} = zone;
  const {fill, joint} = zoneColoursOf(zone);
  const isDrawn =
    tiling &&
    (Math.min(tiling.tileWidthMm, tiling.tileHeightMm) / 1000) * view.scale >=
      SMALLEST_TILE;
  return zone.faces
    .filter(
      part =>
        part.drawingId === faceId && part.patchId === patchId && !part.isReturn,
    )
    .map(part => {
      const joints = isDrawn ? jointsOf(part, tiling) : [];
      return [
        filled(pathThrough(view, part.points, true), fill),
        ruled(joints.map(ends => pathThrough(view, ends)).join(''), joint, 0.7),
      ];
    });
};

const FEATURE_LINES = {
  cutout: ['ink', 0.8],
  niche: ['accent', 0.8],
  marker: ['muted', 0.6],
  zone: ['accent', 0.6],
};

const outlineOf = ({path, role}) => ruled(path, ...FEATURE_LINES[role]);

/** `{box, unplaced}`: the drawing, and the lengths that found no room on it. */
export const planDrawingOf = (
  {area, zones, lengthUnit},
  face,
  {width, height, scale},
) => {
  const view = viewThrough(
    centreOf(extentOf(area, face)),
    {x: width / 2, y: height / 2},
    scale,
  );
  const plan = layOutPlan(area, {
    width,
    height,
    view,
    lengthUnit,
    faceId: face.id,
    fontSize: FONT_SIZE,
  });
  const labels = clearedLabels(plan, face);
  const fittings = plan.features.filter(({role}) => role !== 'zone');
  const tilesOn = patchId =>
    zones.map(zone => tilesOf(zone, face.id, patchId, view));
  const drawing = [
    tilesOn(),
    // A zone's lines stop at a later zone, a door or a window, as its tiles do.
    plan.features
      .filter(({role}) => role === 'zone')
      .map(patch => [tilesOn(patch.id), outlineOf(patch)]),
    fittings.map(({path}) => filled(path, 'paper')),
    markup`<g stroke-dasharray="3 3">${ruled(plan.spans, 'muted', 0.6)}</g>`,
    labels.filter(({kind}) => kind === 'name').map(backingOf),
    fittings.map(outlineOf),
    ruled(plan.steps, 'ink', 0.8),
    ruled(plan.border + plan.rooms, 'ink', 1.6),
    [plan.doors, plan.windows].map(
      path => path && [filled(path, 'paper'), ruled(path, 'ink', 0.6)],
    ),
    ruled(plan.leaders, 'muted', 0.5),
    labels.filter(({kind}) => kind === 'diagonal').map(backingOf),
    labels.map(labelOf),
  ];
  return {
    unplaced: plan.unplaced,
    box: figure(
      markup`<svg class="plan" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" text-anchor="middle" stroke-linejoin="round" role="img" aria-label="Plan: ${area.name} ${face.name}">${drawing}</svg>`,
      height,
    ),
  };
};
