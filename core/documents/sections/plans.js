// The customer's own rooms: each area's first drawing beside its key, and then
// its other walls, which share a scale.
import {facesOf} from '../../geometry/sketch/faces.js';
import {zonesOf} from '../../geometry/sketch/zones.js';
import {formatArea} from '../../money/index.js';
import {hasSetOut, tilingSummary} from '../../tiling/setout/tiling.js';
import {markup} from '../markup.js';
import {blank, figure, row, stack, text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {
  drawnHeightOf,
  planDrawingOf,
  scaleFitting,
  zoneColoursOf,
} from './planDrawing.js';
import {headingBlock} from './prose.js';

const GAP = 12;
const KEY_WIDTH = 190;
const FIRST_HEIGHT = 270;
const WALL_HEIGHT = 200;
const PHONE_WIDTH = 330;
// Any more zones than this are listed under the drawing.
const MOST_IN_KEY = 4;
const BETWEEN_AREAS = {over: [1, 'hair'], pad: [12, 0, 0, 0]};

const BRICKS = 'M1 6.5h16M1 11.5h16M9 1v5.5M5 6.5v5M13 6.5v5M9 11.5V17';
const SWATCH_JOINTS = {
  straight: 'M9 1v16M1 9h16',
  brick_half: BRICKS,
  brick_third: BRICKS,
  diagonal: 'M9 1l8 8-8 8-8-8z',
  herringbone: 'M1 9l8-8 8 8M1 15l8-8 8 8',
};

const swatchOf = zone => {
  const {fill, joint} = zoneColoursOf(zone);
  return figure(
    markup`<svg width="18" height="18" aria-hidden="true"><path d="M.5.5h17v17H.5z" style="fill:var(--${fill});stroke:var(--accent)"/><path d="${zone.tiling && hasSetOut(zone.tiling) ? SWATCH_JOINTS[zone.tiling.pattern] : ''}" fill="none" style="stroke:var(--${joint})"/></svg>`,
    18,
    {width: 18},
  );
};

const keyEntryOf = zone =>
  row(
    [
      swatchOf(zone),
      stack([
        text(
          'strong',
          `${tidyLines(zone.name, 1)}${zone.count > 1 ? ` × ${zone.count}` : ''}, ${formatArea(zone.areaM2)}`,
        ),
        text('small', tidyLines(zone.tileName, 1), {ink: 'muted'}),
        zone.tiling &&
          text('small', tilingSummary(zone.tiling), {ink: 'muted'}),
      ]),
    ],
    {gap: 9},
  );

const captioned = (plan, face, size, isOnly) => {
  const {box, unplaced} = planDrawingOf(plan, face, size);
  return {
    box: stack([box, !isOnly && text('label', tidyLines(face.name, 1))], {
      align: 'center',
    }),
    note: unplaced.length > 0 && `${face.name}: ${unplaced.join(', ')}.`,
  };
};

const notesUnder = drawings =>
  drawings
    .filter(({note}) => note)
    .map(({note}) => ({
      box: text('small', note, {ink: 'muted'}),
      space: 4,
      splits: true,
    }));

/** Two to a row, and never drawn larger than the area's first drawing. */
const wallBlocks = (plan, walls, firstScale, {paper, width: column}) => {
  const width = paper ? Math.floor((column - GAP) / 2) : PHONE_WIDTH;
  const scale = Math.min(
    firstScale,
    scaleFitting(plan.area, walls, {width, height: WALL_HEIGHT}),
  );
  const carry = [
    text('strong', `${tidyLines(plan.area.name, 1) || 'Plan'}, continued`),
  ];
  return walls.flatMap((_, at) => {
    if (at % 2 === 1) {
      return [];
    }
    const pair = walls.slice(at, at + 2);
    const height = Math.max(
      ...pair.map(face => drawnHeightOf(plan.area, face, scale)),
    );
    const drawings = pair.map(face =>
      captioned(plan, face, {width, height, scale}),
    );
    const [left, right = blank(0)] = drawings.map(({box}) => box);
    return [
      {box: row([left, right], {gap: GAP, wrapAt: 280}), space: 8, carry},
      ...notesUnder(drawings),
    ];
  });
};

const areaBlocks = (
  {area, tilings = [], leftOut = [], lengthUnit},
  at,
  setting,
) => {
  const [first, ...others] = facesOf(area).filter(face => !face.fault);
  if (!first) {
    return [];
  }
  const zones = zonesOf(area)
    .filter(zone => !leftOut.includes(zone.id))
    .map(zone => ({
      ...tilings.find(({zoneId}) => zoneId === zone.id),
      ...zone,
    }));
  // An untiled floor is still drawn, bare, since its corners name the walls.
  const walls = others.filter(face =>
    zones.some(zone => zone.faces.some(part => part.drawingId === face.id)),
  );
  const plan = {area, zones, lengthUnit};
  const width = setting.paper ? setting.width - KEY_WIDTH - GAP : PHONE_WIDTH;
  const scale = scaleFitting(area, [first], {width, height: FIRST_HEIGHT});
  const size = {width, scale, height: drawnHeightOf(area, first, scale)};
  const drawing = captioned(plan, first, size, walls.length === 0);
  const entries = zones.map(keyEntryOf);
  const key = stack(
    [
      text('heading', tidyLines(area.name, 1), {tag: 'h3'}),
      ...entries.slice(0, MOST_IN_KEY),
    ],
    {gap: 10, width: KEY_WIDTH, pad: [setting.paper ? 18 : 0, 0, 0, 0]},
  );
  return [
    {
      box: row([key, drawing.box], {
        gap: GAP,
        wrapAt: 280,
        ...(at > 0 && BETWEEN_AREAS),
      }),
      space: at > 0 ? 16 : 4,
    },
    ...notesUnder([drawing]),
    ...entries.slice(MOST_IN_KEY).map(box => ({box, space: 8})),
    ...wallBlocks(plan, walls, scale, setting),
  ];
};

export const plansBlocks = ({document: {plans = [], lengthUnit}}, setting) => {
  const blocks = plans.flatMap((plan, at) =>
    areaBlocks({...plan, lengthUnit}, at, setting),
  );
  return blocks.length > 0
    ? [
        headingBlock(
          setting.layout,
          `What we measured${lengthUnit === 'mm' ? ', in millimetres' : ''}`,
        ),
        ...blocks,
      ]
    : [];
};
