// The kinds of feature that can be on a floor or wall. A feature's `role` is its effect on
// the area: a cutout is deducted, a marker is only drawn, a niche adds its sides, and a
// zone takes a different tile.

const kind = (name, surfaces, [widthM, depthM], rest) => ({
  name,
  surfaces,
  widthM,
  depthM,
  role: 'cutout',
  shape: 'box',
  // Where it is first put: in a 'corner', on the 'floor' line, on a 'sill', or in the 'middle'.
  stands: 'middle',
  // Its height. A wall that it stands against is not tiled up to this height.
  heightM: 0,
  // How deep its reveal or recess is.
  returnM: 0,
  // How it is tiled, if it can be: 'panels' are its sides, a 'box' has a top too, and a
  // 'wall' is tiled as high as the room's walls.
  build: null,
  ...rest,
});

const FLOOR = ['floor'];
const WALL = ['wall'];
const BOTH = ['floor', 'wall'];

const BOXED = {build: 'box', tiledWithWalls: true, goesOnWall: true};
const WALLED = {build: 'wall', tiledWithWalls: true};

export const FEATURE_KINDS = {
  bath: kind('Bath', FLOOR, [1.7, 0.7], {
    stands: 'corner',
    heightM: 0.55,
    build: 'panels',
    isWet: true,
  }),
  tray: kind('Shower tray', FLOOR, [1.2, 0.8], {stands: 'corner', isWet: true}),
  quadrant: kind('Quadrant tray', FLOOR, [0.9, 0.9], {
    stands: 'corner',
    shape: 'quadrant',
    isWet: true,
  }),
  island: kind('Island', FLOOR, [1.8, 0.9]),
  units: kind('Run of units', FLOOR, [2.4, 0.6], {
    stands: 'corner',
    heightM: 0.9,
  }),
  pillar: kind('Round pillar', FLOOR, [0.3, 0.3], {
    shape: 'round',
    build: 'wall',
  }),
  boxing: kind('Boxing', FLOOR, [0.6, 0.2], {...BOXED, heightM: 1}),
  bench: kind('Bench', FLOOR, [0.9, 0.4], {...BOXED, heightM: 0.45}),
  ledge: kind('Ledge', FLOOR, [1.2, 0.15], {...BOXED, heightM: 1.1}),
  stub: kind('Stub wall', FLOOR, [1.2, 0.1], {...WALLED, goesOnWall: true}),
  halfWall: kind('Half wall', FLOOR, [1.2, 0.1], {
    ...WALLED,
    goesOnWall: true,
    heightM: 1.1,
  }),
  column: kind('Square pillar', FLOOR, [0.3, 0.3], WALLED),
  door: kind('Door', WALL, [0.762, 1.981], {stands: 'floor', opens: true}),
  window: kind('Window', WALL, [0.9, 1], {stands: 'sill', opens: true}),
  niche: kind('Niche', WALL, [0.6, 0.3], {role: 'niche', returnM: 0.09}),
  socket: kind('Socket', WALL, [0.146, 0.086], {role: 'marker'}),
  box: kind('Rectangle', BOTH, [0.6, 0.6], {opens: true}),
  drawn: kind('Cut-out', BOTH, [1, 1], {shape: 'drawn', opens: true}),
  strip: kind('Feature strip', WALL, [1, 0.1], {role: 'zone', shape: 'strip'}),
  enclosure: kind('Shower', BOTH, [0.9, 0.9], {role: 'zone', stands: 'corner'}),
  panel: kind('Panel', BOTH, [1, 1], {role: 'zone'}),
  drawnZone: kind('Zone', BOTH, [1, 1], {role: 'zone', shape: 'drawn'}),
};

/** An unknown kind, saved by a later release, is treated as a plain box or drawn shape. */
export const kindOfFeature = ({kind: name, corners}) =>
  FEATURE_KINDS[name] ?? FEATURE_KINDS[corners ? 'drawn' : 'box'];

export const shapeOfFeature = feature => kindOfFeature(feature).shape;

export const newFeature = (kindName, id, fields) => {
  const {name, role, widthM, depthM, heightM, returnM} =
    FEATURE_KINDS[kindName];
  return {
    id,
    kind: kindName,
    name,
    role,
    x: 0,
    y: 0,
    turn: 0,
    widthM,
    depthM,
    heightM,
    returnM,
    hasSill: true,
    zoneId: role === 'zone' ? `zone-${id}` : null,
    corners: null,
    holds: [],
    ...(role === 'zone' && {mayRise: true}),
    ...fields,
  };
};
